import NativeSlider from '@react-native-community/slider';
import type { ValueRange } from '@mosh-engine';
import { type ReactElement, useRef } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { COLORS, tw } from '@/constants/theme';

export interface SliderProps {
    /** Read by screen readers, like `valueText`. */
    label: string;
    valueText: string;
    value: number;
    range: ValueRange;
    step: number;
    /** Receives every value under the finger. */
    onDrag: (value: number) => void;
    /** Runs once per drag, and once per screen-reader adjustment. */
    onCommit: (value: number) => void;
    style?: StyleProp<ViewStyle>;
}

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
    const isDragging = useRef(false);

    // The native slider reports single-precision floats.
    function roundToStep(rawValue: number): number {
        return Math.round(rawValue / step) * step;
    }

    function handleChange(rawValue: number): void {
        if (isDragging.current) onDrag(roundToStep(rawValue));
        else onCommit(roundToStep(rawValue));
    }

    function handleRelease(rawValue: number): void {
        isDragging.current = false;
        onCommit(roundToStep(rawValue));
    }

    return (
        <NativeSlider
            tapToSeek
            accessibilityLabel={label}
            accessibilityValue={{ text: valueText }}
            value={value}
            minimumValue={range.min}
            maximumValue={range.max}
            step={step}
            minimumTrackTintColor={COLORS.accent}
            maximumTrackTintColor={COLORS.border}
            thumbTintColor={COLORS.text}
            thumbSize={22}
            onSlidingStart={() => (isDragging.current = true)}
            onValueChange={handleChange}
            onSlidingComplete={handleRelease}
            style={[tw`h-11`, style]}
        />
    );
}
