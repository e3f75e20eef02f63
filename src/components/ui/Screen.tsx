import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { tw } from '@/constants/theme';

const MIN_BOTTOM_INSET = 12;

/** Returns the padding that keeps content clear of the home bar or the screen's edge. */
export function useBottomInset(): number {
    return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}

interface ScreenProps {
    children: ReactNode;
    /** False for a list that scrolls under the home bar and pads its own content. */
    hasBottomInset?: boolean;
}

export function Screen({ children, hasBottomInset = true }: ScreenProps): ReactElement {
    const paddingTop = useSafeAreaInsets().top;
    const bottomInset = useBottomInset();
    const paddingBottom = hasBottomInset ? bottomInset : 0;
    return (
        <View style={[tw`flex-1 bg-background`, { paddingTop, paddingBottom }]}>{children}</View>
    );
}
