import type { ClipPlan, FramePlan, FrameRange } from '@mosh-engine';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '@/constants/theme';

const TICK_COUNT = 44;

interface TickBarProps {
    plan: FramePlan;
    clipPlan: ClipPlan;
    frameRange: FrameRange;
}

function isMoshedBy(clip: ClipPlan, frame: number): boolean {
    return frame >= clip.startFrame && frame < clip.startFrame + clip.moshedFrameCount;
}

/** Shows this transition's moshed frames in the accent colour, and other transitions' fainter. */
export function TickBar({
    plan,
    clipPlan,
    frameRange: { start, end },
}: TickBarProps): ReactElement {
    function getColorClass(tickIndex: number): string {
        const frame = start + ((tickIndex + 0.5) * (end - start)) / TICK_COUNT;
        if (isMoshedBy(clipPlan, frame)) return 'bg-accent';
        return plan.clips.some((clip) => isMoshedBy(clip, frame)) ? 'bg-accent/30' : 'bg-border';
    }

    return (
        <View style={tw`flex-row justify-between`}>
            {range(TICK_COUNT).map((tickIndex) => (
                <View
                    key={tickIndex}
                    style={tw.style('h-3.5 w-1 rounded-full', getColorClass(tickIndex))}
                />
            ))}
        </View>
    );
}
