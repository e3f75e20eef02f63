import type { RecordStore } from '@/services/types';

export const localStorageRecords: RecordStore = {
    getRecord: (key) => localStorage.getItem(key) ?? undefined,
    setRecord: (key, value) => localStorage.setItem(key, value),
    deleteRecord: (key) => localStorage.removeItem(key),
    listKeys: () => Object.keys(localStorage),
};
