import type { CameraView } from 'expo-camera';

import type { RecordingLimits } from '@/domain/recordingLimits';

import { toFilePath } from './fileUri';

const MAX_INT32 = 2 ** 31 - 1;
const STOP_RETRY_INTERVAL_MS = 250;

/** Records until `signal` aborts or a limit is reached, and returns the path of the take. */
export async function recordUntilAborted(
    camera: CameraView,
    { maxDurationMs, maxBytes }: RecordingLimits,
    signal: AbortSignal,
): Promise<string> {
    signal.addEventListener('abort', () => camera.stopRecording());
    // iOS starts a recording asynchronously, and ignores a stop that arrives before the start.
    const stopInterval = setInterval(() => {
        if (signal.aborted) camera.stopRecording();
    }, STOP_RETRY_INTERVAL_MS);
    try {
        // Android declares both options as 32-bit integers.
        const video = await camera.recordAsync({
            maxDuration: Math.floor(maxDurationMs / 1000),
            maxFileSize: Math.min(maxBytes, MAX_INT32),
        });
        if (!video) throw new Error('recordAsync resolved without a file');
        return toFilePath(video.uri);
    } finally {
        clearInterval(stopInterval);
    }
}
