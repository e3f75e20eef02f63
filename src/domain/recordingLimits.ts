import { MAX_CLIP_COUNT } from '@mosh-engine';

import { ERROR_DESCRIPTIONS } from './errors';
import { CLIP_LIMIT_MESSAGE, DURATION_LIMIT_MESSAGE } from './format';
import type { Clip } from './project';
import { getRemainingDurationMs } from './sequence';

/** Stays free for the take's images and the project record. */
const RESERVED_BYTES = 100e6;
/** A few seconds of 1080p. */
const MIN_RECORDING_BYTES = 10e6;
const MIN_RECORDING_MS = 1000;

/** A recording stops at either limit, and is kept. */
export interface RecordingLimits {
    maxDurationMs: number;
    maxBytes: number;
}

export function getRecordingLimits(clips: Clip[], freeBytes: number): RecordingLimits {
    return { maxDurationMs: getRemainingDurationMs(clips), maxBytes: freeBytes - RESERVED_BYTES };
}

/** Returns the limit that prevents another take, in the user's words, or undefined if none does. */
export function describeReachedLimit(clips: Clip[], freeBytes: number): string | undefined {
    const { maxDurationMs, maxBytes } = getRecordingLimits(clips, freeBytes);
    if (clips.length >= MAX_CLIP_COUNT) return CLIP_LIMIT_MESSAGE;
    if (maxDurationMs < MIN_RECORDING_MS) return DURATION_LIMIT_MESSAGE;
    if (maxBytes < MIN_RECORDING_BYTES) return ERROR_DESCRIPTIONS.NO_SPACE;
    return undefined;
}
