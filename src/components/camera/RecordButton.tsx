import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Touchable } from '@/components/ui/Touchable';
import { COLORS, MOTION_DURATION_MS, tw } from '@/constants/theme';
import type { RecorderStatus } from '@/hooks/useTakeRecorder';

const RING_STYLE = tw`size-20 items-center justify-center rounded-full border-4 border-text bg-background/20`;
const RECORD_SHAPE = { borderRadius: 31, scale: 1 };
const STOP_SHAPE = { borderRadius: 16, scale: 0.5 };
const TIMING = { duration: MOTION_DURATION_MS };

interface RecordButtonProps {
    status: RecorderStatus;
    isCameraReady: boolean;
    onPress: () => void;
}

export function RecordButton({ status, isCameraReady, onPress }: RecordButtonProps): ReactElement {
    const isRecording = status === 'recording';
    const { borderRadius, scale } = isRecording ? STOP_SHAPE : RECORD_SHAPE;
    const shapeStyle = useAnimatedStyle(() => ({
        borderRadius: withTiming(borderRadius, TIMING),
        transform: [{ scale: withTiming(scale, TIMING) }],
    }));

    if (status === 'saving') {
        return (
            <View style={[RING_STYLE, tw`bg-background/80`]}>
                <ActivityIndicator aria-label="Saving" color={COLORS.text} />
            </View>
        );
    }
    return (
        <Touchable
            aria-label={isRecording ? 'Stop recording' : 'Record'}
            disabled={!isCameraReady && !isRecording}
            onPress={onPress}
            style={RING_STYLE}>
            <Animated.View style={[tw`size-15.5 bg-danger`, shapeStyle]} />
        </Touchable>
    );
}
