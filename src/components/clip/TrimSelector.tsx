import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    clamp,
    type SharedValue,
    useAnimatedStyle,
    useDerivedValue,
} from 'react-native-reanimated';

import { getAdjustableProps } from '@/components/ui/adjustableProps';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE, tw } from '@/constants/theme';
import { formatTimecode } from '@/domain/format';
import type { TimeRange, TrimEdge } from '@/domain/trim';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { TrimEditor } from '@/hooks/useTrimEditor';
import { useTrimGesture } from '@/hooks/useTrimGesture';

const HANDLE_WIDTH = 16;
/** The selector reaches the screen's edges, so that both handles' touch targets lie inside it. */
const TRACK_INSET = SCREEN_MARGIN + HANDLE_WIDTH;

interface TrimHandleProps {
    trimEditor: TrimEditor;
    edge: TrimEdge;
    /** Position of the edge on the track. */
    x: SharedValue<number>;
    msPerPoint: number;
}

/** Its touch target extends away from the selection, so the handles never overlap. */
function TrimHandle({ trimEditor, edge, x, msPerPoint }: TrimHandleProps): ReactElement {
    const gesture = useTrimGesture(trimEditor, edge, msPerPoint);
    const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
    const isIn = edge === 'in';
    const timeText = formatTimecode(isIn ? trimEditor.trim.trimInMs : trimEditor.trim.trimOutMs, 2);
    return (
        <GestureDetector gesture={gesture.withTestId(`trim-${edge}`)}>
            <Animated.View
                {...getAdjustableProps(isIn ? 'In point' : 'Out point', timeText, (direction) =>
                    trimEditor.stepEdge(edge, direction),
                )}
                style={[
                    tw.style('absolute h-full w-11', isIn && 'items-end'),
                    { left: isIn ? TRACK_INSET - TOUCH_TARGET_SIZE : TRACK_INSET },
                    positionStyle,
                ]}>
                <View
                    style={tw.style(
                        'h-full w-4 items-center justify-center bg-text',
                        isIn ? 'rounded-l-card' : 'rounded-r-card',
                    )}>
                    <View style={tw`h-5 w-[3px] rounded-full bg-background`} />
                </View>
            </Animated.View>
        </GestureDetector>
    );
}

interface TrimSelectorProps {
    trimEditor: TrimEditor;
    window: TimeRange;
    /** The frames of `window`. */
    children: ReactNode;
}

export function TrimSelector({
    trimEditor,
    window: { startMs, endMs },
    children,
}: TrimSelectorProps): ReactElement {
    const [{ width }, handleLayout] = useLayoutSize();
    const { sharedTrim } = trimEditor;
    const msPerPoint = (endMs - startMs) / width;
    const selectionGesture = useTrimGesture(trimEditor, 'selection', msPerPoint);
    const inX = useDerivedValue(() =>
        clamp((sharedTrim.get().trimInMs - startMs) / msPerPoint, 0, width),
    );
    const outX = useDerivedValue(() =>
        clamp((sharedTrim.get().trimOutMs - startMs) / msPerPoint, 0, width),
    );
    const beforeStyle = useAnimatedStyle(() => ({ width: inX.get() }));
    const afterStyle = useAnimatedStyle(() => ({ width: width - outX.get() }));
    // One point of overlap on each side closes the seam at a handle.
    const selectionStyle = useAnimatedStyle(() => ({
        left: TRACK_INSET + inX.get() - 1,
        width: outX.get() - inX.get() + 2,
    }));

    return (
        <View style={tw`-mx-4 h-16`}>
            <View
                testID="trim-track"
                onLayout={handleLayout}
                style={[
                    tw`my-0.5 flex-1 overflow-hidden rounded`,
                    { marginHorizontal: TRACK_INSET, pointerEvents: 'none' },
                ]}>
                {children}
                <Animated.View style={[tw`absolute left-0 h-full bg-background/65`, beforeStyle]} />
                <Animated.View style={[tw`absolute right-0 h-full bg-background/65`, afterStyle]} />
            </View>
            <GestureDetector gesture={selectionGesture.withTestId('trim-selection')}>
                <Animated.View
                    testID="trim-selection"
                    style={[
                        tw`absolute h-full border-b-[3px] border-t-[3px] border-text`,
                        selectionStyle,
                    ]}
                />
            </GestureDetector>
            <TrimHandle trimEditor={trimEditor} edge="in" x={inX} msPerPoint={msPerPoint} />
            <TrimHandle trimEditor={trimEditor} edge="out" x={outX} msPerPoint={msPerPoint} />
        </View>
    );
}
