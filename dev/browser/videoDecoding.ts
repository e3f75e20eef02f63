import { MoshError, toMoshError } from '@mosh-engine';
import {
    ALL_FORMATS,
    BufferSource,
    Input,
    type InputVideoTrack,
    type VideoSample,
    VideoSampleSink,
} from 'mediabunny';

import type { MemoryFileSystem } from '../memoryFileSystem';

/** Containers round timestamps, WebM to 1 ms, so a frame can start just after its nominal time. */
const TIMESTAMP_TOLERANCE_MS = 0.5;

/** Calls `readTrack` with the decodable video track of `path`. Every failure is a MoshError. */
export async function withVideoTrack<Result>(
    files: MemoryFileSystem,
    path: string,
    readTrack: (track: InputVideoTrack) => Promise<Result>,
): Promise<Result> {
    if (!files.getFileInfo(path)) throw new MoshError('SOURCE_MISSING', `${path} does not exist`);
    const source = new BufferSource(files.readFile(path));
    const input = new Input({ source, formats: ALL_FORMATS });
    try {
        const track = await input.getPrimaryVideoTrack();
        if (!track) {
            const code = (await input.getPrimaryAudioTrack())
                ? 'NO_VIDEO_TRACK'
                : 'SOURCE_UNREADABLE';
            throw new MoshError(code, `${path} has no video track`);
        }
        if (!(await track.canDecode())) {
            const codec = await track.getCodec();
            throw new MoshError('UNSUPPORTED_CODEC', `no decoder for codec ${codec} of ${path}`);
        }
        return await readTrack(track);
    } catch (error) {
        throw toMoshError(error, 'SOURCE_UNREADABLE');
    } finally {
        input.dispose();
    }
}

/** Returns the timestamp of the first displayed frame. An edit list makes hidden ones negative. */
export async function getStartSeconds(track: InputVideoTrack): Promise<number> {
    return Math.max(0, await track.getFirstTimestamp());
}

/**
 * Yields the frame displayed at each of `timesMs`, or the last frame for a time past the end.
 * A frame is closed when the next one is requested.
 */
export async function* decodeFrames(
    track: InputVideoTrack,
    timesMs: number[],
): AsyncGenerator<VideoSample> {
    const startSeconds = await getStartSeconds(track);
    const timestamps = timesMs.map((ms) => startSeconds + (ms + TIMESTAMP_TOLERANCE_MS) / 1000);
    try {
        for await (const frame of new VideoSampleSink(track).samplesAtTimestamps(timestamps)) {
            if (!frame) throw new Error('the decoder returned no frame');
            try {
                yield frame;
            } finally {
                frame.close();
            }
        }
    } catch (error) {
        throw toMoshError(error, 'SOURCE_UNREADABLE');
    }
}
