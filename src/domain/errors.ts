import { MIN_TRIM_MS, type MoshErrorCode, toMoshError } from '@mosh-engine';

import { MIN_SOURCE_SHORT_EDGE } from '@/constants/limits';

import { CLIP_LIMIT_MESSAGE, formatDuration } from './format';
import type { Clip } from './project';

type LimitErrorCode = 'SOURCE_TOO_SHORT' | 'SOURCE_TOO_SMALL' | 'TOO_MANY_CLIPS';

type ErrorCode = MoshErrorCode | LimitErrorCode;

export class LimitError extends Error {
    readonly code: LimitErrorCode;

    constructor(code: LimitErrorCode, message: string) {
        super(message);
        this.name = 'LimitError';
        this.code = code;
    }
}

/** The cause of each error in the user's words. */
export const ERROR_DESCRIPTIONS: Record<ErrorCode, string> = {
    INVALID_REQUEST: 'These clips and settings can’t be rendered together.',
    SOURCE_MISSING: 'The video file is no longer on this phone.',
    SOURCE_UNREADABLE: 'The file is damaged or isn’t a video.',
    NO_VIDEO_TRACK: 'The file has no picture, only sound.',
    UNSUPPORTED_CODEC: 'This phone can’t play the video’s format.',
    UNSUPPORTED_SIZE: 'This phone can’t make a video of this size. Try another aspect.',
    UNSUPPORTED_ENCODER: 'This phone’s video encoder makes frames that can’t be melted.',
    ENCODE_FAILED: 'The phone’s video encoder stopped. Close other video apps and try again.',
    CORRUPT_SEGMENT: 'A working file was damaged.',
    WRITE_FAILED: 'The phone’s storage couldn’t be read or written.',
    NO_SPACE: 'Not enough storage. Free up some space and try again.',
    INTERRUPTED: 'Another app took over the phone’s video encoder.',
    CANCELLED: 'It was cancelled.',
    SOURCE_TOO_SHORT: `The video is shorter than ${formatDuration(MIN_TRIM_MS)}.`,
    SOURCE_TOO_SMALL: `The picture is too small. Its short side needs ${MIN_SOURCE_SHORT_EDGE} pixels or more.`,
    TOO_MANY_CLIPS: CLIP_LIMIT_MESSAGE,
};

/** Errors without a code come from the file system or the record store. */
export function getErrorCode(error: unknown): ErrorCode {
    return error instanceof LimitError ? error.code : toMoshError(error, 'WRITE_FAILED').code;
}

export function describeError(error: unknown): string {
    return ERROR_DESCRIPTIONS[getErrorCode(error)];
}

const DECODE_ERROR_CODES: ErrorCode[] = [
    'SOURCE_UNREADABLE',
    'NO_VIDEO_TRACK',
    'UNSUPPORTED_CODEC',
];

/** Names `clip`, the one that the render had reached, if its source is the cause. */
export function describeRenderError(code: MoshErrorCode, clip: Clip | undefined): string {
    const prefix = clip && DECODE_ERROR_CODES.includes(code) ? `Clip ${clip.order + 1}: ` : '';
    return prefix + ERROR_DESCRIPTIONS[code];
}

const UNUSABLE_SOURCE_CODES: ErrorCode[] = [
    'SOURCE_MISSING',
    'SOURCE_TOO_SHORT',
    'SOURCE_TOO_SMALL',
    'NO_VIDEO_TRACK',
];

/** Returns true if no further attempt can make a clip from the source. */
export function isUnusableSourceError(error: unknown): boolean {
    return UNUSABLE_SOURCE_CODES.includes(getErrorCode(error));
}
