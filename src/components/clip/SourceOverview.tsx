import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getAdjustableProps } from '@/components/ui/adjustableProps';
import { AppText } from '@/components/ui/AppText';
import { tw } from '@/constants/theme';
import { formatTimecode } from '@/domain/format';
import { shiftTrim } from '@/domain/trim';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { TrimEditor } from '@/hooks/useTrimEditor';
import { useTrimGesture } from '@/hooks/useTrimGesture';

const MARKER_RADIUS = 8;
const ACCESSIBILITY_STEP_COUNT = 50;

/** Shows where the selection lies in the whole source, and moves it there. */
export function SourceOverview({ trimEditor }: { trimEditor: TrimEditor }): ReactElement {
    const { trim, sharedTrim, durationMs, saveTrim } = trimEditor;
    const [{ width }, handleLayout] = useLayoutSize();
    const msPerPoint = durationMs / width;
    const gesture = useTrimGesture(trimEditor, 'selection', msPerPoint);
    const markerStyle = useAnimatedStyle(() => {
        const { trimInMs, trimOutMs } = sharedTrim.get();
        return {
            left: trimInMs / msPerPoint - MARKER_RADIUS,
            width: (trimOutMs - trimInMs) / msPerPoint + 2 * MARKER_RADIUS,
        };
    });

    function stepSelection(direction: number): void {
        const deltaMs = (direction * durationMs) / ACCESSIBILITY_STEP_COUNT;
        saveTrim(shiftTrim(trim, 'selection', deltaMs, durationMs), 'selection');
    }

    return (
        <GestureDetector gesture={gesture.withTestId('trim-overview')}>
            <View
                {...getAdjustableProps(
                    'Position in the video',
                    formatTimecode(trim.trimInMs),
                    stepSelection,
                )}
                style={tw`-mt-1 h-11 flex-row items-center gap-4`}>
                <AppText variant="monoCaption" color="textMuted">
                    {formatTimecode(0)}
                </AppText>
                <View
                    testID="overview-track"
                    onLayout={handleLayout}
                    style={tw`h-1 flex-1 justify-center rounded-full bg-border`}>
                    <Animated.View style={[tw`absolute h-4 rounded-full bg-text`, markerStyle]} />
                </View>
                <AppText variant="monoCaption" color="textMuted">
                    {formatTimecode(durationMs)}
                </AppText>
            </View>
        </GestureDetector>
    );
}
