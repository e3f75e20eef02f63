import { createStore, type StoreApi } from 'zustand';

/** The clip that Clip mode plays. A store, so that a change re-renders two cards and not the strip. */
export type SelectionStore = StoreApi<{ clipId: string | null }>;

export function createSelectionStore(): SelectionStore {
    return createStore<{ clipId: string | null }>(() => ({ clipId: null }));
}
