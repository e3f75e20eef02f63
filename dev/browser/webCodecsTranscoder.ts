import {
    type FrameRequest,
    toMilliseconds,
    toMoshError,
    type VideoInfo,
    type VideoTranscoder,
} from '@mosh-engine';
import { range } from 'es-toolkit';
import type { InputVideoTrack } from 'mediabunny';

import type { MemoryFileSystem } from '../memoryFileSystem';
import { createCanvasContext } from './frameConversion';
import { decodeFrames, getStartSeconds, withVideoTrack } from './videoDecoding';
import { encodeFrames } from './videoEncoding';

const JPEG_QUALITY = 0.9;

async function readVideoInfo(track: InputVideoTrack): Promise<VideoInfo> {
    const durationSeconds = (await track.computeDuration()) - (await getStartSeconds(track));
    return {
        durationMs: Math.round(durationSeconds * 1000),
        width: await track.getDisplayWidth(),
        height: await track.getDisplayHeight(),
        rotationDeg: await track.getRotation(),
        fps: (await track.computePacketStats()).averagePacketRate,
        isHdr: await track.hasHighDynamicRange(),
    };
}

async function encodeJpeg(track: InputVideoTrack, request: FrameRequest): Promise<Uint8Array> {
    const width = await track.getDisplayWidth();
    const height = await track.getDisplayHeight();
    const scale = Math.min(1, request.maxSize / Math.max(width, height));
    const context = createCanvasContext(Math.round(width * scale), Math.round(height * scale));
    context.imageSmoothingQuality = 'high';
    for await (const frame of decodeFrames(track, [request.timeMs])) {
        frame.drawWithFit(context, { fit: 'fill' });
    }
    // toBlob encodes only while the main thread is idle, which takes seconds during an animation.
    const jpeg = await fetch(context.canvas.toDataURL('image/jpeg', JPEG_QUALITY));
    return new Uint8Array(await jpeg.arrayBuffer());
}

export function createWebCodecsTranscoder(files: MemoryFileSystem): VideoTranscoder {
    /** Writes `outputPath` in one step after `encode` succeeds, so a failure leaves no file. */
    async function transcodeFile(
        { sourcePath, outputPath }: { sourcePath: string; outputPath: string },
        encode: (track: InputVideoTrack) => Promise<Uint8Array>,
    ): Promise<void> {
        try {
            files.deleteFile(outputPath);
            files.writeFile(outputPath, await withVideoTrack(files, sourcePath, encode));
        } catch (error) {
            throw toMoshError(error, 'WRITE_FAILED');
        }
    }

    return {
        probeVideo: (path) => withVideoTrack(files, path, readVideoInfo),
        extractFrame: (request) => transcodeFile(request, (track) => encodeJpeg(track, request)),
        encodeSegment(request, options): Promise<void> {
            const timesMs = range(request.frameCount).map(
                (frameIndex) => request.startMs + toMilliseconds(frameIndex),
            );
            return transcodeFile(request, (track) =>
                encodeFrames(decodeFrames(track, timesMs), request, options),
            );
        },
    };
}
