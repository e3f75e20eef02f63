import { findPrecedingKeyframe, FPS, type FramePlan } from '@mosh-engine';

const MAX_FRAMES_AFTER_JOIN = 3 * FPS;
/** Extracting a frame decodes everything since the preceding keyframe. */
const MAX_DECODED_FRAME_COUNT = 45 * FPS;

/** Returns a frame well into the first moshed range that is quick to decode, or else frame 0. */
export function getCoverFrame(plan: FramePlan): number {
    const moshedFrames = plan.clips
        .filter((clip) => clip.moshedFrameCount > 0)
        .map(
            ({ startFrame, moshedFrameCount }) =>
                startFrame + Math.min(Math.floor(moshedFrameCount * 0.6), MAX_FRAMES_AFTER_JOIN),
        );
    const coverFrame = moshedFrames.find(
        (frame) => frame - findPrecedingKeyframe(plan, frame) <= MAX_DECODED_FRAME_COUNT,
    );
    return coverFrame ?? 0;
}
