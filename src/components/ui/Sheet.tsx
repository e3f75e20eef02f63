import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { tw } from '@/constants/theme';

import { Overlay } from './Overlay';
import { useBottomInset } from './Screen';

interface SheetProps {
    isVisible: boolean;
    onClose: () => void;
    onHidden?: () => void;
    children: ReactNode;
}

export function Sheet({ isVisible, onClose, onHidden, children }: SheetProps): ReactElement {
    const paddingBottom = useBottomInset();
    return (
        <Overlay
            isVisible={isVisible}
            onClose={onClose}
            onHidden={onHidden}
            swipeDirection="down"
            onSwipeComplete={onClose}
            style={tw`m-0 justify-end`}>
            <View
                onAccessibilityEscape={onClose}
                style={[tw`rounded-t-sheet bg-surface`, { paddingBottom }]}>
                <View style={tw`my-2.5 h-1 w-10 self-center rounded-full bg-border`} />
                {/* On Android a modal is outside the app's gesture root. */}
                <GestureHandlerRootView style={tw`shrink`}>{children}</GestureHandlerRootView>
            </View>
        </Overlay>
    );
}
