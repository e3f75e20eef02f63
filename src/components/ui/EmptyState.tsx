import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { type ColorName, tw } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
    /** Usually an IconTile. */
    illustration: ReactNode;
    title: string;
    message: string;
    children?: ReactNode;
}

/** Fills its parent with a centred explanation, and scrolls if that does not fit. */
export function EmptyState({
    illustration,
    title,
    message,
    children,
}: EmptyStateProps): ReactElement {
    return (
        <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={tw`grow items-center justify-center p-4`}>
            {illustration}
            <AppText role="heading" variant="title" style={tw`mt-6 text-center`}>
                {title}
            </AppText>
            <AppText color="textMuted" style={tw`mt-1.5 max-w-80 text-center`}>
                {message}
            </AppText>
            {children !== undefined && (
                <View style={tw`mt-6 flex-row flex-wrap justify-center gap-2`}>{children}</View>
            )}
        </ScrollView>
    );
}

export function IconTile({ icon, color }: { icon: IconName; color?: ColorName }): ReactElement {
    return (
        <View style={tw`size-22 items-center justify-center rounded-sheet bg-surface`}>
            <Icon name={icon} size={40} color={color} />
        </View>
    );
}
