import { pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import type { Clip, Project } from '@/domain/project';
import type { AppFileSystem } from '@/services/types';

import { getClipDirectory, getFileName, getProjectDirectory, toAbsolutePath } from './paths';

/** Returns the relative path of the copy. A missing file stays missing. */
async function copyInto(files: AppFileSystem, path: string, directory: string): Promise<string> {
    const copyPath = `${directory}/${getFileName(path)}`;
    if (files.getFileInfo(toAbsolutePath(files, path))) {
        await files.copyFile(toAbsolutePath(files, path), toAbsolutePath(files, copyPath));
    }
    return copyPath;
}

export async function copyClip(
    files: AppFileSystem,
    clip: Clip,
    { id, projectId }: Pick<Clip, 'id' | 'projectId'>,
): Promise<Clip> {
    const directory = getClipDirectory(projectId, id);
    files.createDirectory(toAbsolutePath(files, directory));
    return {
        ...clip,
        id,
        projectId,
        sourcePath: await copyInto(files, clip.sourcePath, directory),
        thumbnailPath: await copyInto(files, clip.thumbnailPath, directory),
        lastFramePath: await copyInto(files, clip.lastFramePath, directory),
    };
}

/** Fills `emptyProject` with the rows of `original` and with copies of its files. */
export async function copyProjectContent(
    files: AppFileSystem,
    original: Project,
    emptyProject: Project,
): Promise<Project> {
    const projectId = emptyProject.id;
    const copy: Project = {
        ...original,
        ...pick(emptyProject, ['id', 'name', 'createdAt', 'updatedAt']),
        thumbnailPath:
            original.thumbnailPath &&
            (await copyInto(files, original.thumbnailPath, getProjectDirectory(projectId))),
        clips: [],
        transitions: [],
    };
    for (const originalClip of original.clips) {
        const clip = await copyClip(files, originalClip, { id: randomUUID(), projectId });
        copy.clips.push(clip);
        const transition = original.transitions.find(
            ({ toClipId }) => toClipId === originalClip.id,
        );
        if (transition) {
            copy.transitions.push({ ...transition, id: clip.id, projectId, toClipId: clip.id });
        }
    }
    return copy;
}
