import { spawnSync } from 'node:child_process';

import { meanBy, range } from 'es-toolkit';

/** Throws if the tool logs an error, as FFmpeg does for any frame that fails to decode. */
function runTool(tool, toolArguments) {
    const { error, stdout, stderr } = spawnSync(tool, ['-v', 'error', ...toolArguments], {
        maxBuffer: 2 ** 30,
    });
    if (error || stderr.length > 0) throw error ?? new Error(`${tool}: ${stderr}`);
    return stdout;
}

/** Splits a template literal at whitespace. Each value stays within one argument. */
function splitArguments(parts, values) {
    const words = parts.join('\0').trim().split(/\s+/);
    return words.map((word) => word.replaceAll('\0', () => values.shift()));
}

/** A template tag that returns the standard output. */
export function runFfmpeg(parts, ...values) {
    return runTool('ffmpeg', splitArguments(parts, values));
}

/** Returns a template tag that runs FFmpeg with `path` as its output, and returns `path`. */
export function writeVideo(path, ffmpegPath = 'ffmpeg') {
    return (parts, ...values) => {
        runTool(ffmpegPath, [...splitArguments(parts, values), path]);
        return path;
    };
}

export function probeFile(path) {
    const entries = 'stream:format:packet=flags';
    return JSON.parse(
        runTool('ffprobe', ['-show_entries', entries, '-of', 'json', path]).toString(),
    );
}

export function listKeyframeIndices(packets) {
    return packets.flatMap(({ flags }, index) => (flags.includes('K') ? [index] : []));
}

export function decodeFrameHashes(path) {
    const report = runFfmpeg`-i ${path} -map 0:v -fps_mode passthrough -f framemd5 -`.toString();
    return [...report.matchAll(/^0,.* (\w+)$/gm)].map((match) => match[1]);
}

const THUMBNAIL_EDGE = 48;

/** Returns each upright frame, after `filter`, as a small square of RGB bytes. */
export function decodeThumbnails(path, filter = 'null') {
    const frameBytes = THUMBNAIL_EDGE ** 2 * 3;
    const scale = `scale=${THUMBNAIL_EDGE}:${THUMBNAIL_EDGE}:flags=area+accurate_rnd+full_chroma_int`;
    const bytes = runFfmpeg`-i ${path} -map 0:v -fps_mode passthrough
        -vf ${filter},${scale},format=rgb24 -f rawvideo -`;
    return range(0, bytes.length, frameBytes).map((start) =>
        bytes.subarray(start, start + frameBytes),
    );
}

/** Mean absolute difference per channel, from 0 to 255. */
export function getDifference(thumbnail, otherThumbnail) {
    return meanBy(range(thumbnail.length), (index) =>
        Math.abs(thumbnail[index] - otherThumbnail[index]),
    );
}

/** Like getDifference, but of red and blue minus green, so that brightness does not count. */
export function getColourDifference(thumbnail, otherThumbnail) {
    const subtractGreen = (rgb) =>
        [...rgb].map((value, index) => value - rgb[index - (index % 3) + 1]);
    return getDifference(subtractGreen(thumbnail), subtractGreen(otherThumbnail));
}
