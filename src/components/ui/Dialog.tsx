import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { tw } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

/** A modal is a separate window on Android, where the app may get no keyboard events. */
const KEYBOARD_HEIGHT_FRACTION = 0.44;

interface DialogProps {
    isVisible: boolean;
    title: string;
    message?: string;
    children?: ReactNode;
    closeLabel?: string;
    onClose: () => void;
    confirm?: { label: string; onPress: () => void; isDestructive?: boolean; isDisabled?: boolean };
    isDismissible?: boolean;
    /** Centres the dialog in the part of the screen that a keyboard leaves free. */
    hasTextInput?: boolean;
    onShown?: () => void;
    onHidden?: () => void;
}

export function Dialog({
    isVisible,
    title,
    message,
    children,
    closeLabel = 'Cancel',
    onClose,
    confirm,
    isDismissible,
    hasTextInput = false,
    onShown,
    onHidden,
}: DialogProps): ReactElement {
    const keyboardClearance = useWindowDimensions().height * KEYBOARD_HEIGHT_FRACTION;
    const buttonStyle = tw`grow px-4`;
    return (
        <Overlay
            useNativeDriver
            isVisible={isVisible}
            onClose={onClose}
            isDismissible={isDismissible}
            onModalShow={onShown}
            onHidden={onHidden}
            animationIn="fadeIn"
            animationOut="fadeOut"
            style={[tw`mx-6 my-0`, hasTextInput && { marginBottom: keyboardClearance }]}>
            <View onAccessibilityEscape={onClose} style={tw`gap-2 rounded-sheet bg-surface p-5`}>
                <AppText role="heading" variant="title" numberOfLines={3}>
                    {title}
                </AppText>
                {message !== undefined && <AppText color="textMuted">{message}</AppText>}
                {children}
                <View style={tw`mt-3 flex-row flex-wrap-reverse gap-2`}>
                    <Button
                        label={closeLabel}
                        variant="secondary"
                        onPress={onClose}
                        style={buttonStyle}
                    />
                    {confirm && (
                        <Button
                            label={confirm.label}
                            variant={confirm.isDestructive ? 'dangerFilled' : 'primary'}
                            disabled={confirm.isDisabled}
                            onPress={confirm.onPress}
                            style={buttonStyle}
                        />
                    )}
                </View>
            </View>
        </Overlay>
    );
}
