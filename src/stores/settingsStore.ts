import { createStore, type StoreApi } from 'zustand';

import { type Settings, settingsSchema } from '@/domain/settings';
import type { RecordStore } from '@/services/types';
import { readJsonRecord } from '@/storage/jsonRecords';

const SETTINGS_KEY = 'settings';

export interface SettingsStore extends StoreApi<Settings> {
    /** Applies `changes` even if the write throws, so that a full disk cannot block the intro. */
    updateSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsStore(records: RecordStore): SettingsStore {
    const storedSettings = settingsSchema.safeParse(readJsonRecord(records, SETTINGS_KEY)).data;
    const store = createStore<Settings>(() => storedSettings ?? settingsSchema.parse({}));

    function updateSettings(changes: Partial<Settings>): void {
        store.setState(changes);
        records.setRecord(SETTINGS_KEY, JSON.stringify(store.getState()));
    }

    return { ...store, updateSettings };
}
