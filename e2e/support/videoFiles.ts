import { execFileSync } from 'node:child_process';
import { basename } from 'node:path';

import { test } from '@playwright/test';
import { mean } from 'es-toolkit';

/** Edge in pixels to which decodeFrame scales, so that frames of any size are comparable. */
const COMPARISON_SIZE = 64;

function runTool(tool: 'ffmpeg' | 'ffprobe', args: string[][]) {
    return execFileSync(tool, ['-v', 'error', ...args.flat()]);
}

/**
 * Writes a moving test pattern at 30 fps with an audio track, and returns its path. `colour` is an
 * FFmpeg colour name that tints the pattern, so that a decoded frame identifies its clip.
 * A `noiseStrength` of about 20 makes it detailed enough for an encoder to reach its bitrate.
 */
export function createClip(
    fileName: string,
    { durationMs = 2000, width = 360, height = 640, colour = 'red', noiseStrength = 0 } = {},
) {
    const path = test.info().outputPath(fileName);
    const filters = [
        'scroll=horizontal=0.005,hue=s=0,format=yuv444p',
        `drawbox=color=${colour}@0.6:thickness=fill`,
        `format=yuv420p,noise=c0_strength=${noiseStrength}:c0_flags=t`,
    ];
    runTool('ffmpeg', [
        ['-f', 'lavfi', '-i', `testsrc2=size=${width}x${height}:rate=30`],
        ['-f', 'lavfi', '-i', 'sine'],
        ['-vf', filters.join()],
        ['-t', `${durationMs}ms`, '-c:v', 'libx264', '-preset', 'veryfast', '-g', '30'],
        ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709', '-y', path],
    ]);
    return path;
}

export function probeFile(path: string) {
    const report = runTool('ffprobe', [
        ['-show_streams', '-show_entries', 'packet=codec_type,flags', '-of', 'json', path],
    ]);
    const { streams, packets } = JSON.parse(report.toString());
    const video = streams.find((stream) => stream.codec_type === 'video');
    const frames = packets.filter((packet) => packet.codec_type === 'video');
    return {
        codec: video.codec_name,
        width: video.width,
        height: video.height,
        frameRate: video.avg_frame_rate,
        bitrateMbps: video.bit_rate / 1e6,
        colourSpace: video.color_space,
        frameCount: frames.length,
        keyframeIndices: frames.flatMap(({ flags }, index) => (flags.includes('K') ? index : [])),
        hasAudio: streams.some((stream) => stream.codec_type === 'audio'),
    };
}

/** Returns the frame at `frameIndex` as packed RGB. */
export function decodeFrame(path: string, frameIndex: number): Uint8Array {
    const pixels = runTool('ffmpeg', [
        ['-xerror', '-i', path],
        ['-vf', `select='eq(n,${frameIndex})',scale=${COMPARISON_SIZE}:${COMPARISON_SIZE}`],
        ['-frames:v', '1', '-pix_fmt', 'rgb24', '-f', 'rawvideo', '-'],
    ]);
    if (pixels.length === 0) throw new Error(`${path} has no frame at frameIndex ${frameIndex}`);
    return pixels;
}

export function getMeanColour(frame: Uint8Array) {
    const [red, green, blue] = [0, 1, 2].map((channel) =>
        mean([...frame].filter((_, index) => index % 3 === channel)),
    );
    return { red, green, blue };
}

/** Returns the mean absolute difference of the channel values, from 0 to 255. */
export function getFrameDifference(first: Uint8Array, second: Uint8Array) {
    return mean([...first].map((value, index) => Math.abs(value - second[index])));
}

/** Writes `sourcePath` repeated `loopCount` times, without encoding, and returns its path. */
export function createLoopedClip(sourcePath: string, loopCount: number) {
    const path = test.info().outputPath('looped.mp4');
    runTool('ffmpeg', [
        ['-stream_loop', `${loopCount - 1}`, '-i', sourcePath, '-an', '-c', 'copy', path],
    ]);
    return path;
}

export function createScaledClip(sourcePath: string, width: number, height: number) {
    const path = test.info().outputPath(basename(sourcePath));
    runTool('ffmpeg', [
        ['-i', sourcePath, '-vf', `scale=${width}:${height}`, '-preset', 'ultrafast', path],
    ]);
    return path;
}
