import { getRequiredFreeBytes, type MoshErrorCode } from '@mosh-engine';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState, IconTile } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { tw } from '@/constants/theme';
import { describeRenderError } from '@/domain/errors';
import { formatBytes } from '@/domain/format';
import type { Sequence } from '@/domain/sequence';

interface ExportFailureProps {
    sequence: Sequence;
    errorCode: MoshErrorCode;
    clipIndex: number;
    onRetry: () => void;
    onChangeSettings: () => void;
}

export function ExportFailure({
    sequence,
    errorCode,
    clipIndex,
    onRetry,
    onChangeSettings,
}: ExportFailureProps): ReactElement {
    const requiredSize = formatBytes(
        getRequiredFreeBytes(sequence.bitrateBps, sequence.plan.frameCount),
    );
    const isStorageFull = errorCode === 'NO_SPACE';
    return (
        <>
            <ScreenHeader backKind="close" />
            <EmptyState
                illustration={
                    <IconTile
                        icon={isStorageFull ? 'server-outline' : 'alert-circle-outline'}
                        color="danger"
                    />
                }
                title={isStorageFull ? 'Not enough storage' : 'The render failed'}
                message={
                    isStorageFull
                        ? `This render needs ${requiredSize} free. Free up some space, or pick a lower quality.`
                        : describeRenderError(errorCode, sequence.clips[clipIndex])
                }>
                <View style={tw`rounded-lg bg-surface px-3 py-1.5`}>
                    <AppText selectable variant="monoCaption" color="textMuted">
                        {errorCode}
                    </AppText>
                </View>
            </EmptyState>
            <View style={tw`gap-2 px-4`}>
                <Button label="Try again" icon="refresh" onPress={onRetry} />
                <Button label="Change settings" variant="secondary" onPress={onChangeSettings} />
            </View>
        </>
    );
}
