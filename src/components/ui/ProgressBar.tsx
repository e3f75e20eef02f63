import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { tw } from '@/constants/theme';

interface ProgressBarProps {
    /** Read by screen readers. */
    label: string;
    /** From 0 to 1. */
    value: number;
    style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, value, style }: ProgressBarProps): ReactElement {
    const percent = Math.round(value * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[tw`h-1 rounded-full bg-text/20`, style]}>
            <View style={[tw`h-1 min-w-1 rounded-full bg-accent`, { width: `${percent}%` }]} />
        </View>
    );
}
