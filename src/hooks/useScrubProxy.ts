import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { VideoSource } from '@/stores/playbackStore';

import { useServices } from './useApp';
import type { PreviewFile } from './usePreview';

/** Time without an edit after which the engine counts as idle. */
const IDLE_DELAY_MS = 1500;

/** Returns a copy of `file` that seeks quickly, or null while there is none. */
export function useScrubProxy(file: PreviewFile | null): VideoSource | null {
    const { engine, files } = useServices();
    const isFocused = useIsFocused();
    const [proxy, setProxy] = useState<{ file: PreviewFile; source: VideoSource } | null>(null);

    useEffect(() => {
        if (!file || !isFocused) return;
        const controller = new AbortController();
        const timer = setTimeout(() => {
            void engine
                .createScrubProxy(file.request, file.path, controller.signal)
                .then((path) => {
                    if (path)
                        setProxy({
                            file,
                            source: { key: path, uri: files.getUri(path), offsetMs: 0 },
                        });
                });
        }, IDLE_DELAY_MS);
        return () => {
            clearTimeout(timer);
            controller.abort();
        };
    }, [engine, file, files, isFocused]);

    return proxy?.file === file ? proxy.source : null;
}
