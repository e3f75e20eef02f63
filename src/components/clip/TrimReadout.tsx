import { getTrimmedDurationMs, type Trim } from '@mosh-engine';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { tw } from '@/constants/theme';
import { formatDuration, formatTimecode } from '@/domain/format';

export function TrimReadout({ trim }: { trim: Trim }): ReactElement {
    return (
        <View style={tw`mb-2.5 flex-row items-end`}>
            <View accessible style={tw`flex-1`}>
                <AppText variant="caption" color="textMuted">
                    In
                </AppText>
                <AppText variant="mono">{formatTimecode(trim.trimInMs, 2)}</AppText>
            </View>
            <AppText variant="title">{formatDuration(getTrimmedDurationMs(trim))}</AppText>
            <View accessible style={tw`flex-1 items-end`}>
                <AppText variant="caption" color="textMuted">
                    Out
                </AppText>
                <AppText variant="mono">{formatTimecode(trim.trimOutMs, 2)}</AppText>
            </View>
        </View>
    );
}
