import type { FramePlan } from '@mosh-engine';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '@/constants/theme';

const BAR_STYLE = tw`h-1.5 overflow-hidden rounded-full bg-border`;

export function ClipTrack(): ReactElement {
    return <View style={BAR_STYLE} />;
}

/** One bar per clip, with a gap at each join and the moshed range in the accent colour. */
export function SequenceTrack({ plan }: { plan: FramePlan }): ReactElement {
    return (
        <View style={tw`flex-row`}>
            {plan.clips.map(({ startFrame, endFrame, moshedFrameCount }) => {
                const frameCount = endFrame - startFrame;
                return (
                    <View key={startFrame} style={{ flex: frameCount }}>
                        <View style={[BAR_STYLE, tw`mx-px`]}>
                            <View
                                style={[
                                    tw`h-full bg-accent`,
                                    { width: `${(100 * moshedFrameCount) / frameCount}%` },
                                ]}
                            />
                        </View>
                    </View>
                );
            })}
        </View>
    );
}
