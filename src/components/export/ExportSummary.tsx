import { estimateOutputBytes, FPS } from '@mosh-engine';
import { difference } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { tw } from '@/constants/theme';
import { describeLimitingClip, findLimitingClip } from '@/domain/exportSettings';
import { formatBytes, formatSize, formatTimecode } from '@/domain/format';
import type { Clip, Project } from '@/domain/project';
import type { Sequence } from '@/domain/sequence';
import { useIsNarrow } from '@/hooks/useScreenSize';

export function ExportSummary({ sequence }: { sequence: Sequence }): ReactElement {
    const isNarrow = useIsNarrow();
    const estimatedBytes = estimateOutputBytes(sequence.bitrateBps, sequence.plan.frameCount);
    const columns: Record<string, string>[] = [
        { Resolution: formatSize(sequence.size), Format: 'H.264 MP4' },
        { Duration: formatTimecode(sequence.durationMs), 'Frame rate': `${FPS} fps` },
        { 'Estimated size': formatBytes(estimatedBytes), Sound: 'Silent' },
    ];
    return (
        <View style={tw.style('flex-row justify-between gap-2 py-1.5', isNarrow ? 'px-1' : 'px-4')}>
            {columns.map((column, columnIndex) => (
                <View key={columnIndex} style={tw`shrink gap-2.5`}>
                    {Object.entries(column).map(([label, value]) => (
                        <View key={label} accessible>
                            <AppText
                                variant="caption"
                                color="textMuted"
                                maxFontSizeMultiplier={1.1}>
                                {label}
                            </AppText>
                            <AppText variant="monoSmall" maxFontSizeMultiplier={1.1}>
                                {value}
                            </AppText>
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}

function describeMissingClips(clips: Clip[]): string {
    const numbers = clips.map((clip) => clip.order + 1).join(', ');
    return clips.length === 1
        ? `Clip ${numbers} is left out: its source is missing.`
        : `Clips ${numbers} are left out: their sources are missing.`;
}

/** Names the clips that are left out, and the clip that lowers the resolution. */
export function ExportNotices({
    project,
    sequence,
}: {
    project: Project;
    sequence: Sequence;
}): ReactElement {
    const missingClips = difference(project.clips, sequence.clips);
    const limitingClip = findLimitingClip(sequence.clips);
    return (
        <>
            {missingClips.length > 0 && (
                <Notice isWarning text={describeMissingClips(missingClips)} />
            )}
            {limitingClip && <Notice text={describeLimitingClip(limitingClip)} />}
        </>
    );
}
