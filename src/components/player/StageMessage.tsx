import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { tw } from '@/constants/theme';

export const MISSING_SOURCE_TEXT = {
    title: 'Missing source',
    message:
        'This clip’s video is no longer on the phone, so it’s left out of previews and exports.',
};

interface StageMessageProps {
    icon: IconName;
    title: string;
    message?: string;
    errorCode?: string;
    action?: { label: string; onPress: () => void };
}

/** Dims the picture and says why it does not play. */
export function StageMessage({
    icon,
    title,
    message,
    errorCode,
    action,
}: StageMessageProps): ReactElement {
    return (
        <ScrollView
            role="alert"
            alwaysBounceVertical={false}
            style={tw`absolute inset-0 bg-background/50`}
            contentContainerStyle={tw`grow items-center justify-center p-1`}>
            <View
                style={tw`max-w-72 items-center gap-1 rounded-panel border border-border bg-surface px-4 py-3`}>
                <View style={tw`flex-row items-center gap-1.5`}>
                    <Icon name={icon} size={18} color="danger" />
                    <AppText variant="bodyStrong" style={tw`shrink`}>
                        {title}
                    </AppText>
                </View>
                {message !== undefined && (
                    <AppText variant="small" color="textMuted" style={tw`text-center`}>
                        {message}
                    </AppText>
                )}
                {errorCode !== undefined && (
                    <AppText variant="monoCaption" color="textMuted">
                        {errorCode}
                    </AppText>
                )}
                {action && <Button {...action} isSmall variant="inverse" style={tw`mt-1.5`} />}
            </View>
        </ScrollView>
    );
}
