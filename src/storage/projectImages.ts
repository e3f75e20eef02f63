import type { Project } from '@/domain/project';
import type { AppFileSystem, Services } from '@/services/types';

import { getFileName, getProjectDirectory, toAbsolutePath } from './paths';

const COVER_MAX_SIZE = 960;

/** A preview's file name identifies its content, so an equal path means an equal cover. */
export function getPreviewCoverPath(projectId: string, previewPath: string): string {
    return `${getProjectDirectory(projectId)}/cover-${getFileName(previewPath)}.jpg`;
}

/** Writes the preview's frame at `timeMs` to the relative path `coverPath`. */
export function writeCover(
    { files, transcoder }: Services,
    previewPath: string,
    timeMs: number,
    coverPath: string,
): Promise<void> {
    return transcoder.extractFrame({
        sourcePath: previewPath,
        outputPath: toAbsolutePath(files, coverPath),
        timeMs,
        maxSize: COVER_MAX_SIZE,
    });
}

/** Deletes the covers, thumbnails and last frames that later edits replaced. */
export function deleteUnusedImages(files: AppFileSystem, project: Project): void {
    const usedPaths = new Set(
        project.clips
            .flatMap((clip) => [clip.sourcePath, clip.thumbnailPath, clip.lastFramePath])
            .concat(project.thumbnailPath ?? [])
            .map((path) => toAbsolutePath(files, path)),
    );
    const directory = toAbsolutePath(files, getProjectDirectory(project.id));
    for (const { path } of files.listFiles(directory)) {
        if (path.endsWith('.jpg') && !usedPaths.has(path)) files.deleteFile(path);
    }
}
