import { delay } from 'es-toolkit';
import { Asset } from 'expo-asset';
import { del, entries, set } from 'idb-keyval';

import {
    createMemoryFileSystem,
    type MemoryEntry,
    type MemoryFileSystem,
} from '../memoryFileSystem';
import type { Scenarios } from './scenarios';

const LOW_STORAGE_BYTES = 10e6;
const SLOW_TRANSFER_MS = 1500;
/** A player can still read a file that was deleted after it opened it, as on a phone. */
const REVOKE_DELAY_MS = 60_000;
/** Fails to decode as an image or a video, without a network error. */
export const MISSING_FILE_URI = 'data:,';

const MIME_TYPES: Record<string, string> = {
    jpg: 'image/jpeg',
    png: 'image/png',
    mov: 'video/quicktime',
    mp4: 'video/mp4',
    webm: 'video/webm',
};

async function fetchAsset(assetModule: number): Promise<Uint8Array> {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
}

/** Files in memory, mirrored to IndexedDB so that they survive a reload. */
export async function createBrowserFileSystem(scenarios: Scenarios): Promise<MemoryFileSystem> {
    const objectUrls = new Map<string, string>();
    // IndexedDB commits transactions in order, so the last write implies all earlier ones.
    let lastWrite = Promise.resolve();

    const files = createMemoryFileSystem({
        initialEntries: await entries<string, MemoryEntry>(),
        loadAsset: fetchAsset,
        onChange(path, entry) {
            lastWrite = entry ? set(path, entry) : del(path);
            const staleUrl = objectUrls.get(path);
            if (staleUrl) setTimeout(() => URL.revokeObjectURL(staleUrl), REVOKE_DELAY_MS);
            objectUrls.delete(path);
        },
    });

    function createObjectUrl(path: string): string {
        const type = MIME_TYPES[path.slice(path.lastIndexOf('.') + 1).toLowerCase()];
        const url = URL.createObjectURL(new Blob([files.readFile(path)], { type }));
        objectUrls.set(path, url);
        return url;
    }

    async function runTransfer(transfer: () => Promise<void>): Promise<void> {
        if (scenarios.has('slow-files')) await delay(SLOW_TRANSFER_MS);
        await transfer();
        await lastWrite;
    }

    return {
        ...files,
        getFreeBytes: () =>
            scenarios.has('low-storage') ? LOW_STORAGE_BYTES : files.getFreeBytes(),
        getUri: (path) =>
            files.getFileInfo(path)
                ? (objectUrls.get(path) ?? createObjectUrl(path))
                : MISSING_FILE_URI,
        moveFile: (source, destination) => runTransfer(() => files.moveFile(source, destination)),
        copyFile: (source, destination) => runTransfer(() => files.copyFile(source, destination)),
        copyAsset: (asset, destination) => runTransfer(() => files.copyAsset(asset, destination)),
    };
}
