import { execFileSync } from 'node:child_process';

import { FPS } from '@mosh-engine';

function runFfmpeg(args: string[][]): void {
    execFileSync('ffmpeg', ['-v', 'error', '-y', ...args.flat()], { stdio: 'inherit' });
}

/** Writes a silent BT.709 H.264 MP4 with a keyframe each second. A lower `crf` is sharper. */
export function encodeClip(inputArgs: string[], crf: number, outputPath: string): void {
    runFfmpeg([
        inputArgs,
        ['-vf', 'scale=out_color_matrix=bt709:out_range=tv,format=yuv420p,setsar=1'],
        ['-c:v', 'libx264', '-preset', 'slow', '-crf', `${crf}`, '-aq-mode', '3'],
        ['-g', `${FPS}`, '-sc_threshold', '0'],
        ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
        ['-movflags', '+faststart', outputPath],
    ]);
}

/** Writes the frame at `seconds` as a JPEG that is `width` pixels wide. JPEG is always BT.601. */
export function extractStill(
    videoPath: string,
    seconds: number,
    width: number,
    outputPath: string,
): void {
    runFfmpeg([
        ['-ss', `${seconds}`, '-i', videoPath],
        ['-vf', `format=rgb24,scale=${width}:-2:flags=lanczos:out_color_matrix=bt601`],
        ['-frames:v', '1', '-pix_fmt', 'yuvj444p', '-q:v', '4', outputPath],
    ]);
}
