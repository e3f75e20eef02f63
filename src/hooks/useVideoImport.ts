import { MAX_CLIP_COUNT } from '@mosh-engine';
import { groupBy } from 'es-toolkit';
import { useState } from 'react';
import { toast } from 'sonner-native';

import { checkClipLimit } from '@/domain/edits';
import { describeError } from '@/domain/errors';
import { describeLimitingClip, findLimitingClip } from '@/domain/exportSettings';
import { type Clip, findClip, type Project } from '@/domain/project';
import type { SkippedVideo } from '@/stores/importStore';

import { useServices, useStores } from './useApp';
import { useAsyncAction } from './useAsyncAction';

const SKIPPED_TOAST_DURATION_MS = 8000;

export interface VideoImport {
    /** Asks for permission, opens the picker and appends the picked videos. */
    startImport: () => void;
    isRunning: boolean;
    isPermissionDenied: boolean;
    dismissDenial: () => void;
}

function formatVideoNames([firstVideo, ...otherVideos]: SkippedVideo[]): string {
    const name = `“${firstVideo?.fileName}”`;
    return otherVideos.length === 0 ? name : `${name} and ${otherVideos.length} more`;
}

/** Shows one toast, with a line for each cause. */
function reportSkippedVideos(videos: SkippedVideo[]): void {
    const groups = Object.entries(groupBy(videos, (video) => describeError(video.error)));
    const hasOneCause = groups.length === 1;
    const lines = groups.map(([cause, group]) =>
        hasOneCause ? cause : `${formatVideoNames(group)}: ${cause}`,
    );
    toast.error(
        hasOneCause ? `Skipped ${formatVideoNames(videos)}` : `Skipped ${videos.length} files`,
        {
            description: lines.join('\n'),
            duration: SKIPPED_TOAST_DURATION_MS,
        },
    );
}

function reportLimitingClip(projectBeforeImport: Project, clips: Clip[]): void {
    const clip = findLimitingClip(clips);
    if (clip && !findClip(projectBeforeImport, clip.id)) toast(describeLimitingClip(clip));
}

export function useVideoImport(project: Project): VideoImport {
    const { permissions, picker } = useServices();
    const { imports, projects } = useStores();
    const [isPermissionDenied, setIsPermissionDenied] = useState(false);

    const { run, isRunning } = useAsyncAction('Nothing was imported', async () => {
        checkClipLimit(project);
        if (!(await permissions.requestPermission('readGallery'))) {
            setIsPermissionDenied(true);
            return;
        }
        const videos = await picker.pickVideos(MAX_CLIP_COUNT - project.clips.length);
        const skippedVideos = await imports.importVideos(project.id, videos);
        if (skippedVideos.length > 0) reportSkippedVideos(skippedVideos);
        reportLimitingClip(project, projects.getState().projectsById[project.id]?.clips ?? []);
    });

    return {
        startImport: run,
        isRunning,
        isPermissionDenied,
        dismissDenial: () => setIsPermissionDenied(false),
    };
}
