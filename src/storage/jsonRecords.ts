import { attempt } from 'es-toolkit';

import type { RecordStore } from '@/services/types';

/** Returns null if the record is missing or is not JSON. */
export function readJsonRecord(records: RecordStore, key: string): unknown {
    const text = records.getRecord(key) ?? 'null';
    const [, value] = attempt((): unknown => JSON.parse(text));
    return value;
}

/** Returns the remainder of each key that starts with `prefix`. */
export function listKeySuffixes(records: RecordStore, prefix: string): string[] {
    return records
        .listKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length));
}
