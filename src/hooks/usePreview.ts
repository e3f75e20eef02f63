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
import type { VideoSource } from '@/stores/playbackStore';

import { useServices, useStores } from './useApp';
import { useStableValue } from './useStableValue';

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

interface RenderOutcome {
    /** The latest event of the render that the current sequence needs. */
    event: RenderEvent;
    /** Index into the rendered clips of the one that was processed last. */
    clipIndex: number;
    /** Null until `event` is done. */
    file: PreviewFile | null;
}

export interface Preview extends RenderOutcome {
    retry: () => void;
}

const INITIAL_OUTCOME: RenderOutcome = {
    event: { type: 'progress', value: 0, state: 'preparing', clipIndex: 0 },
    clipIndex: 0,
    file: null,
};

function createPreviewFile({ files }: Services, job: PreviewJob, path: string): PreviewFile {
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
    const [latest, setLatest] = useState<{ job: PreviewJob; outcome: RenderOutcome } | null>(null);
    const request = createRenderRequest(sequence, services.files.documentDirectory, {
        previewOnly: true,
    });
    const job = useStableValue<PreviewJob>({ request, frameRange, attemptCount });

    useEffect(() => {
        if (!shouldRender) return;
        const controller = new AbortController();
        let clipIndex = 0;
        void runJob(services, job, controller.signal, (event) => {
            if (event.type === 'progress') clipIndex = event.clipIndex;
            const file =
                event.type === 'done' ? createPreviewFile(services, job, event.path) : null;
            setLatest({ job, outcome: { event, clipIndex, file } });
            // If a source has gone missing, the sequence changes and renders without it.
            if (event.type === 'error') editor.checkSources(job.request.projectId);
        });
        return () => controller.abort();
    }, [editor, job, services, shouldRender]);

    return {
        ...(latest?.job === job ? latest.outcome : INITIAL_OUTCOME),
        retry: () => setAttemptCount(attemptCount + 1),
    };
}
