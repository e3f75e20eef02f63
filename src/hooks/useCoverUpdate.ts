import { planFrames, toMilliseconds } from '@mosh-engine';
import { attemptAsync, debounce } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { getCoverFrame } from '@/domain/cover';

import { useStores } from './useApp';
import type { PreviewFile } from './usePreview';

const DEBOUNCE_MS = 500;

/** Takes the project's cover from each finished preview, even if the screen closes meanwhile. */
export function useCoverUpdate(file: PreviewFile | null): void {
    const { projects } = useStores();
    const [updateCover] = useState(() =>
        debounce(({ request, path }: PreviewFile) => {
            const timeMs = toMilliseconds(getCoverFrame(planFrames(request)));
            // After a failure the project keeps its previous cover.
            void attemptAsync(() => projects.updateCover(request.projectId, path, timeMs));
        }, DEBOUNCE_MS),
    );

    useEffect(() => {
        if (file) updateCover(file);
    }, [file, updateCover]);
}
