import { createMoshEngine } from '@mosh-engine';
import { nativeTranscoder } from '@mosh-engine/native';

import { getEngineDirectories } from '@/storage/cache';

import type { Services } from '../types';
import { Viewfinder } from './camera';
import { createFileSystem } from './files';
import { saveVideo } from './gallery';
import { permissions } from './permissions';
import { pickVideos } from './picker';
import { createRecordStore } from './records';
import { shareVideo } from './sharing';
import { createThumbnailService } from './thumbnails';

export function createDeviceServices(): Services {
    const files = createFileSystem();
    return {
        records: createRecordStore(),
        files,
        transcoder: nativeTranscoder,
        engine: createMoshEngine({
            files,
            transcoder: nativeTranscoder,
            ...getEngineDirectories(files),
            // React Native delays a timer until the next display frame, which would idle the splice.
            waitForNextTask: () => new Promise((resolve) => requestIdleCallback(resolve)),
        }),
        picker: { pickVideos },
        thumbnails: createThumbnailService(files),
        camera: { Viewfinder },
        permissions,
        gallery: { saveVideo },
        sharing: { shareVideo },
    };
}
