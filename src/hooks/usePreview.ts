import {
    findPrecedingKeyframe,
    type FrameRange,
    planFrames,
    type RenderEvent,
    type RenderRequest,
    toMilliseconds,
} from '@mosh-engine';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { createRenderRequest, isRenderable, type Sequence } from '@/domain/sequence';
import type { Services } from '@/services/types';

import { useServices, useStores } from './useApp';
import { useStableValue } from './useStableValue';

export interface VideoSource {
    /** Changes whenever the player must load the file again. */
    key: string;
    uri: string;
    /** Playback position of the file's first frame. */
    offsetMs: number;
}

interface PreviewJob {
    request: RenderRequest;
    frameRange: FrameRange | undefined;
    attemptCount: number;
}

export interface PreviewFile {
    request: RenderRequest;
    path: string;
    source: VideoSource;
}

interface PreviewStatus {
    /** The latest event of the render that the current sequence needs. */
    event: RenderEvent;
    /** Null until `event` is done. */
    file: PreviewFile | null;
}

export interface Preview extends PreviewStatus {
    retry: () => void;
}

const INITIAL_STATUS: PreviewStatus = {
    event: { type: 'progress', value: 0, state: 'preparing', clipIndex: 0 },
    file: null,
};

function describeFile({ files }: Services, job: PreviewJob, path: string): PreviewFile {
    const firstFrame = findPrecedingKeyframe(planFrames(job.request), job.frameRange?.start ?? 0);
    const source = {
        key: `${path}@${files.getFileInfo(path)?.modifiedAtMs}`,
        uri: files.getUri(path),
        offsetMs: toMilliseconds(firstFrame),
    };
    return { request: job.request, path, source };
}

async function runJob(
    { engine }: Services,
    { request, frameRange }: PreviewJob,
    signal: AbortSignal,
    onEvent: (event: RenderEvent) => void,
): Promise<void> {
    for await (const event of engine.render(request, { signal, frameRange })) onEvent(event);
}

/** Renders `sequence` while the screen has focus, and again after each change to it. */
export function usePreview(
    sequence: Sequence,
    { isEnabled = true, frameRange }: { isEnabled?: boolean; frameRange?: FrameRange } = {},
): Preview {
    const services = useServices();
    const { editor } = useStores();
    const shouldRender = useIsFocused() && isEnabled && isRenderable(sequence);
    const [attemptCount, setAttemptCount] = useState(0);
    const [latest, setLatest] = useState<{ job: PreviewJob; status: PreviewStatus } | null>(null);
    const request = createRenderRequest(sequence, services.files.documentDirectory, {
        previewOnly: true,
    });
    const job = useStableValue<PreviewJob>({ request, frameRange, attemptCount });

    useEffect(() => {
        if (!shouldRender) return;
        const controller = new AbortController();
        void runJob(services, job, controller.signal, (event) => {
            const file = event.type === 'done' ? describeFile(services, job, event.path) : null;
            setLatest({ job, status: { event, file } });
            // If a source has gone missing, the sequence changes and renders without it.
            if (event.type === 'error') editor.checkSources(job.request.projectId);
        });
        return () => controller.abort();
    }, [editor, job, services, shouldRender]);

    return {
        ...(latest?.job === job ? latest.status : INITIAL_STATUS),
        retry: () => setAttemptCount(attemptCount + 1),
    };
}
