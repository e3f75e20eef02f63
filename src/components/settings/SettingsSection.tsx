import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { tw } from '@/constants/theme';

interface SettingsSectionProps {
    title: string;
    footer?: string;
    children: ReactNode;
}

export function SettingsSection({ title, footer, children }: SettingsSectionProps): ReactElement {
    return (
        <View style={tw`gap-2`}>
            <AppText role="heading" variant="smallStrong" color="textMuted" style={tw`px-4`}>
                {title}
            </AppText>
            <Panel>{children}</Panel>
            {footer !== undefined && (
                <AppText variant="small" color="textMuted" style={tw`px-4`}>
                    {footer}
                </AppText>
            )}
        </View>
    );
}
