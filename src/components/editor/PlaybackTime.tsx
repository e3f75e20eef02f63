import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { tw } from '@/constants/theme';
import { formatTimecode } from '@/domain/format';
import type { TimeRange } from '@/domain/trim';
import { useIsNarrow } from '@/hooks/useScreenSize';
import type { PlaybackStore } from '@/stores/playbackStore';

export function PlaybackTime({
    playback,
    range,
}: {
    playback: PlaybackStore;
    range: TimeRange;
}): ReactElement {
    const isNarrow = useIsNarrow();
    const durationMs = range.endMs - range.startMs;
    const elapsedText = useStore(playback, ({ positionMs }) =>
        formatTimecode(clamp(positionMs - range.startMs, 0, durationMs), 1),
    );
    return (
        <AppText variant="monoSmall" numberOfLines={1} style={tw`flex-1`}>
            {elapsedText}
            {!isNarrow && (
                <AppText variant="monoSmall" color="textMuted">
                    {` / ${formatTimecode(durationMs, 1)}`}
                </AppText>
            )}
        </AppText>
    );
}
