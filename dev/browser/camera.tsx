import { noop } from 'es-toolkit';
import { Asset } from 'expo-asset';
import {
    type CSSProperties,
    type ReactElement,
    useEffect,
    useImperativeHandle,
    useRef,
} from 'react';

import type { CameraService, ViewfinderProps } from '@/services/cameraTypes';

import type { MemoryFileSystem } from '../memoryFileSystem';
import { LENS_CLIPS, RECORDING_SETTINGS, writeRecording } from './cameraRecording';
import { MISSING_FILE_URI } from './files';
import type { Scenarios } from './scenarios';

const VIDEO_STYLE: CSSProperties = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
};

/** A camera that needs no webcam: each lens shows a demo clip in a loop. */
export function createDemoCamera(files: MemoryFileSystem, scenarios: Scenarios): CameraService {
    const isAvailable = !scenarios.has('camera-unavailable');
    const isSideways = scenarios.has('sideways');

    function Viewfinder({
        ref,
        lens,
        onReady,
        onError,
        onRotationChange,
    }: ViewfinderProps): ReactElement {
        const videoRef = useRef<HTMLVideoElement>(null);
        const stopRef = useRef<() => void>(noop);

        useEffect(() => onRotationChange(isSideways ? 90 : 0), [onRotationChange]);

        useImperativeHandle(ref, () => ({
            async recordVideo({ maxDurationMs, maxBytes }): Promise<string> {
                const maxBytesMs = ((maxBytes * 8) / RECORDING_SETTINGS.bitrateBps) * 1000;
                const limitMs = Math.min(maxDurationMs, maxBytesMs);
                const startMs = (videoRef.current?.currentTime ?? 0) * 1000;
                const startedAtMs = performance.now();
                await new Promise<void>((resolve) => {
                    stopRef.current = resolve;
                    setTimeout(resolve, limitMs);
                });
                if (scenarios.has('recording-fails'))
                    throw new Error('scenario is recording-fails');
                const durationMs = Math.min(limitMs, performance.now() - startedAtMs);
                return writeRecording(files, { lens, startMs, durationMs, isSideways });
            },
            stopRecording: (): void => stopRef.current(),
        }));

        return (
            <video
                ref={videoRef}
                src={isAvailable ? Asset.fromModule(LENS_CLIPS[lens]).uri : MISSING_FILE_URI}
                style={{ ...VIDEO_STYLE, transform: lens === 'front' ? 'scaleX(-1)' : 'none' }}
                autoPlay
                loop
                muted
                onLoadedData={() => onReady()}
                onError={() => onError(new Error(`the clip of the ${lens} lens did not load`))}
            />
        );
    }

    return { Viewfinder };
}
