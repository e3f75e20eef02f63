import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { VideoStage } from '@/components/player/VideoStage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { MediaImage } from '@/components/ui/MediaImage';
import { tw } from '@/constants/theme';
import type { ExportJob } from '@/domain/exportJob';
import { getCoverPath, type Project } from '@/domain/project';
import type { Sequence } from '@/domain/sequence';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useScreenAwake } from '@/hooks/useScreenAwake';

import { ProgressMask } from './ProgressMask';

function describeStep(job: ExportJob, clipCount: number): string {
    switch (job.state) {
        case 'preparing':
            return 'Getting ready';
        case 'encoding':
            return `Melting clip ${job.clipIndex + 1} of ${clipCount}`;
        case 'moshing':
            return 'Joining the clips';
        default:
            return 'Finishing your video';
    }
}

interface ExportProgressProps {
    project: Project;
    sequence: Sequence;
    job: ExportJob;
    onCancel: () => void;
}

export function ExportProgress({
    project,
    sequence,
    job,
    onCancel,
}: ExportProgressProps): ReactElement {
    const navigation = useNavigation();
    const isPaused = !useIsInForeground();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
    const coverPath = getCoverPath(project);
    const percent = Math.floor(job.progress * 100);
    const step = isPaused ? 'Paused' : describeStep(job, sequence.clips.length);

    useScreenAwake();
    usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

    function leaveScreen(): void {
        if (blockedAction) navigation.dispatch(blockedAction);
    }

    return (
        <>
            <View style={tw`flex-1 justify-center gap-7 py-6`}>
                <VideoStage
                    aspectRatio={job.width / job.height}
                    style={tw`mx-14 flex-1`}
                    hasPictureHeight>
                    {coverPath !== null && <MediaImage path={coverPath} style={tw`flex-1`} />}
                    <ProgressMask progress={job.progress} />
                </VideoStage>
                <View
                    accessible
                    role="progressbar"
                    aria-label={step}
                    aria-valuetext={`${percent}%`}
                    style={tw`items-center gap-1 px-4`}>
                    <AppText variant="display">{percent}%</AppText>
                    <AppText variant="bodyStrong">{step}</AppText>
                    <AppText variant="small" color="textMuted" style={tw`text-center`}>
                        {isPaused
                            ? 'Rendering carries on when you come back.'
                            : 'Rendering pauses if you leave the app.'}
                    </AppText>
                </View>
            </View>
            <Button label="Cancel" variant="secondary" onPress={onCancel} style={tw`mx-4`} />
            <Dialog
                isVisible={blockedAction !== null}
                title="Stop rendering?"
                message="Your video isn’t finished. Your project stays as it is."
                closeLabel="Keep going"
                confirm={{ label: 'Stop', isDestructive: true, onPress: leaveScreen }}
                onClose={() => setBlockedAction(null)}
            />
        </>
    );
}
