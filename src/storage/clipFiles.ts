import { MIN_TRIM_MS, type Trim, type VideoInfo } from '@mosh-engine';

import { MIN_SOURCE_SHORT_EDGE } from '@/constants/limits';
import { LimitError } from '@/domain/errors';
import { getShortEdge } from '@/domain/geometry';
import type { Clip } from '@/domain/project';
import { getLastFrameTimeMs } from '@/domain/trim';
import type { Services } from '@/services/types';

import { getClipDirectory, toAbsolutePath } from './paths';

const THUMBNAIL_MAX_SIZE = 640;
const LAST_FRAME_MAX_SIZE = 1280;

type ClipSource = Pick<Clip, 'id' | 'projectId' | 'origin' | 'sourcePath'>;
type ClipImages = Pick<Clip, 'thumbnailPath' | 'lastFramePath'>;

/** The names contain the frame times, so a path never refers to two different pictures. */
function getImagePaths(clip: ClipSource & Trim): ClipImages {
    const directory = getClipDirectory(clip.projectId, clip.id);
    return {
        thumbnailPath: `${directory}/thumbnail-${clip.trimInMs}.jpg`,
        lastFramePath: `${directory}/last-frame-${Math.round(getLastFrameTimeMs(clip))}.jpg`,
    };
}

/** Returns false from a change of trim until writeClipImages has caught up. */
export function hasCurrentImages(clip: Clip): boolean {
    const { thumbnailPath, lastFramePath } = getImagePaths(clip);
    return clip.thumbnailPath === thumbnailPath && clip.lastFramePath === lastFramePath;
}

/**
 * Both images come from the transcoder. The thumbnail service can return a frame outside the trim,
 * and fails on some sources that the transcoder decodes, which would fail their import.
 */
export async function writeClipImages(
    { files, transcoder }: Services,
    clip: ClipSource & Trim & Partial<ClipImages>,
): Promise<ClipImages> {
    const images = getImagePaths(clip);
    const sourcePath = toAbsolutePath(files, clip.sourcePath);
    if (clip.thumbnailPath !== images.thumbnailPath) {
        await transcoder.extractFrame({
            sourcePath,
            outputPath: toAbsolutePath(files, images.thumbnailPath),
            timeMs: clip.trimInMs,
            maxSize: THUMBNAIL_MAX_SIZE,
        });
    }
    if (clip.lastFramePath !== images.lastFramePath) {
        await transcoder.extractFrame({
            sourcePath,
            outputPath: toAbsolutePath(files, images.lastFramePath),
            timeMs: getLastFrameTimeMs(clip),
            maxSize: LAST_FRAME_MAX_SIZE,
        });
    }
    return images;
}

function checkSourceLimits(info: VideoInfo): void {
    if (info.durationMs < MIN_TRIM_MS) {
        const message = `durationMs is ${info.durationMs}, expected at least ${MIN_TRIM_MS}`;
        throw new LimitError('SOURCE_TOO_SHORT', message);
    }
    if (getShortEdge(info) < MIN_SOURCE_SHORT_EDGE) {
        const message = `size is ${info.width}x${info.height}, expected a short edge of at least ${MIN_SOURCE_SHORT_EDGE}`;
        throw new LimitError('SOURCE_TOO_SMALL', message);
    }
}

/** Probes a source that is already in its clip directory, and writes the clip's images. */
export async function createClip(
    services: Services,
    source: ClipSource & Partial<Trim>,
): Promise<Clip> {
    const info = await services.transcoder.probeVideo(
        toAbsolutePath(services.files, source.sourcePath),
    );
    checkSourceLimits(info);
    const clip = { ...info, order: 0, trimInMs: 0, trimOutMs: info.durationMs, ...source };
    return { ...clip, ...(await writeClipImages(services, clip)) };
}
