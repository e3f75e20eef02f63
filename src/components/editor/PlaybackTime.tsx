import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { tw } from '@/constants/theme';
import { formatTimecode } from '@/domain/format';
import type { TimeRange } from '@/domain/trim';
import type { PlaybackStore } from '@/stores/playbackStore';

/** The narrowest screen, at the default font scale, that also fits the total duration. */
const MIN_WIDTH_FOR_DURATION = 360;

export function PlaybackTime({
    playback,
    range,
}: {
    playback: PlaybackStore;
    range: TimeRange;
}): ReactElement {
    const { width, fontScale } = useWindowDimensions();
    const durationMs = range.endMs - range.startMs;
    const elapsedText = useStore(playback, ({ positionMs }) =>
        formatTimecode(clamp(positionMs - range.startMs, 0, durationMs), 1),
    );
    return (
        <AppText variant="monoSmall" numberOfLines={1} style={tw`flex-1`}>
            {elapsedText}
            {width / fontScale >= MIN_WIDTH_FOR_DURATION && (
                <AppText variant="monoSmall" color="textMuted">
                    {` / ${formatTimecode(durationMs, 1)}`}
                </AppText>
            )}
        </AppText>
    );
}
