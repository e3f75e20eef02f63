import { attempt } from 'es-toolkit';
import { type CameraOrientation, CameraView } from 'expo-camera';
import { Accelerometer } from 'expo-sensors';
import {
    type ReactElement,
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useRef,
    useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';

import { type DeviceRotationDeg, getDeviceRotation } from '@/domain/cameraGeometry';

import type { ViewfinderProps } from '../cameraTypes';
import { recordUntilAborted } from './cameraRecording';
import { rotateVideoTrack } from './cameraTrackRotation';

/** iOS reconfigures its session after a change of mode or lens, and sends no event when done. */
const RECONFIGURATION_DELAY_MS = 600;
const ACCELEROMETER_INTERVAL_MS = 200;

const ROTATIONS_DEG: Record<CameraOrientation, DeviceRotationDeg> = {
    portrait: 0,
    landscapeLeft: 90,
    portraitUpsideDown: 180,
    landscapeRight: 270,
};

/**
 * On iOS, expo-camera reports the phone's orientation and records in it. On Android it reports none
 * and records in the display's, which is always portrait, so the take is rotated afterwards.
 */
export function Viewfinder({
    ref,
    lens,
    onReady,
    onError,
    onRotationChange,
}: ViewfinderProps): ReactElement {
    const cameraRef = useRef<CameraView>(null);
    const stopControllerRef = useRef<AbortController>(null);
    const androidRotationRef = useRef<DeviceRotationDeg>(0);
    const [hasStarted, setHasStarted] = useState(false);
    const reportReady = useEffectEvent(onReady);
    const reportRotation = useEffectEvent(onRotationChange);

    useEffect(() => {
        if (!hasStarted) return;
        const timeout = setTimeout(() => reportReady(), RECONFIGURATION_DELAY_MS);
        return () => clearTimeout(timeout);
    }, [hasStarted, lens]);

    useEffect(() => {
        if (Platform.OS !== 'android') return;
        Accelerometer.setUpdateInterval(ACCELEROMETER_INTERVAL_MS);
        const subscription = Accelerometer.addListener((up) => {
            androidRotationRef.current = getDeviceRotation(up) ?? androidRotationRef.current;
            reportRotation(androidRotationRef.current);
        });
        return () => subscription.remove();
    }, []);

    useImperativeHandle(ref, () => ({
        async recordVideo(limits): Promise<string> {
            if (!cameraRef.current) throw new Error('recordVideo was called after unmounting');
            const rotationDeg = androidRotationRef.current;
            stopControllerRef.current = new AbortController();
            const { signal } = stopControllerRef.current;
            const path = await recordUntilAborted(cameraRef.current, limits, signal);
            // A take that cannot be rotated is still kept.
            if (rotationDeg !== 0) attempt(() => rotateVideoTrack(path, rotationDeg));
            return path;
        },
        stopRecording: (): void => stopControllerRef.current?.abort(),
    }));

    return (
        <CameraView
            ref={cameraRef}
            mute
            // iOS applies props in no fixed order, and video mode before `mute` opens the microphone.
            mode={Platform.OS === 'ios' && !hasStarted ? 'picture' : 'video'}
            facing={lens}
            mirror={lens === 'front'}
            ratio="16:9"
            pictureSize="1920x1080"
            videoQuality="1080p"
            // Stabilisation crops the recording, which then differs from the preview.
            videoStabilizationMode="off"
            responsiveOrientationWhenOrientationLocked
            onResponsiveOrientationChanged={({ orientation }) =>
                onRotationChange(ROTATIONS_DEG[orientation])
            }
            onCameraReady={() => setHasStarted(true)}
            onMountError={({ message }) => onError(new Error(message))}
            style={StyleSheet.absoluteFill}
        />
    );
}
