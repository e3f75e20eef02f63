import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { tw } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useScreenSize';
import { goBack } from '@/utils/navigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
    /** Centred; usually a HeaderTitle. */
    children?: ReactNode;
    backKind?: 'back' | 'close';
    /** Controls at the trailing edge. */
    actions?: ReactNode;
    /** Reserves two touch targets on each side instead of one. */
    hasWideActions?: boolean;
}

export function ScreenHeader({
    children,
    backKind = 'back',
    actions,
    hasWideActions = false,
}: ScreenHeaderProps): ReactElement {
    const isCompact = useIsCompact();
    const sideStyle = tw.style('flex-row items-center', hasWideActions ? 'w-22' : 'w-11');
    return (
        <View style={tw.style('flex-row items-center px-1.5', isCompact ? 'min-h-12' : 'min-h-14')}>
            <View style={sideStyle}>
                <IconButton
                    icon={backKind === 'back' ? 'chevron-back' : 'close'}
                    label={backKind === 'back' ? 'Back' : 'Close'}
                    onPress={goBack}
                />
            </View>
            <View style={tw`flex-1`}>{children}</View>
            <View style={[sideStyle, tw`justify-end`]}>{actions}</View>
        </View>
    );
}

export function HeaderTitle({
    title,
    subtitle,
}: {
    title: string;
    subtitle?: string;
}): ReactElement {
    return (
        <>
            <AppText role="heading" variant="headline" numberOfLines={1} style={tw`text-center`}>
                {title}
            </AppText>
            {subtitle !== undefined && (
                <AppText
                    variant="caption"
                    color="textMuted"
                    numberOfLines={1}
                    style={tw`text-center`}>
                    {subtitle}
                </AppText>
            )}
        </>
    );
}
