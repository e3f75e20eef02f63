import { getTrimmedDurationMs, MIN_TRIM_MS, type Trim } from '@mosh-engine';
import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { updateClip } from '@/domain/edits';
import type { Clip } from '@/domain/project';
import { getLastFrameTimeMs, stepTrim, type TrimEdge, type TrimTarget } from '@/domain/trim';
import { playHaptic } from '@/services/haptics';
import type { PlaybackStore } from '@/stores/playbackStore';

import { useProjectEdits } from './useProjectEdits';

export interface TrimEditor {
    /** Duration of the source. */
    durationMs: number;
    /** The dragged trim during a drag, otherwise the saved one. */
    trim: Trim;
    /** `trim` on the UI thread, where gestures change it first. */
    sharedTrim: SharedValue<Trim>;
    isAtMinimum: boolean;
    dragTrim: (trim: Trim, target: TrimTarget) => void;
    /** Saves `trim` as one undo step. */
    saveTrim: (trim: Trim, target: TrimTarget) => void;
    stepEdge: (edge: TrimEdge, direction: -1 | 1) => void;
}

/** Edits a clip's trim, with `playback` showing the frame at the edge that moves. */
export function useTrimEditor(clip: Clip, playback: PlaybackStore): TrimEditor {
    const { editProject } = useProjectEdits(clip.projectId);
    const { trimInMs, trimOutMs, durationMs } = clip;
    const [draggedTrim, setDraggedTrim] = useState<Trim | null>(null);
    const trim = draggedTrim ?? { trimInMs, trimOutMs };
    const sharedTrim = useSharedValue(trim);
    const isDragging = draggedTrim !== null;
    const isAtMinimum = getTrimmedDurationMs(trim) === MIN_TRIM_MS;

    useEffect(() => {
        if (!isDragging) sharedTrim.set({ trimInMs, trimOutMs });
    }, [isDragging, sharedTrim, trimInMs, trimOutMs]);

    useEffect(() => {
        if (isDragging && isAtMinimum) playHaptic('impact');
    }, [isAtMinimum, isDragging]);

    function showEdge(nextTrim: Trim, target: TrimTarget): void {
        playback.setState({ isPlaying: false });
        playback.scrubTo(target === 'out' ? getLastFrameTimeMs(nextTrim) : nextTrim.trimInMs);
    }

    function dragTrim(nextTrim: Trim, target: TrimTarget): void {
        setDraggedTrim(nextTrim);
        showEdge(nextTrim, target);
    }

    function saveTrim(nextTrim: Trim, target: TrimTarget): void {
        editProject((project) => updateClip(project, clip.id, nextTrim));
        setDraggedTrim(null);
        showEdge(nextTrim, target);
        playback.endScrub();
    }

    function stepEdge(edge: TrimEdge, direction: -1 | 1): void {
        saveTrim(stepTrim(trim, edge, direction, durationMs), edge);
    }

    return { durationMs, trim, sharedTrim, isAtMinimum, dragTrim, saveTrim, stepEdge };
}
