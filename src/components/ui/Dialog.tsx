import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { tw } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

interface DialogProps {
    isVisible: boolean;
    title: string;
    message?: string;
    children?: ReactNode;
    closeLabel?: string;
    onClose: () => void;
    confirm?: { label: string; onPress: () => void; isDestructive?: boolean; isDisabled?: boolean };
    closesOnBackdropPress?: boolean;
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
    closesOnBackdropPress,
    onShown,
    onHidden,
}: DialogProps): ReactElement {
    const buttonStyle = tw`grow px-4`;
    return (
        <Overlay
            useNativeDriver
            isVisible={isVisible}
            onClose={onClose}
            closesOnBackdropPress={closesOnBackdropPress}
            onModalShow={onShown}
            onHidden={onHidden}
            animationIn="fadeIn"
            animationOut="fadeOut"
            style={tw`m-0`}>
            <KeyboardAvoidingView
                behavior="padding"
                pointerEvents="box-none"
                style={tw`flex-1 justify-center px-6`}>
                <View
                    onAccessibilityEscape={onClose}
                    style={tw`gap-2 rounded-sheet bg-surface p-5`}>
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
            </KeyboardAvoidingView>
        </Overlay>
    );
}
