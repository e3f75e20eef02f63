import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { tw } from '@/constants/theme';

import { AppText } from './AppText';

/** A time drawn over a thumbnail; `style` positions it. */
export function DurationTag({
    text,
    style,
}: {
    text: string;
    style: StyleProp<ViewStyle>;
}): ReactElement {
    return (
        <View style={[tw`absolute rounded-md bg-background/70 px-1.5 py-0.5`, style]}>
            <AppText variant="monoCaption">{text}</AppText>
        </View>
    );
}
