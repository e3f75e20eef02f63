import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, COLORS, tw } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
    primary: { background: 'bg-accent', color: 'background' },
    secondary: { background: 'bg-surfaceRaised', color: 'text' },
    inverse: { background: 'bg-text', color: 'background' },
    danger: { background: 'bg-surface', color: 'danger' },
    dangerFilled: { background: 'bg-danger', color: 'background' },
    plain: { background: 'bg-transparent', color: 'textMuted' },
} satisfies Record<string, { background: string; color: ColorName }>;

interface ButtonProps extends TouchableProps {
    label: string;
    icon?: IconName;
    variant?: keyof typeof VARIANTS;
    /** A 36 pt chip instead of a 52 pt pill. Its touch target stays 44 pt. */
    isSmall?: boolean;
    /** Shows a spinner instead of the icon. */
    isBusy?: boolean;
}

export function Button({
    label,
    icon,
    variant = 'primary',
    isSmall = false,
    isBusy = false,
    style,
    ...touchableProps
}: ButtonProps): ReactElement {
    const { background, color } = VARIANTS[variant];
    const sizeClasses = isSmall ? 'min-h-9 gap-1.5 px-3.5' : 'min-h-13 gap-2 px-5';
    return (
        <Touchable
            aria-busy={isBusy}
            hitSlop={isSmall ? 4 : 0}
            style={[
                tw.style(
                    'flex-row items-center justify-center rounded-full',
                    background,
                    sizeClasses,
                ),
                style,
            ]}
            {...touchableProps}>
            {isBusy && <ActivityIndicator aria-hidden color={COLORS[color]} />}
            {icon && !isBusy && <Icon name={icon} size={isSmall ? 16 : 20} color={color} />}
            <AppText
                variant={isSmall ? 'smallStrong' : 'headline'}
                color={color}
                numberOfLines={1}
                style={tw`shrink`}>
                {label}
            </AppText>
        </Touchable>
    );
}
