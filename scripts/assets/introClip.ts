import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { DEFAULT_TRANSITION, FPS, type RenderRequest } from '@mosh-engine';

import { encodeClip, extractStill } from './ffmpeg';

const CRF = 26;
const STILL_SECONDS = 5;
const STILL_WIDTH = 540;

const REQUEST: RenderRequest = {
    projectId: 'intro',
    clips: [
        { path: resolve('assets/demo/sunset.mp4'), trimInMs: 800, trimOutMs: 2000 },
        { path: resolve('assets/demo/dahlia.mp4'), trimInMs: 0, trimOutMs: 4000 },
    ],
    transitions: [{ ...DEFAULT_TRANSITION, mode: 'flow' }],
    width: 720,
    height: 1280,
    bitrateBps: 8e6,
    fps: FPS,
    previewOnly: false,
};

/** Moshes two demo clips with the engine, then compresses the result for the app's bundle. */
export function generateIntroClip(temporaryDirectory: string): void {
    const requestPath = join(temporaryDirectory, 'intro.json');
    const renderPath = join(temporaryDirectory, 'intro.mp4');
    writeFileSync(requestPath, JSON.stringify(REQUEST));
    const renderArgs = ['--import', 'tsx', 'dev/node/render.ts', requestPath, renderPath];
    execFileSync(process.execPath, renderArgs, { encoding: 'utf8' });
    encodeClip(['-i', renderPath], CRF, 'assets/intro/melt.mp4');
    extractStill(renderPath, STILL_SECONDS, STILL_WIDTH, 'assets/images/melt.jpg');
}
