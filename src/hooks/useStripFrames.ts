import { attemptAsync } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { Clip } from '@/domain/project';
import type { TimeRange } from '@/domain/trim';
import { writeStripFrame } from '@/storage/stripFrames';

import { useServices } from './useApp';

export const STRIP_FRAME_COUNT = 8;

/** Returns the URIs of evenly spaced frames of `window`. They arrive one by one, from the left. */
export function useStripFrames(
    { id, sourcePath }: Clip,
    { startMs, endMs }: TimeRange,
): Record<number, string> {
    const services = useServices();
    const [urisByIndex, setUrisByIndex] = useState<Record<number, string>>({});

    useEffect(() => {
        let isCancelled = false;

        async function loadFrames(): Promise<void> {
            for (let index = 0; index < STRIP_FRAME_COUNT && !isCancelled; index += 1) {
                const timeMs = startMs + ((index + 0.5) * (endMs - startMs)) / STRIP_FRAME_COUNT;
                // A frame that fails stays blank; trimming does not depend on it.
                const [, path] = await attemptAsync(() =>
                    writeStripFrame(services, { id, sourcePath }, timeMs),
                );
                if (path && !isCancelled) {
                    const loadedUri = { [index]: services.files.getUri(path) };
                    setUrisByIndex((uris) => ({ ...uris, ...loadedUri }));
                }
            }
        }

        void loadFrames();
        return () => {
            isCancelled = true;
        };
    }, [endMs, id, services, sourcePath, startMs]);

    return urisByIndex;
}
