import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { tw } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps {
    text: string;
    isWarning?: boolean;
    /** A trailing button. */
    children?: ReactNode;
}

export function Notice({ text, isWarning = false, children }: NoticeProps): ReactElement {
    return (
        <View style={tw`flex-row items-center gap-2.5 rounded-card bg-surface px-4 py-2`}>
            <Icon
                name={isWarning ? 'alert-circle' : 'information-circle-outline'}
                size={18}
                color={isWarning ? 'danger' : 'textMuted'}
            />
            <AppText variant="small" style={tw`flex-1`}>
                {text}
            </AppText>
            {children}
        </View>
    );
}
