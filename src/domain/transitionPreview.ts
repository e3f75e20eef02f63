import { type ClipPlan, FPS, type FrameRange, toMilliseconds } from '@mosh-engine';

import { formatDuration } from './format';
import type { Clip } from './project';
import type { Sequence } from './sequence';

const CONTEXT_FRAME_COUNT = 2 * FPS;
const TAIL_FRAME_COUNT = FPS;

export interface TransitionRanges {
    /** 2 s on either side of the join. */
    join: FrameRange;
    /** `join`, extended to 1 s past the return or, without one, past the repeats. */
    effect: FrameRange;
}

export interface Join {
    fromClip: Clip;
    toClip: Clip;
    /** The plan of `toClip`. */
    clipPlan: ClipPlan;
}

/** Returns null if the clip is not rendered, or if no rendered clip precedes it. */
export function findJoin(sequence: Sequence, toClipId: string): Join | null {
    const index = sequence.clips.findIndex((clip) => clip.id === toClipId);
    const fromClip = sequence.clips[index - 1];
    const toClip = sequence.clips[index];
    const clipPlan = sequence.plan.clips[index];
    return fromClip && toClip && clipPlan ? { fromClip, toClip, clipPlan } : null;
}

function hasPictureReturn(clip: ClipPlan): boolean {
    return clip.returnIndex < clip.frameCount;
}

export function getTransitionRanges(clip: ClipPlan, sequenceFrameCount: number): TransitionRanges {
    const start = Math.max(0, clip.startFrame - CONTEXT_FRAME_COUNT);
    const effectFrameCount = hasPictureReturn(clip)
        ? clip.moshedFrameCount
        : clip.loopFrameCount + clip.addedFrameCount;
    const joinEnd = clip.startFrame + CONTEXT_FRAME_COUNT;
    const effectEnd = Math.max(joinEnd, clip.startFrame + effectFrameCount + TAIL_FRAME_COUNT);
    return {
        join: { start, end: Math.min(joinEnd, sequenceFrameCount) },
        effect: { start, end: Math.min(effectEnd, sequenceFrameCount) },
    };
}

function formatFrames(frameCount: number): string {
    return formatDuration(toMilliseconds(frameCount));
}

function describeFlow(clip: ClipPlan): string {
    const duration = formatFrames(clip.moshedFrameCount);
    if (clip.moshedFrameCount === 0) return 'Too brief to melt, so it plays as a cut';
    if (hasPictureReturn(clip)) return `Melts for ${duration}, then the picture returns`;
    return `Melts for ${duration}, to the end of the clip`;
}

function describeLoop(clip: ClipPlan, loopDescription: string): string {
    return hasPictureReturn(clip)
        ? `${loopDescription}; the picture returns after ${formatFrames(clip.moshedFrameCount)}`
        : `${loopDescription}, then melts to the end of the clip`;
}

/** Says what the frame plan does at the join into `clip`. */
export function describeTransition(clip: ClipPlan): string {
    const { mode, repeatCount } = clip.transition;
    switch (mode) {
        case 'cut':
            return 'Cuts straight to the clean picture';
        case 'flow':
            return describeFlow(clip);
        case 'stutter':
            return describeLoop(clip, `Doubles ${clip.loopFrameCount} frames`);
        case 'repeat':
            return describeLoop(
                clip,
                `Repeats ${formatFrames(clip.loopFrameCount)} × ${repeatCount}`,
            );
    }
}
