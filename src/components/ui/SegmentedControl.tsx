import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { tw } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useScreenSize';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
    /** Read by screen readers. */
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value | undefined;
    onChange: (value: Value) => void;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
    label,
    options,
    value,
    onChange,
    disabled,
    style,
}: SegmentedControlProps<Value>): ReactElement {
    const isNarrow = useIsNarrow();
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[tw`flex-row rounded-full bg-surface px-1`, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        disabled={disabled}
                        onPress={() => onChange(option.value)}
                        style={tw`h-11 min-w-11 grow py-1`}>
                        <View
                            style={tw.style(
                                'flex-1 items-center justify-center rounded-full',
                                isNarrow ? 'px-2.5' : 'px-3.5',
                                isSelected ? 'bg-border' : 'bg-transparent',
                            )}>
                            <AppText
                                variant="smallStrong"
                                color={isSelected ? 'text' : 'textMuted'}>
                                {option.label}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
