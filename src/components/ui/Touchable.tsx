import { type ReactElement, useId, useRef } from 'react';
import {
    type GestureResponderEvent,
    Pressable,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';

import { tw } from '@/constants/theme';
import { playHaptic } from '@/services/haptics';

import { isMisdirectedTap } from './doubleTapGuard';

const DIMMED_STYLE = tw`opacity-60`;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    /** Replaces the dimming while pressed. */
    pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: dims while pressed or disabled, and plays a haptic on press. */
export function Touchable({
    onPress,
    style,
    pressedStyle = DIMMED_STYLE,
    ...pressableProps
}: TouchableProps): ReactElement {
    const controlId = useId();
    const ignoresNextPress = useRef(false);

    function handlePressIn(event: GestureResponderEvent): void {
        ignoresNextPress.current = isMisdirectedTap(controlId, event);
    }

    function handlePress(): void {
        if (ignoresNextPress.current) {
            ignoresNextPress.current = false;
            return;
        }
        playHaptic('press');
        onPress();
    }

    return (
        <Pressable
            role="button"
            onPressIn={handlePressIn}
            onPress={handlePress}
            style={({ pressed }) => [
                style,
                pressed && pressedStyle,
                pressableProps.disabled && tw`opacity-35`,
            ]}
            {...pressableProps}
        />
    );
}
