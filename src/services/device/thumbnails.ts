import type { FileSystem } from '@mosh-engine';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { ThumbnailService } from '../types';
import { toFilePath, toFileUri } from './fileUri';

/** The JPEG has the source's size and is displayed at a card's, which hides its artefacts. */
const JPEG_QUALITY = 0.4;

export function createThumbnailService(files: FileSystem): ThumbnailService {
    return {
        async createThumbnail(sourcePath, timeMs, outputPath) {
            const thumbnail = await getThumbnailAsync(toFileUri(sourcePath), {
                time: Math.round(timeMs),
                quality: JPEG_QUALITY,
            });
            const temporaryPath = toFilePath(thumbnail.uri);
            try {
                await files.moveFile(temporaryPath, outputPath);
            } finally {
                files.deleteFile(temporaryPath);
            }
        },
    };
}
