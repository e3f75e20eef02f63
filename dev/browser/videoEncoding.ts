import { type EncodeOptions, FPS, MoshError, type SegmentRequest, toMoshError } from '@mosh-engine';
import {
    BufferTarget,
    Mp4OutputFormat,
    Output,
    Quality,
    type VideoSample,
    VideoSampleSource,
} from 'mediabunny';

import { convertFrame, createCanvasContext } from './frameConversion';

type EncoderSettings = Omit<SegmentRequest, 'sourcePath' | 'outputPath' | 'startMs'>;

/** Returns `frames` as an H.264 MP4 at 24 fps. */
export async function encodeFrames(
    frames: AsyncIterable<VideoSample>,
    settings: EncoderSettings,
    options?: EncodeOptions,
): Promise<Uint8Array> {
    const { width, height, isRotated, frameCount, keyframeInterval = frameCount } = settings;
    const context = isRotated
        ? createCanvasContext(height, width)
        : createCanvasContext(width, height);
    const source = new VideoSampleSource({
        codec: 'avc',
        quality: new Quality({ bitrate: Math.round(settings.bitrateBps) }),
        // A hardware encoder can emit long-term references, which the engine rejects.
        hardwareAcceleration: 'prefer-software',
    });
    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    output.addVideoTrack(source, { frameRate: FPS });
    try {
        await output.start();
        let frameIndex = 0;
        for await (const sourceFrame of frames) {
            options?.signal.throwIfAborted();
            const frame = convertFrame(sourceFrame, context, isRotated);
            frame.setTimestamp(frameIndex / FPS);
            frame.setDuration(1 / FPS);
            await source
                .add(frame, { keyFrame: frameIndex % keyframeInterval === 0 })
                .finally(() => frame.close());
            frameIndex++;
            options?.onProgress(frameIndex / frameCount);
        }
        await output.finalize();
        options?.signal.throwIfAborted();
        if (!output.target.buffer) throw new Error('the finalized output has no buffer');
        return new Uint8Array(output.target.buffer);
    } catch (error) {
        if (output.state === 'started') await output.cancel();
        if (options?.signal.aborted) throw new MoshError('CANCELLED', 'signal was aborted');
        throw toMoshError(error, 'ENCODE_FAILED');
    }
}
