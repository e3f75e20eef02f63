import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { StageMessage } from '@/components/player/StageMessage';
import { CropMask } from '@/components/ui/CropMask';
import { tw } from '@/constants/theme';
import { type DeviceRotationDeg, getScreenCropRatio } from '@/domain/cameraGeometry';
import { describeError } from '@/domain/errors';
import { ASPECTS } from '@/domain/exportSettings';
import type { Project } from '@/domain/project';
import { useServices } from '@/hooks/useApp';
import { useGuideClip } from '@/hooks/useGuideClip';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useSettings } from '@/hooks/useSettings';
import { useTakeInterruptions } from '@/hooks/useTakeInterruptions';
import { isTakeInProgress, useTakeRecorder } from '@/hooks/useTakeRecorder';
import type { CameraLens, CameraRecorder } from '@/services/cameraTypes';

import { CameraFooter } from './CameraFooter';
import { CameraHeader } from './CameraHeader';
import { CameraLayout } from './CameraLayout';
import { GuideOverlay } from './GuideOverlay';
import { OpacitySlider } from './OpacitySlider';
import { RecordButton } from './RecordButton';
import { RetakeButton } from './RetakeButton';

interface LiveCameraProps {
    project: Project;
    onUnavailable: () => void;
}

export function LiveCamera({ project, onUnavailable }: LiveCameraProps): ReactElement {
    const { Viewfinder } = useServices().camera;
    const cameraRef = useRef<CameraRecorder>(null);
    const recorder = useTakeRecorder(project.id, cameraRef);
    const guideClip = useGuideClip(project);
    const [settings, updateSettings] = useSettings();
    const [ghostOpacity, setGhostOpacity] = useState(settings.ghostOpacity);
    const [lens, setLens] = useState<CameraLens>('back');
    const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
    const [deviceRotationDeg, setDeviceRotationDeg] = useState<DeviceRotationDeg>(0);
    const [takeRotationDeg, setTakeRotationDeg] = useState<DeviceRotationDeg>(0);

    const isBusy = isTakeInProgress(recorder.state.status);
    // A take keeps the rotation at which it started.
    const rotationDeg = isBusy ? takeRotationDeg : deviceRotationDeg;
    const exportRatio = ASPECTS[project.exportAspect].ratio;
    const cropRatio = getScreenCropRatio(exportRatio, rotationDeg);
    const guideMode = guideClip ? settings.guideMode : 'off';

    useScreenAwake();
    useTakeInterruptions(recorder);

    // The viewfinder stays mounted until its take is saved.
    useEffect(() => {
        if (cameraStatus === 'failed' && recorder.state.status === 'idle') onUnavailable();
    }, [cameraStatus, onUnavailable, recorder.state.status]);

    function toggleRecording(): void {
        setTakeRotationDeg(rotationDeg);
        recorder.toggleRecording();
    }

    function handleCameraError(): void {
        setCameraStatus('failed');
        recorder.stopRecording();
    }

    function flipLens(): void {
        setCameraStatus('starting');
        setLens(lens === 'back' ? 'front' : 'back');
    }

    return (
        <CameraLayout
            header={
                <CameraHeader
                    recorderStatus={recorder.state.status}
                    guideMode={guideMode}
                    hasGuide={guideClip !== undefined}
                    suggestsRotation={cropRatio > 1}
                    onGuideModeChange={(mode) => updateSettings({ guideMode: mode })}
                />
            }
            controls={
                <>
                    {guideMode === 'ghost' && !isBusy && (
                        <OpacitySlider
                            opacity={ghostOpacity}
                            onChange={setGhostOpacity}
                            onCommit={(opacity) => updateSettings({ ghostOpacity: opacity })}
                        />
                    )}
                    <View style={tw`w-full flex-row items-center`}>
                        <View style={tw`flex-1 items-center`}>
                            <RetakeButton
                                project={project}
                                isHidden={recorder.state.status !== 'idle'}
                            />
                        </View>
                        <RecordButton
                            status={recorder.state.status}
                            isCameraReady={cameraStatus === 'ready'}
                            onPress={toggleRecording}
                        />
                        <View style={tw`flex-1`} />
                    </View>
                </>
            }
            footer={
                <CameraFooter
                    project={project}
                    guideClip={guideClip}
                    lens={lens}
                    disabled={isBusy}
                    onFlipLens={flipLens}
                />
            }>
            <Viewfinder
                ref={cameraRef}
                lens={lens}
                onReady={() => setCameraStatus('ready')}
                onError={handleCameraError}
                onRotationChange={setDeviceRotationDeg}
            />
            {guideClip && guideMode !== 'off' && (
                <GuideOverlay
                    key={guideClip.lastFramePath}
                    clip={guideClip}
                    mode={guideMode}
                    ghostOpacity={ghostOpacity}
                    exportRatio={exportRatio}
                    rotationDeg={rotationDeg}
                />
            )}
            <CropMask aspectRatio={cropRatio} />
            {recorder.state.status === 'saveFailed' && (
                <StageMessage
                    icon="alert-circle"
                    title="Your take isn’t saved yet"
                    message={describeError(recorder.state.error)}
                    action={{ label: 'Try again', onPress: recorder.retrySave }}
                />
            )}
        </CameraLayout>
    );
}
