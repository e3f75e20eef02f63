import type { ReactElement } from 'react';

import { type ColorName, tw } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
    icon: IconName;
    /** Read by screen readers. */
    label: string;
    iconSize?: number;
    color?: ColorName;
}

export function IconButton({
    icon,
    label,
    iconSize = 24,
    color,
    style,
    ...touchableProps
}: IconButtonProps): ReactElement {
    return (
        <Touchable
            aria-label={label}
            style={[tw`size-11 items-center justify-center rounded-full`, style]}
            {...touchableProps}>
            <Icon name={icon} size={iconSize} color={color} />
        </Touchable>
    );
}
