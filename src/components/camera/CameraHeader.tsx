import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { tw } from '@/constants/theme';
import type { Settings } from '@/domain/settings';
import type { RecorderStatus } from '@/hooks/useTakeRecorder';
import { goBack } from '@/utils/navigation';

import { RecordingTimer } from './RecordingTimer';

type GuideMode = Settings['guideMode'];

const GUIDE_OPTIONS: { value: GuideMode; label: string }[] = [
    { value: 'off', label: 'Off' },
    { value: 'outline', label: 'Outline' },
    { value: 'ghost', label: 'Ghost' },
];

function StatusPill({ text }: { text: string }): ReactElement {
    return (
        <View
            style={tw`mx-3 mt-4 min-h-9 justify-center self-center rounded-full bg-background/80 px-3.5 py-1`}>
            <AppText accessibilityLiveRegion="polite" variant="smallStrong" style={tw`text-center`}>
                {text}
            </AppText>
        </View>
    );
}

interface CameraHeaderProps {
    recorderStatus: RecorderStatus;
    guideMode: GuideMode;
    hasGuide: boolean;
    /** True if the export would keep more of the picture after a quarter turn of the phone. */
    suggestsRotation: boolean;
    onGuideModeChange: (mode: GuideMode) => void;
}

export function CameraHeader({
    recorderStatus,
    guideMode,
    hasGuide,
    suggestsRotation,
    onGuideModeChange,
}: CameraHeaderProps): ReactElement {
    if (recorderStatus === 'recording') return <RecordingTimer />;
    if (recorderStatus === 'saving') return <StatusPill text="Saving your take…" />;
    return (
        <View>
            <View style={tw`mt-3 flex-row items-center px-3`}>
                <SegmentedControl
                    label="Guide"
                    options={GUIDE_OPTIONS}
                    value={guideMode}
                    disabled={!hasGuide}
                    onChange={onGuideModeChange}
                    style={tw`mr-auto bg-background/90`}
                />
                <Button isSmall label="Done" variant="inverse" onPress={goBack} />
            </View>
            {suggestsRotation && <StatusPill text="Turn your phone to fill the frame" />}
        </View>
    );
}
