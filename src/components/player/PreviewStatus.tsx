import type { ReactElement } from 'react';

import { describeRenderError } from '@/domain/errors';
import type { Sequence } from '@/domain/sequence';
import type { Preview } from '@/hooks/usePreview';

import { StageMessage } from './StageMessage';
import { StageProgress } from './StageProgress';

interface PreviewStatusProps {
    preview: Preview;
    sequence: Sequence;
}

/** The progress or failure of a preview render, as a VideoStage overlay. */
export function PreviewStatus({ preview, sequence }: PreviewStatusProps): ReactElement | null {
    const { event, clipIndex, retry } = preview;
    switch (event.type) {
        case 'progress':
            return (
                <StageProgress
                    label={`Rendering ${Math.round(event.value * 100)}%`}
                    value={event.value}
                />
            );
        case 'error':
            return (
                <StageMessage
                    icon="alert-circle-outline"
                    title="The preview failed"
                    message={describeRenderError(event.code, sequence.clips[clipIndex])}
                    errorCode={event.code}
                    action={{ label: 'Try again', onPress: retry }}
                />
            );
        case 'done':
            return null;
    }
}
