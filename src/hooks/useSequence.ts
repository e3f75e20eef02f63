import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Clip, Project } from '@/domain/project';
import { getSequence, type Sequence } from '@/domain/sequence';

import { useStores } from './useApp';

/** Returns what a render of `project` contains, without the clips whose source is missing. */
export function useSequence(project: Project): Sequence {
    const missingClipIds = useStore(
        useStores().editor,
        (state) => state.missingClipIds[project.id],
    );
    return useMemo(() => getSequence(project, missingClipIds), [project, missingClipIds]);
}

export function useIsClipMissing(clip: Clip): boolean {
    return useStore(
        useStores().editor,
        (state) => state.missingClipIds[clip.projectId]?.includes(clip.id) ?? false,
    );
}
