import { MIN_TRIM_MS } from '@mosh-engine';
import { attemptAsync } from 'es-toolkit';
import { type RefObject, useRef, useState } from 'react';
import { toast } from 'sonner-native';

import { getErrorCode, isUnusableSourceError } from '@/domain/errors';
import { formatDuration } from '@/domain/format';
import { describeReachedLimit, getRecordingLimits } from '@/domain/recordingLimits';
import type { CameraRecorder } from '@/services/cameraTypes';
import { playHaptic } from '@/services/haptics';
import { reportErrors, showErrorToast } from '@/utils/reportErrors';

import { useServices, useStores } from './useApp';

const DOUBLE_TAP_INTERVAL_MS = 300;

type RecorderState =
    | { status: 'idle' | 'recording' | 'saving' }
    | { status: 'saveFailed'; recordedPath: string; error: unknown };

export type RecorderStatus = RecorderState['status'];

export interface TakeRecorder {
    state: RecorderState;
    /** Starts or stops a recording. The second tap of a double tap does neither. */
    toggleRecording: () => void;
    /** Does nothing unless a recording is running. */
    stopRecording: () => void;
    /** Does nothing unless the last save failed. */
    retrySave: () => void;
}

interface Recording {
    startedAtMs: number;
    /** Stays undefined if the camera stops by itself. */
    requestedDurationMs?: number;
}

function reportShortTake(): void {
    toast('That take was too short', {
        description: `Record for ${formatDuration(MIN_TRIM_MS)} or more.`,
    });
}

/** Records takes with `cameraRef` and appends each to the project. */
export function useTakeRecorder(
    projectId: string,
    cameraRef: RefObject<CameraRecorder | null>,
): TakeRecorder {
    const { files } = useServices();
    const { projects, takes } = useStores();
    const [state, setState] = useState<RecorderState>({ status: 'idle' });
    const recordingRef = useRef<Recording>(null);

    function describeCurrentLimit(): string | undefined {
        return describeReachedLimit(projects.getProject(projectId).clips, files.getFreeBytes());
    }

    async function saveTake(recordedPath: string): Promise<void> {
        setState({ status: 'saving' });
        const [error] = await attemptAsync(() => takes.saveTake(projectId, recordedPath));
        if (error && !isUnusableSourceError(error)) {
            setState({ status: 'saveFailed', recordedPath, error });
            return;
        }
        setState({ status: 'idle' });
        if (!error) playHaptic('success');
        else if (getErrorCode(error) === 'SOURCE_TOO_SHORT') reportShortTake();
        else showErrorToast('Recording failed', error);
    }

    function reportCameraFailure({ requestedDurationMs = Infinity }: Recording): void {
        // Both platforms reject a recording that is stopped before its first frame.
        if (requestedDurationMs < MIN_TRIM_MS) return reportShortTake();
        toast.error('Recording failed', {
            description: describeCurrentLimit() ?? 'The camera stopped unexpectedly. Try again.',
        });
    }

    async function recordTake(camera: CameraRecorder): Promise<void> {
        const { clips } = projects.getProject(projectId);
        const limits = getRecordingLimits(clips, files.getFreeBytes());
        const recording: Recording = { startedAtMs: performance.now() };
        recordingRef.current = recording;
        setState({ status: 'recording' });
        // A toast would cover the picture, and its Undo would change the guide during the take.
        toast.dismiss();
        const [, recordedPath] = await attemptAsync(() => camera.recordVideo(limits));
        recordingRef.current = null;
        if (recordedPath === null) {
            setState({ status: 'idle' });
            reportCameraFailure(recording);
            return;
        }
        await saveTake(recordedPath);
        if (recording.requestedDurationMs === undefined) {
            toast('Recording stopped', { description: describeCurrentLimit() });
        }
    }

    function startRecording(): void {
        const reachedLimit = describeCurrentLimit();
        if (reachedLimit) {
            toast.error('Can’t record', { description: reachedLimit });
            return;
        }
        const hasBegun = reportErrors('Can’t record', () => takes.beginTake(projectId));
        if (hasBegun && cameraRef.current) void recordTake(cameraRef.current);
    }

    function stopRecording(): void {
        const recording = recordingRef.current;
        if (!recording) return;
        recording.requestedDurationMs = performance.now() - recording.startedAtMs;
        setState({ status: 'saving' });
        cameraRef.current?.stopRecording();
    }

    function toggleRecording(): void {
        if (!recordingRef.current) return startRecording();
        const elapsedMs = performance.now() - recordingRef.current.startedAtMs;
        if (elapsedMs >= DOUBLE_TAP_INTERVAL_MS) stopRecording();
    }

    function retrySave(): void {
        if (state.status === 'saveFailed') void saveTake(state.recordedPath);
    }

    return { state, toggleRecording, stopRecording, retrySave };
}

export function isTakeInProgress(status: RecorderStatus): boolean {
    return status === 'recording' || status === 'saving';
}
