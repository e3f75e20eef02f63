import { createMMKV } from 'react-native-mmkv';

import type { RecordStore } from '../types';

export function createRecordStore(): RecordStore {
    // The default strategy discards every record after a checksum error.
    const storage = createMMKV({ id: 'meltframe', recoveryStrategy: 'recover-on-error' });
    return {
        getRecord: (key) => storage.getString(key),
        setRecord: (key, value) => storage.set(key, value),
        deleteRecord: (key) => storage.remove(key),
        listKeys: () => storage.getAllKeys(),
    };
}
