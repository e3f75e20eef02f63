import type { ComponentType, Ref } from 'react';

import type { DeviceRotationDeg } from '@/domain/cameraGeometry';
import type { RecordingLimits } from '@/domain/recordingLimits';

export type CameraLens = 'back' | 'front';

export interface CameraRecorder {
    /**
     * Records the viewfinder's picture, upright for the rotation last reported. Resolves, once the
     * recording has stopped, with the path of a file in the cache directory.
     */
    recordVideo(limits: RecordingLimits): Promise<string>;
    stopRecording(): void;
}

export interface ViewfinderProps {
    ref: Ref<CameraRecorder>;
    lens: CameraLens;
    /** Runs when a recording can start: after mounting, and after each change of `lens`. */
    onReady: () => void;
    onError: (error: Error) => void;
    onRotationChange: (rotationDeg: DeviceRotationDeg) => void;
}

export interface CameraService {
    /** Fills a 9:16 parent with the live camera picture. Unmounting it loses a running recording. */
    Viewfinder: ComponentType<ViewfinderProps>;
}
