import type { ReactElement } from 'react';

import { ERROR_DESCRIPTIONS } from '@/domain/errors';
import type { Preview } from '@/hooks/usePreview';

import { StageMessage } from './StageMessage';
import { StageProgress } from './StageProgress';

/** The progress or failure of a preview render, as a VideoStage overlay. */
export function PreviewStatus({
    preview: { event, retry },
}: {
    preview: Preview;
}): ReactElement | null {
    switch (event.type) {
        case 'progress':
            return (
                <StageProgress
                    label={`Melting ${Math.round(event.value * 100)}%`}
                    value={event.value}
                />
            );
        case 'error':
            return (
                <StageMessage
                    icon="alert-circle-outline"
                    title="The preview failed"
                    message={ERROR_DESCRIPTIONS[event.code]}
                    errorCode={event.code}
                    action={{ label: 'Try again', onPress: retry }}
                />
            );
        case 'done':
            return null;
    }
}
