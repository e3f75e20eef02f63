import type { Clip } from '@/domain/project';

import { useMediaUri } from './useMediaUri';
import type { VideoSource } from './usePreview';

export function useClipSource(clip: Clip): VideoSource {
    return { key: clip.sourcePath, uri: useMediaUri(clip.sourcePath), offsetMs: 0 };
}
