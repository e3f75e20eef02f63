import { MoshError, type VideoInfo } from '@mosh-engine';
import { z } from 'zod';

import { getFileInfo } from '../nodeFileSystem';
import { type ColourTags, isHdrTransfer } from './colourFilters';
import { getInputArguments, runTool, toArguments } from './runTool';

/** Seeking past the end makes ffprobe read only the last GOP, which a truncated file lacks. */
const LAST_GOP_INTERVAL = '1000000%';
const TRUNCATION_PATTERN = /partial file|Packet corrupt|ended prematurely/;
/** Players assume BT.601 for untagged video up to this short edge, and BT.709 above it. */
const MAX_STANDARD_DEFINITION_EDGE = 576;

export interface Source extends ColourTags {
    path: string;
    info: VideoInfo;
    /** Timestamp of the first displayed frame. */
    startSeconds: number;
}

/** Parses "30000/1001" or "4:3". FFmpeg writes an unknown ratio with a zero. */
const ratioSchema = z.string().transform((text) => {
    const [numerator, denominator] = text.split(/[/:]/).map(Number);
    return numerator && denominator ? numerator / denominator : undefined;
});

const streamSchema = z.object({
    codec_tag_string: z.string(),
    pix_fmt: z.string().optional(),
    width: z.number(),
    height: z.number(),
    sample_aspect_ratio: ratioSchema.optional(),
    avg_frame_rate: ratioSchema,
    r_frame_rate: ratioSchema,
    start_time: z.coerce.number().default(0),
    duration: z.coerce.number().optional(),
    color_space: z.string().optional(),
    color_transfer: z.string().default('bt709'),
    color_primaries: z.string().default('bt709'),
    side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});

const packetSchema = z.object({
    pts_time: z.coerce.number().default(0),
    duration_time: z.coerce.number().default(0),
});

const reportSchema = z.object({
    streams: z.array(streamSchema),
    packets: z.array(packetSchema).default([]),
});

type Stream = z.infer<typeof streamSchema>;
type Packet = z.infer<typeof packetSchema>;

/** Matroska stores no duration per track, so there it is the end of the last packet. */
function getDurationSeconds(stream: Stream, lastPackets: Packet[]): number {
    const endSeconds = lastPackets.reduce(
        (maxSeconds, packet) => Math.max(maxSeconds, packet.pts_time + packet.duration_time),
        stream.start_time,
    );
    return stream.duration ?? endSeconds - stream.start_time;
}

function toVideoInfo(stream: Stream, lastPackets: Packet[]): VideoInfo {
    const anticlockwiseDeg = stream.side_data_list.find((data) => data.rotation)?.rotation ?? 0;
    const rotationDeg = (360 - Math.round(anticlockwiseDeg / 90) * 90) % 360;
    const isTransposed = rotationDeg % 180 !== 0;
    const squarePixelWidth = Math.round(stream.width * (stream.sample_aspect_ratio ?? 1));
    return {
        durationMs: Math.round(getDurationSeconds(stream, lastPackets) * 1000),
        width: isTransposed ? stream.height : squarePixelWidth,
        height: isTransposed ? squarePixelWidth : stream.height,
        rotationDeg,
        fps: stream.avg_frame_rate ?? stream.r_frame_rate ?? 0,
        isHdr: isHdrTransfer(stream.color_transfer),
    };
}

function getInputMatrix({ color_space, width, height }: Stream): ColourTags['matrix'] {
    if (color_space) return 'auto';
    return Math.min(width, height) > MAX_STANDARD_DEFINITION_EDGE ? 'bt709' : 'bt601';
}

async function runProbe(path: string, signal?: AbortSignal): Promise<Source> {
    const options = toArguments({
        loglevel: 'warning',
        // The capital V excludes cover art.
        select_streams: 'V:0',
        read_intervals: LAST_GOP_INTERVAL,
        show_entries: 'stream:packet=pts_time,duration_time',
        print_format: 'json',
    });
    const { output, log } = await runTool('ffprobe', [...options, ...getInputArguments(path)], {
        failureCode: 'SOURCE_UNREADABLE',
        signal,
    });
    const { streams, packets } = reportSchema.parse(JSON.parse(output));
    const [stream] = streams;
    if (TRUNCATION_PATTERN.test(log) || (stream && packets.length === 0)) {
        throw new MoshError('SOURCE_UNREADABLE', `${path} is truncated`);
    }
    if (!stream) throw new MoshError('NO_VIDEO_TRACK', `${path} has no video track`);
    // ffprobe learns the pixel format by decoding.
    if (!stream.pix_fmt) {
        const message = `cannot decode the ${stream.codec_tag_string} track of ${path}`;
        throw new MoshError('UNSUPPORTED_CODEC', message);
    }
    return {
        path,
        info: toVideoInfo(stream, packets),
        startSeconds: stream.start_time,
        matrix: getInputMatrix(stream),
        transfer: stream.color_transfer,
        primaries: stream.color_primaries,
    };
}

/** By path, size and modification time, so that the segments of a source share one ffprobe run. */
const probedSources = new Map<string, Source>();

export async function probeSource(path: string, signal?: AbortSignal): Promise<Source> {
    const file = getFileInfo(path);
    if (!file) throw new MoshError('SOURCE_MISSING', `no file at ${path}`);
    const key = JSON.stringify(file);
    const source = probedSources.get(key) ?? (await runProbe(path, signal));
    probedSources.set(key, source);
    return source;
}
