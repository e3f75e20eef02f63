import { sumBy } from 'es-toolkit';

import type { AppFileSystem, Services } from '@/services/types';

// Where expo-image-picker and expo-video-thumbnails write, below the cache directory.
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'VideoThumbnails'];

export function getEngineDirectories(files: AppFileSystem): {
    cacheDirectory: string;
    exportDirectory: string;
} {
    return {
        cacheDirectory: `${files.cacheDirectory}/engine`,
        exportDirectory: `${files.cacheDirectory}/exports`,
    };
}

export function getFinishedExportDirectory(files: AppFileSystem): string {
    return `${files.cacheDirectory}/finished-export`;
}

export function getFrameStripDirectory(files: AppFileSystem): string {
    return `${files.cacheDirectory}/frame-strips`;
}

/** Directories that hold only finished files, all of which can be made again. */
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
export function deleteTemporaryFiles(files: AppFileSystem): void {
    files.deleteDirectory(getEngineDirectories(files).exportDirectory);
    for (const name of TEMPORARY_DIRECTORY_NAMES)
        files.deleteDirectory(`${files.cacheDirectory}/${name}`);
    for (const directory of listClearableDirectories(files)) files.deleteDirectory(directory);
}
