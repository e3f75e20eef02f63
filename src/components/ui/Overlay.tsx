import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Platform, Pressable } from 'react-native';
import { ReactNativeModal, type ModalProps } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, tw } from '@/constants/theme';

type OverlayProps = Partial<ModalProps> &
    Pick<ModalProps, 'children' | 'isVisible'> & {
        onClose: () => void;
        /** Runs once the modal is gone. iOS presents another modal only from then on. */
        onHidden?: () => void;
        /** False while closing would discard typed text. */
        isDismissible?: boolean;
    };

/** The modal under Sheet and Dialog. The backdrop and Android's Back button close it. */
export function Overlay({
    onClose,
    onHidden = noop,
    isDismissible = true,
    ...modalProps
}: OverlayProps): ReactElement {
    const frame = useSafeAreaFrame();
    // react-native-animatable treats a duration of 0 as unset.
    const durationMs = useReducedMotion() ? 1 : MOTION_DURATION_MS;
    // onModalHide runs before iOS has dismissed the modal, and onDismiss exists only on iOS.
    const hiddenProps = Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };
    return (
        <ReactNativeModal
            statusBarTranslucent
            useNativeDriverForBackdrop
            deviceWidth={frame.width}
            deviceHeight={frame.height}
            animationInTiming={durationMs}
            animationOutTiming={durationMs}
            backdropTransitionInTiming={durationMs}
            backdropTransitionOutTiming={durationMs}
            backdropOpacity={0.65}
            customBackdrop={
                <Pressable
                    role="button"
                    aria-label="Dismiss"
                    style={tw`flex-1 bg-background`}
                    disabled={!isDismissible}
                    // Unlike onPress, this ignores the release of the long press that opened the modal.
                    onPressIn={onClose}
                    onAccessibilityTap={onClose}
                />
            }
            onBackButtonPress={isDismissible ? onClose : noop}
            {...hiddenProps}
            {...modalProps}
        />
    );
}
