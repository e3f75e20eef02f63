import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, tw } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useScreenSize';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface OptionTilesProps<Value extends string> {
    /** Read by screen readers. */
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange: (value: Value) => void;
    renderIcon: (value: Value, color: ColorName) => ReactElement;
    /** For tiles that lie on a surface, such as a sheet. */
    isRaised?: boolean;
}

export function OptionTiles<Value extends string>({
    label,
    options,
    value,
    onChange,
    renderIcon,
    isRaised = false,
}: OptionTilesProps<Value>): ReactElement {
    const isCompact = useIsCompact();
    const paddingClass = isCompact ? 'py-1.5' : 'py-2.5';
    const backgroundClass = isRaised ? 'bg-surfaceRaised' : 'bg-surface';
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={tw.style('flex-row', isCompact ? 'gap-1' : 'gap-2')}>
            {options.map((option) => {
                const isSelected = option.value === value;
                const color = isSelected ? 'accent' : 'text';
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={tw.style(
                            'flex-1 items-center gap-1 rounded-panel border px-1',
                            paddingClass,
                            isSelected
                                ? 'border-accent bg-accent/10'
                                : ['border-transparent', backgroundClass],
                        )}>
                        {renderIcon(option.value, color)}
                        <AppText
                            variant={isCompact ? 'captionStrong' : 'smallStrong'}
                            color={color}
                            style={tw`text-center`}>
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}
