import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createMoshEngine } from '@mosh-engine';

import { ffmpegTranscoder } from '../../../dev/node/ffmpegTranscoder';
import { createNodeFileSystem } from '../../../dev/node/nodeFileSystem';
import { writeVideo } from '../../support/ffmpeg';

export * from '../../../modules/mosh-engine/src/__tests__/renderSupport';

// Each test file that imports this module gets a temporary directory of its own.
const workspaceDirectory = join(tmpdir(), `meltframe-test-${randomUUID()}`);
beforeAll(() => mkdirSync(workspaceDirectory));
afterAll(() => rmSync(workspaceDirectory, { recursive: true }));

export const createPath = (extension = '.mp4') =>
    join(workspaceDirectory, randomUUID() + extension);

export function createDirectory() {
    const directory = createPath('');
    mkdirSync(directory);
    return directory;
}

export const createClip = (path, trimOutMs, trimInMs = 0) => ({ path, trimInMs, trimOutMs });

export function createEngine(transcoder = ffmpegTranscoder) {
    return createMoshEngine({
        files: createNodeFileSystem(workspaceDirectory),
        transcoder,
        cacheDirectory: createDirectory(),
        exportDirectory: createDirectory(),
    });
}

/** Encodes a libavfilter graph like a camera would: with B-frames and a keyframe every 20 frames. */
export function generateVideo(filterGraph, path = createPath()) {
    return writeVideo(
        path,
    )`-filter_complex ${filterGraph} -fps_mode passthrough -c:v libx264 -preset superfast
        -crf 10 -g 20 -metadata title=private -metadata location=+48.85+002.29/
        -movflags faststart`;
}

export async function encodeSegment(request, options = {}) {
    const defaults = { startMs: 0, frameCount: 12, width: 144, height: 144, bitrateBps: 2e6 };
    const fullRequest = { ...defaults, outputPath: createPath(), isRotated: false, ...request };
    const fullOptions = { signal: new AbortController().signal, onProgress() {}, ...options };
    await ffmpegTranscoder.encodeSegment(fullRequest, fullOptions);
    return fullRequest.outputPath;
}

export async function extractFrame(request) {
    const outputPath = createPath('.jpg');
    await ffmpegTranscoder.extractFrame({ maxSize: 160, outputPath, ...request });
    return outputPath;
}
