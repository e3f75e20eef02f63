import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { MOTION_DURATION_MS, tw } from '@/constants/theme';
import { useScreenAwake } from '@/hooks/useScreenAwake';

/** Work that ends sooner, such as a render that encodes nothing, shows no progress. */
const APPEARANCE_DELAY_MS = 250;

export function StageProgress({ label, value }: { label: string; value: number }): ReactElement {
    useScreenAwake();
    return (
        <Animated.View
            entering={FadeIn.duration(MOTION_DURATION_MS).delay(APPEARANCE_DELAY_MS)}
            style={[tw`absolute inset-0 items-center justify-center`, { pointerEvents: 'none' }]}>
            <View style={tw`min-w-28 gap-2 rounded-card bg-background/85 p-3`}>
                <AppText
                    variant="smallStrong"
                    style={[tw`text-center`, { fontVariant: ['tabular-nums'] }]}>
                    {label}
                </AppText>
                <ProgressBar label={label} value={value} />
            </View>
        </Animated.View>
    );
}
