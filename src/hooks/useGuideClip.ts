import { useEffect } from 'react';

import type { Clip, Project } from '@/domain/project';
import { hasCurrentImages } from '@/storage/clipFiles';

import { useStores } from './useApp';
import { useSequence } from './useSequence';

/**
 * Returns the clip that precedes the next take in a render. Returns undefined if there is none, or
 * while its lastFramePath lags behind its trim.
 */
export function useGuideClip(project: Project): Clip | undefined {
    const { editor } = useStores();
    const clip = useSequence(project).clips.at(-1);

    useEffect(() => {
        void editor.refreshImages(project.id);
    }, [editor, project.id]);

    return clip && hasCurrentImages(clip) ? clip : undefined;
}
