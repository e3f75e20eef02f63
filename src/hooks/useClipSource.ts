import type { Clip } from '@/domain/project';
import type { VideoSource } from '@/stores/playbackStore';

import { useMediaUri } from './useMediaUri';

export function useClipSource(clip: Clip): VideoSource {
    return { key: clip.sourcePath, uri: useMediaUri(clip.sourcePath), offsetMs: 0 };
}
