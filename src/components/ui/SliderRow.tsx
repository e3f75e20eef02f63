import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { tw } from '@/constants/theme';

import { AppText } from './AppText';
import { Slider, type SliderProps } from './Slider';

interface SliderRowProps extends Omit<SliderProps, 'valueText' | 'onDrag'> {
    formatValue: (value: number) => string;
    /** Shown instead of the label. */
    heading?: ReactNode;
}

/** A slider under its label and current value. */
export function SliderRow({
    formatValue,
    heading,
    onCommit,
    style,
    ...sliderProps
}: SliderRowProps): ReactElement {
    const [draggedValue, setDraggedValue] = useState<number | null>(null);
    const value = draggedValue ?? sliderProps.value;
    const valueText = formatValue(value);

    function handleCommit(value: number): void {
        setDraggedValue(null);
        onCommit(value);
    }

    return (
        <View style={style}>
            <View style={tw`flex-row items-center justify-between gap-2`}>
                {heading ?? (
                    <AppText aria-hidden numberOfLines={1} style={tw`shrink`}>
                        {sliderProps.label}
                    </AppText>
                )}
                <AppText variant="monoSmall" maxFontSizeMultiplier={1.1} style={tw`shrink-0`}>
                    {valueText}
                </AppText>
            </View>
            <Slider
                {...sliderProps}
                value={value}
                valueText={valueText}
                onDrag={setDraggedValue}
                onCommit={handleCommit}
                style={tw`-mt-1.5`}
            />
        </View>
    );
}
