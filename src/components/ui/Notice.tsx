import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { tw } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps {
    text: string;
    isWarning?: boolean;
    /** A trailing button, which wraps below the text if they do not fit side by side. */
    children?: ReactNode;
}

export function Notice({ text, isWarning = false, children }: NoticeProps): ReactElement {
    return (
        <View
            style={tw`flex-row flex-wrap items-center justify-end gap-x-2.5 rounded-card bg-surface px-4 py-2`}>
            <Icon
                name={isWarning ? 'alert-circle' : 'information-circle-outline'}
                size={18}
                color={isWarning ? 'danger' : 'textMuted'}
            />
            <AppText variant="small" style={tw`grow basis-36`}>
                {text}
            </AppText>
            {children}
        </View>
    );
}
