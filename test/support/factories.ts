import { randomUUID } from 'node:crypto';

import { appendClip } from '@/domain/edits';
import { createEmptyProject } from '@/domain/newProject';

/** Returns an unsaved project with one clip for each set of overrides in `clips`. */
export function buildProject(clips = []) {
    let project = createEmptyProject(randomUUID(), 'Untitled 1', 'medium');
    for (const overrides of clips) {
        const id = randomUUID();
        const durationMs = overrides.durationMs ?? 4000;
        project = appendClip(project, {
            id,
            projectId: project.id,
            sourcePath: `${id}/source.mp4`,
            durationMs,
            width: 720,
            height: 1280,
            trimInMs: 0,
            trimOutMs: durationMs,
            ...overrides,
        });
    }
    return project;
}
