import { MIN_TRIM_MS } from '@mosh-engine';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { tw } from '@/constants/theme';
import { formatDuration } from '@/domain/format';
import type { TrimEditor } from '@/hooks/useTrimEditor';

interface StepperProps {
    name: string;
    canStepBack: boolean;
    canStepForward: boolean;
    onStep: (direction: -1 | 1) => void;
}

function Stepper({ name, canStepBack, canStepForward, onStep }: StepperProps): ReactElement {
    return (
        <View style={tw`flex-row`}>
            <View style={tw`absolute inset-x-0 inset-y-1 rounded-full bg-surface`} />
            <IconButton
                icon="caret-back"
                iconSize={16}
                label={`${name} one frame earlier`}
                disabled={!canStepBack}
                onPress={() => onStep(-1)}
            />
            <IconButton
                icon="caret-forward"
                iconSize={16}
                label={`${name} one frame later`}
                disabled={!canStepForward}
                onPress={() => onStep(1)}
            />
        </View>
    );
}

export function FrameSteppers({ trimEditor }: { trimEditor: TrimEditor }): ReactElement {
    const { trim, durationMs, isAtMinimum, stepEdge } = trimEditor;
    return (
        <View style={tw`my-1 flex-row items-center`}>
            <Stepper
                name="In"
                canStepBack={trim.trimInMs > 0}
                canStepForward={!isAtMinimum}
                onStep={(direction) => stepEdge('in', direction)}
            />
            <AppText
                accessibilityLiveRegion="polite"
                variant="caption"
                color={isAtMinimum ? 'text' : 'textMuted'}
                style={tw`flex-1 px-1 text-center`}>
                {isAtMinimum ? `${formatDuration(MIN_TRIM_MS)} minimum` : 'Step one frame'}
            </AppText>
            <Stepper
                name="Out"
                canStepBack={!isAtMinimum}
                canStepForward={trim.trimOutMs < durationMs}
                onStep={(direction) => stepEdge('out', direction)}
            />
        </View>
    );
}
