import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

import { decodeFrameHashes, listKeyframeIndices, probeFile } from '../../support/ffmpeg';

const TEST_VIDEOS_DIRECTORY = process.env.TEST_VIDEOS_DIRECTORY;
const EXPORT_CHECKER = process.env.EXPORT_CHECKER;

/** Skips a suite that needs third-party videos unless TEST_VIDEOS_DIRECTORY is set. */
export const describeWithVideos = TEST_VIDEOS_DIRECTORY ? describe : describe.skip;

export const getVideoPath = (name) => resolve(TEST_VIDEOS_DIRECTORY, name);

/** `expected` has `frames` and `keyframes`; `size` and `mbps` are checked by EXPORT_CHECKER only. */
export function expectValidExport(path, expected) {
    if (EXPORT_CHECKER) {
        const options = Object.entries(expected).map(([name, value]) => `--${name}=${value}`);
        const { stdout, stderr } = spawnSync(process.execPath, [EXPORT_CHECKER, path, ...options]);
        expect(`${stdout}${stderr}`).toMatch(/^ok /);
        return;
    }
    expect(listKeyframeIndices(probeFile(path).packets)).toEqual(expected.keyframes);
    expect(decodeFrameHashes(path)).toHaveLength(expected.frames);
}
