import {
    FPS,
    type FramePlan,
    getTrimmedDurationMs,
    MAX_TRIMMED_DURATION_MS,
    planFrames,
    type RenderRequest,
    toMilliseconds,
    type TransitionSettings,
} from '@mosh-engine';
import { keyBy, sumBy } from 'es-toolkit';

import { toTransitionSettings } from './edits';
import { getOutputSize } from './exportSettings';
import { DURATION_LIMIT_MESSAGE, formatTimecode } from './format';
import type { Size } from './geometry';
import type { Clip, Project } from './project';
import type { TimeRange } from './trim';

const LONG_CLIP_MS = 20_000;

/** What a render of the project contains. */
export interface Sequence {
    projectId: string;
    /** The clips whose source exists; clips[i] is planned by plan.clips[i]. */
    clips: Clip[];
    transitions: TransitionSettings[];
    plan: FramePlan;
    durationMs: number;
    size: Size;
    bitrateBps: number;
}

export function getSequence(project: Project, missingClipIds: readonly string[] = []): Sequence {
    const clips = project.clips.filter((clip) => !missingClipIds.includes(clip.id));
    const transitionsByClipId = keyBy(project.transitions, ({ toClipId }) => toClipId);
    const transitions = clips
        .slice(1)
        .map((clip) => toTransitionSettings(transitionsByClipId[clip.id]));
    const plan = planFrames({ clips, transitions });
    return {
        projectId: project.id,
        clips,
        transitions,
        plan,
        durationMs: toMilliseconds(plan.frameCount),
        size: getOutputSize(clips, project.exportAspect),
        bitrateBps: project.exportBitrateMbps * 1e6,
    };
}

/** Returns the trimmed footage that still fits the project; negative above the limit. */
export function getRemainingDurationMs(clips: Clip[]): number {
    return MAX_TRIMMED_DURATION_MS - sumBy(clips, getTrimmedDurationMs);
}

export function isRenderable(sequence: Sequence): boolean {
    return sequence.clips.length > 0 && getRemainingDurationMs(sequence.clips) >= 0;
}

export function describeExcessDuration(sequence: Sequence): string {
    const excessMs = 1000 * Math.ceil(-getRemainingDurationMs(sequence.clips) / 1000);
    return `${DURATION_LIMIT_MESSAGE} Trim away ${formatTimecode(excessMs)} to preview and export it.`;
}

export function getSequenceRange(sequence: Sequence): TimeRange {
    return { startMs: 0, endMs: sequence.durationMs };
}

/** Such a clip is likely to be trimmed, so encoding all of it would be wasted. */
export function isLongUntrimmedClip(clip: Clip): boolean {
    return clip.durationMs > LONG_CLIP_MS && getTrimmedDurationMs(clip) === clip.durationMs;
}

export function findClipAtTime(sequence: Sequence, timeMs: number): Clip | undefined {
    const index = sequence.plan.clips.findIndex((clip) => timeMs < toMilliseconds(clip.endFrame));
    return index === -1 ? sequence.clips.at(-1) : sequence.clips[index];
}

export function createRenderRequest(
    sequence: Sequence,
    documentDirectory: string,
    { previewOnly }: Pick<RenderRequest, 'previewOnly'>,
): RenderRequest {
    return {
        projectId: sequence.projectId,
        clips: sequence.clips.map(({ sourcePath, trimInMs, trimOutMs }) => ({
            path: `${documentDirectory}/${sourcePath}`,
            trimInMs,
            trimOutMs,
        })),
        transitions: sequence.transitions,
        ...sequence.size,
        bitrateBps: sequence.bitrateBps,
        fps: FPS,
        previewOnly,
    };
}
