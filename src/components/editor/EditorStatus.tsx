import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PreviewStatus } from '@/components/player/PreviewStatus';
import { MISSING_SOURCE_TEXT, StageMessage } from '@/components/player/StageMessage';
import { StageProgress } from '@/components/player/StageProgress';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { tw } from '@/constants/theme';
import type { Clip } from '@/domain/project';
import {
    describeExcessDuration,
    isLongUntrimmedClip,
    isRenderable,
    type Sequence,
} from '@/domain/sequence';
import type { PlayerMode } from '@/hooks/usePlayerMode';
import type { Preview } from '@/hooks/usePreview';
import { useIsClipMissing } from '@/hooks/useSequence';
import type { ImportProgress } from '@/stores/importStore';

import { describeImportProgress } from './importProgress';

function Hint({ icon, text }: { icon: IconName; text: string }): ReactElement {
    return (
        <View style={tw`absolute inset-x-0 bottom-3 items-center`}>
            <View
                style={tw`flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-3 py-1.5`}>
                <Icon name={icon} size={14} />
                <AppText variant="small" style={tw`shrink`}>
                    {text}
                </AppText>
            </View>
        </View>
    );
}

interface EditorStatusProps {
    mode: PlayerMode;
    sequence: Sequence;
    selectedClip: Clip;
    preview: Preview;
    importProgress: ImportProgress | undefined;
}

/** The one message that lies over the Editor's picture, in order of importance. */
export function EditorStatus({
    mode,
    sequence,
    selectedClip,
    preview,
    importProgress,
}: EditorStatusProps): ReactElement | null {
    const isSelectedClipMissing = useIsClipMissing(selectedClip);
    if (importProgress) return <StageProgress {...describeImportProgress(importProgress)} />;
    if (mode === 'clip' && isSelectedClipMissing) {
        return <StageMessage icon="alert-circle-outline" {...MISSING_SOURCE_TEXT} />;
    }
    if (!isRenderable(sequence)) {
        return (
            <StageMessage
                icon="time-outline"
                title="Too long to melt"
                message={describeExcessDuration(sequence)}
            />
        );
    }
    if (mode === 'sequence' && !preview.file)
        return <PreviewStatus preview={preview} sequence={sequence} />;
    if (mode === 'clip' && isLongUntrimmedClip(selectedClip)) {
        return <Hint icon="film-outline" text="Tap a card to trim it" />;
    }
    const { transitions } = sequence;
    if (transitions.length > 0 && transitions.every((transition) => transition.mode === 'cut')) {
        return <Hint icon="water" text="Tap a Cut badge to melt" />;
    }
    return sequence.clips.length === 1 ? (
        <Hint icon="add" text="Add a second clip to melt" />
    ) : null;
}
