import type { Project } from '@/domain/project';
import type { AppFileSystem, Services } from '@/services/types';

import { getFileName, getProjectDirectory, toAbsolutePath } from './paths';

const COVER_MAX_SIZE = 960;

/** Writes a frame of a preview as the project's cover, and returns the cover's relative path. */
export async function writeCover(
    { files, transcoder }: Services,
    project: Project,
    previewPath: string,
    timeMs: number,
): Promise<string> {
    // A preview's file name identifies its content.
    const coverPath = `${getProjectDirectory(project.id)}/cover-${getFileName(previewPath)}.jpg`;
    if (coverPath !== project.thumbnailPath) {
        await transcoder.extractFrame({
            sourcePath: previewPath,
            outputPath: toAbsolutePath(files, coverPath),
            timeMs,
            maxSize: COVER_MAX_SIZE,
        });
    }
    return coverPath;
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
