import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { tw } from '@/constants/theme';
import { playHaptic } from '@/services/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: dims while pressed or disabled, and plays a haptic on press. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactElement {
    function handlePress(): void {
        playHaptic('press');
        onPress();
    }

    return (
        <Pressable
            role="button"
            onPress={handlePress}
            style={({ pressed }) => [
                style,
                pressed && tw`opacity-60`,
                pressableProps.disabled && tw`opacity-35`,
            ]}
            {...pressableProps}
        />
    );
}
