import { basename } from 'node:path';

import { test } from '@playwright/test';
import { mean } from 'es-toolkit';

import {
    decodeThumbnails,
    listKeyframeIndices,
    probeFile,
    writeVideo,
} from '../../test/support/ffmpeg';

/**
 * Writes a moving test pattern at 30 fps with an audio track, and returns its path. `colour` is an
 * FFmpeg colour name that tints the pattern, so that a decoded frame identifies its clip.
 */
export function createClip(
    fileName: string,
    { durationMs = 2000, width = 360, height = 640, colour = 'red' } = {},
) {
    return writeVideo(test.info().outputPath(fileName))`
        -f lavfi -i testsrc2=size=${width}x${height}:rate=30 -f lavfi -i sine
        -vf scroll=horizontal=0.005,hue=s=0,drawbox=color=${colour}@0.6:thickness=fill
        -t ${durationMs}ms -c:v libx264 -preset veryfast -g 30
        -colorspace bt709 -color_primaries bt709 -color_trc bt709`;
}

/** Writes `sourcePath` repeated `loopCount` times, without encoding, and returns its path. */
export function createLoopedClip(sourcePath: string, loopCount: number) {
    return writeVideo(test.info().outputPath('looped.mp4'))`
        -stream_loop ${loopCount - 1} -i ${sourcePath} -an -c copy`;
}

export function createScaledClip(sourcePath: string, width: number, height: number) {
    return writeVideo(test.info().outputPath(basename(sourcePath)))`
        -i ${sourcePath} -vf scale=${width}:${height} -preset ultrafast`;
}

export function summariseVideo(path: string) {
    const { streams, packets } = probeFile(path);
    const video = streams.find((stream) => stream.codec_type === 'video');
    return {
        codec: video.codec_name,
        width: video.width,
        height: video.height,
        frameRate: video.avg_frame_rate,
        bitrateMbps: video.bit_rate / 1e6,
        frameCount: packets.length,
        keyframeIndices: listKeyframeIndices(packets),
        hasAudio: streams.some((stream) => stream.codec_type === 'audio'),
    };
}

/** Returns the frame at `frameIndex` as a small square of RGB bytes. */
export function decodeFrame(path: string, frameIndex: number): Uint8Array {
    const [frame] = decodeThumbnails(path, `select='eq(n,${frameIndex})'`);
    if (!frame) throw new Error(`${path} has no frame at frameIndex ${frameIndex}`);
    return frame;
}

export function getMeanColour(frame: Uint8Array) {
    const [red, green, blue] = [0, 1, 2].map((channel) =>
        mean([...frame].filter((_, index) => index % 3 === channel)),
    );
    return { red, green, blue };
}
