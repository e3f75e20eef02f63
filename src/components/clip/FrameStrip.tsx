import { range } from 'es-toolkit';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MOTION_DURATION_MS, tw } from '@/constants/theme';
import type { Clip } from '@/domain/project';
import type { TimeRange } from '@/domain/trim';
import { STRIP_FRAME_COUNT, useStripFrames } from '@/hooks/useStripFrames';

export function FrameStrip({ clip, window }: { clip: Clip; window: TimeRange }): ReactElement {
    const urisByIndex = useStripFrames(clip, window);
    return (
        <View aria-hidden style={tw`flex-1 flex-row gap-px`}>
            {range(STRIP_FRAME_COUNT).map((index) => (
                <Image
                    key={index}
                    source={urisByIndex[index]}
                    cachePolicy="memory"
                    transition={MOTION_DURATION_MS}
                    style={tw`flex-1 bg-surfaceRaised`}
                />
            ))}
        </View>
    );
}
