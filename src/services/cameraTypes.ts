import type { ComponentType, Ref } from 'react';

export type CameraLens = 'back' | 'front';

export interface CameraRecorder {
    /** Resolves, once the recording has stopped, with the path of a file in the cache directory. */
    recordVideo(limits: { maxDurationMs: number; maxBytes: number }): Promise<string>;
    stopRecording(): void;
}

export interface ViewfinderProps {
    ref: Ref<CameraRecorder>;
    lens: CameraLens;
    onReady: () => void;
    onError: (error: Error) => void;
}

export interface CameraService {
    /** Fills its parent with the live camera picture. */
    Viewfinder: ComponentType<ViewfinderProps>;
}
