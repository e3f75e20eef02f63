import type { ValueRange } from '@mosh-engine';
import NativeSlider from '@react-native-community/slider';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { COLORS, tw } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { getAdjustableProps } from './adjustableProps';

const THUMB_SIZE = 22;
/** Horizontal movement after which a touch is a drag. A vertical one scrolls the screen instead. */
const DRAG_THRESHOLD = 4;

export interface SliderProps {
    /** Read by screen readers, like `valueText`. */
    label: string;
    valueText: string;
    /** Must follow onDrag. */
    value: number;
    range: ValueRange;
    step: number;
    onDrag: (value: number) => void;
    /** Runs once per drag, tap or screen-reader adjustment. */
    onCommit: (value: number) => void;
    style?: StyleProp<ViewStyle>;
}

/**
 * The wrapper takes the input, because the library's own touch target on Android is only as tall as
 * its track, and VoiceOver cannot adjust it.
 */
export function Slider({
    label,
    valueText,
    value,
    range,
    step,
    onDrag,
    onCommit,
    style,
}: SliderProps): ReactElement {
    const [{ width }, handleLayout] = useLayoutSize();

    function roundToStep(rawValue: number): number {
        return clamp(Math.round(rawValue / step) * step, range.min, range.max);
    }

    function getValueAt({ x }: { x: number }): number {
        const fraction = (x - THUMB_SIZE / 2) / (width - THUMB_SIZE);
        return roundToStep(range.min + fraction * (range.max - range.min));
    }

    const drag = Gesture.Pan()
        .withTestId(label)
        .runOnJS(true)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onUpdate((event) => onDrag(getValueAt(event)))
        .onEnd((event) => onCommit(getValueAt(event)));
    const tap = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(2 * DRAG_THRESHOLD)
        .onStart((event) => onCommit(getValueAt(event)));

    return (
        <GestureDetector gesture={Gesture.Race(drag, tap)}>
            <View
                {...getAdjustableProps(label, valueText, (direction) =>
                    onCommit(roundToStep(value + direction * step)),
                )}
                onLayout={handleLayout}
                style={[tw`h-11 justify-center`, style]}>
                <View aria-hidden style={{ pointerEvents: 'none' }}>
                    <NativeSlider
                        value={value}
                        minimumValue={range.min}
                        maximumValue={range.max}
                        step={step}
                        minimumTrackTintColor={COLORS.accent}
                        maximumTrackTintColor={COLORS.border}
                        thumbTintColor={COLORS.text}
                        thumbSize={THUMB_SIZE}
                    />
                </View>
            </View>
        </GestureDetector>
    );
}
