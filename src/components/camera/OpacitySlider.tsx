import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Slider } from '@/components/ui/Slider';
import { tw } from '@/constants/theme';

/** Both the guide and the camera picture stay visible at either end. */
const PERCENT_RANGE = { min: 10, max: 90 };
const PERCENT_STEP = 5;

interface OpacitySliderProps {
    /** From 0 to 1. */
    opacity: number;
    /** Receives every value, including the committed one. */
    onChange: (opacity: number) => void;
    onCommit: (opacity: number) => void;
}

export function OpacitySlider({ opacity, onChange, onCommit }: OpacitySliderProps): ReactElement {
    const percent = Math.round(opacity * 100);

    function handleCommit(committedPercent: number): void {
        onChange(committedPercent / 100);
        onCommit(committedPercent / 100);
    }

    return (
        <View
            style={tw`w-3/4 min-w-64 flex-row items-center gap-2 rounded-full bg-background/80 px-4`}>
            <Icon name="contrast" size={18} />
            <Slider
                label="Ghost opacity"
                value={percent}
                valueText={`${percent}%`}
                range={PERCENT_RANGE}
                step={PERCENT_STEP}
                onDrag={(draggedPercent) => onChange(draggedPercent / 100)}
                onCommit={handleCommit}
                style={tw`flex-1`}
            />
            <AppText variant="monoSmall">{percent}%</AppText>
        </View>
    );
}
