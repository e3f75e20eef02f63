import { sumBy } from 'es-toolkit';

import type { AppFileSystem, Services } from '@/services/types';

import { listPendingTakes } from './pendingTakes';

// Where expo-image-picker, expo-video-thumbnails and expo-camera write, below the cache directory.
const LIBRARY_DIRECTORY_NAMES = ['ImagePicker', 'VideoThumbnails'];
const CAMERA_DIRECTORY_NAME = 'Camera';

export function getFinishedExportDirectory(files: AppFileSystem): string {
    return `${files.cacheDirectory}/finished-export`;
}

export function getFrameStripDirectory(files: AppFileSystem): string {
    return `${files.cacheDirectory}/frame-strips`;
}

/** Directories that no import, recording or render uses while it runs. */
function listClearableDirectories(files: AppFileSystem): string[] {
    return [getFinishedExportDirectory(files), getFrameStripDirectory(files)];
}

export function getCacheBytes({ files, engine }: Services): number {
    const cachedFiles = listClearableDirectories(files).flatMap((path) => files.listFiles(path));
    return engine.getCacheBytes() + sumBy(cachedFiles, (file) => file.sizeBytes);
}

export function clearCache({ files, engine }: Services): void {
    engine.clearCache();
    for (const directory of listClearableDirectories(files)) files.deleteDirectory(directory);
}

/** Deletes what an earlier run left behind. Call it only at start-up. */
export function deleteTemporaryFiles({ files, records }: Services): void {
    const names = ['exports', ...LIBRARY_DIRECTORY_NAMES];
    if (listPendingTakes(records).length === 0) names.push(CAMERA_DIRECTORY_NAME);
    for (const name of names) files.deleteDirectory(`${files.cacheDirectory}/${name}`);
    for (const directory of listClearableDirectories(files)) files.deleteDirectory(directory);
}
