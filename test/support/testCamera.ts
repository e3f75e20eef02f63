import { createElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';

export const CAMERA_START_MS = 100;

/**
 * A take lasts as long as the fake timers ran. `writeVideo` stores a test video and returns its
 * path. A test fires "error" and "rotationChange" on the view with the test id "viewfinder".
 */
export function createTestCamera(writeVideo) {
    const camera = {
        Viewfinder,
        recordVideo: jest.fn(async ({ maxDurationMs }) => {
            const startedAtMs = Date.now();
            await new Promise((resolve, reject) => {
                camera.stopRecording.mockImplementation(resolve);
                camera.failRecording = reject;
                setTimeout(resolve, maxDurationMs);
            });
            return writeVideo({ durationMs: Date.now() - startedAtMs });
        }),
        stopRecording: jest.fn(),
    };

    function Viewfinder({ ref, onReady, ...props }) {
        const reportReady = useEffectEvent(onReady);
        useImperativeHandle(ref, () => camera);
        useEffect(() => {
            const timeout = setTimeout(() => reportReady(), CAMERA_START_MS);
            return () => clearTimeout(timeout);
        }, [props.lens]);
        // A host element by name: unit tests load this file too, and cannot import react-native.
        return createElement('View', { testID: 'viewfinder', ...props });
    }

    return camera;
}
