import { rm } from 'node:fs/promises';

import type { VideoTranscoder } from '@mosh-engine';

import { getFrameArguments, getSegmentArguments } from './ffmpeg/commands';
import { probeSource } from './ffmpeg/probeSource';
import { runTool, toFileUrl } from './ffmpeg/runTool';

const GLOBAL_ARGUMENTS = ['-y', '-loglevel', 'error', '-abort_on', 'empty_output'];

async function writeWithFfmpeg(
    outputPath: string,
    ffmpegArguments: string[],
    options?: { signal: AbortSignal; onOutput: (text: string) => void },
): Promise<void> {
    const toolArguments = [...GLOBAL_ARGUMENTS, ...ffmpegArguments, toFileUrl(outputPath)];
    try {
        await runTool('ffmpeg', toolArguments, { failureCode: 'ENCODE_FAILED', ...options });
    } catch (error) {
        await rm(outputPath, { force: true });
        throw error;
    }
}

/** Runs the ffmpeg and ffprobe on PATH: version 5.1 or later, with libx264. */
export const ffmpegTranscoder: VideoTranscoder = {
    async probeVideo(path) {
        return (await probeSource(path)).info;
    },
    async extractFrame(request) {
        const source = await probeSource(request.sourcePath);
        await writeWithFfmpeg(request.outputPath, getFrameArguments(source, request));
    },
    async encodeSegment(request, { signal, onProgress }) {
        const source = await probeSource(request.sourcePath, signal);
        await writeWithFfmpeg(request.outputPath, getSegmentArguments(source, request), {
            signal,
            onOutput(text) {
                const [, encodedCount] = /^frame=(\d+)\n/m.exec(text) ?? [];
                if (encodedCount) onProgress(Number(encodedCount) / request.frameCount);
            },
        });
    },
};
