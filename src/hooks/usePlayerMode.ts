import { useEffect, useState } from 'react';

import { isLongUntrimmedClip, type Sequence } from '@/domain/sequence';
import type { SelectionStore } from '@/stores/selectionStore';

export type PlayerMode = 'clip' | 'sequence';

/**
 * Returns the Editor's mode and its setter. A long clip that arrived after the user's last choice
 * is selected and shown in Clip mode until it is trimmed, so that nobody waits for its render.
 */
export function usePlayerMode(
    sequence: Sequence,
    selection: SelectionStore,
): [PlayerMode, (mode: PlayerMode) => void] {
    const [choice, setChoice] = useState<{ mode: PlayerMode; clipIds: string[] }>({
        mode: 'sequence',
        clipIds: [],
    });
    const longClipId = sequence.clips.find(
        (clip) => isLongUntrimmedClip(clip) && !choice.clipIds.includes(clip.id),
    )?.id;

    useEffect(() => {
        if (longClipId) selection.setState({ clipId: longClipId });
    }, [longClipId, selection]);

    function chooseMode(mode: PlayerMode): void {
        setChoice({ mode, clipIds: sequence.clips.map((clip) => clip.id) });
    }

    return [longClipId || sequence.clips.length === 0 ? 'clip' : choice.mode, chooseMode];
}
