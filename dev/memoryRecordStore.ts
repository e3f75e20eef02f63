import type { RecordStore } from '@/services/types';

export function createMemoryRecordStore(): RecordStore {
    const values = new Map<string, string>();
    return {
        getRecord: (key) => values.get(key),
        setRecord: (key, value) => void values.set(key, value),
        deleteRecord: (key) => void values.delete(key),
        listKeys: () => [...values.keys()],
    };
}
