import type { Clip } from '@/domain/project';
import type { Services } from '@/services/types';

import { getFrameStripDirectory } from './cache';
import { toAbsolutePath } from './paths';

/** Writes a frame of the frame strip to the cache, unless it is there, and returns its path. */
export async function writeStripFrame(
    { files, thumbnails }: Services,
    clip: Pick<Clip, 'id' | 'sourcePath'>,
    timeMs: number,
): Promise<string> {
    const directory = getFrameStripDirectory(files);
    const roundedMs = Math.round(timeMs);
    const path = `${directory}/${clip.id}-${roundedMs}.jpg`;
    if (!files.getFileInfo(path)) {
        files.createDirectory(directory);
        await thumbnails.createThumbnail(toAbsolutePath(files, clip.sourcePath), roundedMs, path);
    }
    return path;
}
