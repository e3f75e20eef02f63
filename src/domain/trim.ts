import {
    getTrimmedDurationMs,
    MIN_TRIM_MS,
    toFrames,
    toMilliseconds,
    type Trim,
} from '@mosh-engine';

/** The frame strip never zooms in further than this. */
export const MIN_TRIM_WINDOW_MS = 10_000;
const WINDOW_TO_SELECTION_RATIO = 3;

export interface TimeRange {
    startMs: number;
    endMs: number;
}

export type TrimEdge = 'in' | 'out';
export type TrimTarget = TrimEdge | 'selection';

// es-toolkit's clamp cannot run on the UI thread.
function clampTime(timeMs: number, minMs: number, maxMs: number): number {
    'worklet';
    return Math.round(Math.min(Math.max(timeMs, minMs), maxMs));
}

export function getTrimRange(trim: Trim): TimeRange {
    return { startMs: trim.trimInMs, endMs: trim.trimOutMs };
}

/** Moves `target` by `deltaMs`, inside [0, durationMs] and keeping at least MIN_TRIM_MS. */
export function shiftTrim(
    trim: Trim,
    target: TrimTarget,
    deltaMs: number,
    durationMs: number,
): Trim {
    'worklet';
    const { trimInMs, trimOutMs } = trim;
    switch (target) {
        case 'in':
            return {
                trimInMs: clampTime(trimInMs + deltaMs, 0, trimOutMs - MIN_TRIM_MS),
                trimOutMs,
            };
        case 'out':
            return {
                trimInMs,
                trimOutMs: clampTime(trimOutMs + deltaMs, trimInMs + MIN_TRIM_MS, durationMs),
            };
        case 'selection': {
            const shiftMs = clampTime(deltaMs, -trimInMs, durationMs - trimOutMs);
            return { trimInMs: trimInMs + shiftMs, trimOutMs: trimOutMs + shiftMs };
        }
    }
}

/** Moves `edge` so that the clip gains or loses exactly one output frame. */
export function stepTrim(trim: Trim, edge: TrimEdge, direction: -1 | 1, durationMs: number): Trim {
    const trimmedMs = getTrimmedDurationMs(trim);
    const frameCount = toFrames(trimmedMs) + (edge === 'out' ? direction : -direction);
    const distanceMs = Math.abs(toMilliseconds(frameCount) - trimmedMs);
    return shiftTrim(trim, edge, direction * distanceMs, durationMs);
}

/** Returns the part of the source that the frame strip shows, centred on the selection. */
export function getTrimWindow(trim: Trim, durationMs: number): TimeRange {
    const zoomedMs = getTrimmedDurationMs(trim) * WINDOW_TO_SELECTION_RATIO;
    const lengthMs = clampTime(zoomedMs, MIN_TRIM_WINDOW_MS, durationMs);
    const centerMs = (trim.trimInMs + trim.trimOutMs) / 2;
    const startMs = clampTime(centerMs - lengthMs / 2, 0, durationMs - lengthMs);
    return { startMs, endMs: startMs + lengthMs };
}

/** Returns the source time of the last frame that a render takes from the clip. */
export function getLastFrameTimeMs(trim: Trim): number {
    return trim.trimInMs + toMilliseconds(toFrames(getTrimmedDurationMs(trim)) - 1);
}
