import { type ReactElement, useRef, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { tw } from '@/constants/theme';
import type { Project } from '@/domain/project';
import { useProjectEdits } from '@/hooks/useProjectEdits';

/** Longer than a double tap, whose second tap is delayed while the previous guide is drawn. */
const MIN_REMOVAL_INTERVAL_MS = 800;

interface RetakeButtonProps {
    project: Project;
    isHidden: boolean;
}

/** Removes the last take. It never removes a clip that the project had when the camera opened. */
export function RetakeButton({ project, isHidden }: RetakeButtonProps): ReactElement | null {
    const { deleteClip } = useProjectEdits(project.id);
    const [initialClipCount] = useState(project.clips.length);
    const removedAtMsRef = useRef(-Infinity);
    const lastTake = project.clips.slice(initialClipCount).at(-1);

    function removeTake(clipId: string): void {
        if (performance.now() - removedAtMsRef.current < MIN_REMOVAL_INTERVAL_MS) return;
        removedAtMsRef.current = performance.now();
        deleteClip(clipId, 'Take removed');
    }

    if (!lastTake || isHidden) return null;
    return (
        <Button
            isSmall
            label="Retake"
            icon="arrow-undo"
            variant="secondary"
            onPress={() => removeTake(lastTake.id)}
            style={tw`min-h-11 bg-background/80 px-3`}
        />
    );
}
