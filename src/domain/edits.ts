import { DEFAULT_TRANSITION, MAX_CLIP_COUNT, type TransitionSettings } from '@mosh-engine';
import { omit } from 'es-toolkit';

import { LimitError } from './errors';
import { type Clip, findClip, type Project, type Transition } from './project';

/** A clip has at most one transition, so the two share an id. */
function createTransition(clip: Clip): Transition {
    return { ...DEFAULT_TRANSITION, id: clip.id, projectId: clip.projectId, toClipId: clip.id };
}

/** Renumbers `clips` and keeps each transition with its incoming clip, even the first clip's. */
function setClips(project: Project, clips: Clip[]): Project {
    const transitionsByClipId = new Map(
        project.transitions.map((transition) => [transition.toClipId, transition]),
    );
    return {
        ...project,
        clips: clips.map((clip, order) => (clip.order === order ? clip : { ...clip, order })),
        transitions: clips.flatMap(
            (clip, order) =>
                transitionsByClipId.get(clip.id) ?? (order === 0 ? [] : createTransition(clip)),
        ),
    };
}

/** Throws if the project has no room for another clip. */
export function checkClipLimit(project: Project): void {
    if (project.clips.length >= MAX_CLIP_COUNT) {
        throw new LimitError('TOO_MANY_CLIPS', `clips.length is at its limit of ${MAX_CLIP_COUNT}`);
    }
}

export function appendClip(project: Project, clip: Clip): Project {
    return setClips(project, [...project.clips, clip]);
}

export function removeClip(project: Project, clipId: string): Project {
    return setClips(
        project,
        project.clips.filter((clip) => clip.id !== clipId),
    );
}

export function moveClip(project: Project, clipId: string, toIndex: number): Project {
    const movedClip = findClip(project, clipId);
    if (!movedClip) return project;
    const clips = project.clips.filter((clip) => clip !== movedClip);
    clips.splice(Math.max(0, toIndex), 0, movedClip);
    return setClips(project, clips);
}

export function updateClip(project: Project, clipId: string, changes: Partial<Clip>): Project {
    return {
        ...project,
        clips: project.clips.map((clip) => (clip.id === clipId ? { ...clip, ...changes } : clip)),
    };
}

export function toTransitionSettings(transition: Transition | undefined): TransitionSettings {
    return transition ? omit(transition, ['id', 'projectId', 'toClipId']) : DEFAULT_TRANSITION;
}

export function getTransitionSettings(project: Project, clipId: string): TransitionSettings {
    return toTransitionSettings(project.transitions.find(({ toClipId }) => toClipId === clipId));
}

export function updateTransition(
    project: Project,
    toClipId: string,
    changes: Partial<TransitionSettings>,
): Project {
    return {
        ...project,
        transitions: project.transitions.map((transition) =>
            transition.toClipId === toClipId ? { ...transition, ...changes } : transition,
        ),
    };
}

export function setAllTransitions(project: Project, settings: TransitionSettings): Project {
    return {
        ...project,
        transitions: project.transitions.map((transition) => ({ ...transition, ...settings })),
    };
}
