import { copyFile } from 'node:fs/promises';

import { MoshError, type VideoTranscoder } from '@mosh-engine';

import { ffmpegTranscoder } from './ffmpegTranscoder';
import { throwWriteError } from './nodeFileSystem';

/** Uses each source unchanged as its segment, so that any encoder's stream reaches the splicer. */
export const passthroughTranscoder: VideoTranscoder = {
    ...ffmpegTranscoder,
    async encodeSegment({ sourcePath, outputPath, startMs }, { onProgress }) {
        if (startMs !== 0) {
            throw new MoshError(
                'INVALID_REQUEST',
                `startMs is ${startMs}, expected 0: passthrough needs a trimInMs of 0 ` +
                    'and a picture that does not return',
            );
        }
        await copyFile(sourcePath, outputPath).catch(throwWriteError);
        onProgress(1);
    },
};
