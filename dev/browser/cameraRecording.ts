import dahliaClip from '@assets/demo/dahlia.mp4';
import sunsetClip from '@assets/demo/sunset.mp4';
import { FPS, toFrames, toMilliseconds } from '@mosh-engine';
import { range } from 'es-toolkit';
import type { VideoSample } from 'mediabunny';

import type { CameraLens } from '@/services/cameraTypes';

import type { MemoryFileSystem } from '../memoryFileSystem';
import { decodeFrames, withVideoTrack } from './videoDecoding';
import { encodeFrames } from './videoEncoding';

export const LENS_CLIPS: Record<CameraLens, number> = { back: sunsetClip, front: dahliaClip };

export const RECORDING_SETTINGS = {
    width: 720,
    height: 1280,
    bitrateBps: 6e6,
    keyframeInterval: FPS,
};

interface Recording {
    lens: CameraLens;
    /** Position in the lens's clip, which loops. */
    startMs: number;
    durationMs: number;
    isSideways: boolean;
}

async function* mirrorFrames(frames: AsyncIterable<VideoSample>): AsyncGenerator<VideoSample> {
    for await (const frame of frames) {
        frame.setFlip(true);
        yield frame;
    }
}

/** Encodes the frames that the viewfinder showed, and returns the path of the MP4. */
export async function writeRecording(
    files: MemoryFileSystem,
    { lens, startMs, durationMs, isSideways }: Recording,
): Promise<string> {
    const directory = `${files.cacheDirectory}/Camera`;
    const path = `${directory}/${crypto.randomUUID()}.mp4`;
    files.createDirectory(directory);
    await files.copyAsset(LENS_CLIPS[lens], path);
    const bytes = await withVideoTrack(files, path, async (track) => {
        const loopMs = (await track.computeDuration()) * 1000;
        const frameCount = Math.max(1, toFrames(durationMs));
        const timesMs = range(frameCount).map(
            (index) => (startMs + toMilliseconds(index)) % loopMs,
        );
        const frames = decodeFrames(track, timesMs);
        return encodeFrames(lens === 'front' ? mirrorFrames(frames) : frames, {
            ...RECORDING_SETTINGS,
            frameCount,
            isRotated: isSideways,
        });
    });
    files.writeFile(path, bytes);
    return path;
}
