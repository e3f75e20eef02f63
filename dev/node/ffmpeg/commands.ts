import { FPS, type FrameRequest, type SegmentRequest } from '@mosh-engine';

import { BT709_TO_JPEG_FILTERS, listConversionFilters } from './colourFilters';
import type { Source } from './probeSource';
import { getInputArguments, toArguments } from './runTool';

/** Containers round timestamps, so a frame that starts this much later counts as displayed. */
const TIMESTAMP_TOLERANCE_MS = 0.9;
/** FFmpeg rounds a seek to the time base of the track, possibly up to the next keyframe. */
const SEEK_MARGIN_MS = 500;

const X264_PARAMETERS = [
    // One keyframe, then P-frames that each move the previous picture.
    'scenecut=0:bframes=0:ref=1:weightp=0',
    // Intra blocks repaint the incoming clip over the mosh, so P-frames get only the coarsest kind.
    'partitions=p8x8',
    // Without lookahead, a segment is a prefix of any longer one with the same start.
    'mbtree=0:rc-lookahead=0',
    // The same SPS and PPS for any content.
    'stitchable=1',
];

/** Decodes `source` upright at 24 fps from `startMs`, holds its last frame, and applies `filters`. */
function getDecodeArguments(source: Source, startMs: number, filters: string[]): string[] {
    const offsetMs = Math.min(startMs, source.info.durationMs) + TIMESTAMP_TOLERANCE_MS;
    const startSeconds = (source.startSeconds + offsetMs / 1000).toFixed(6);
    const timingFilters = [
        'tpad=stop=-1:stop_mode=clone',
        'settb=AVTB',
        `setpts=PTS-(${startSeconds})/TB`,
        // Rounding up selects the last frame that starts at or before each output time.
        `fps=${FPS}:start_time=0:round=up`,
    ];
    const seekSeconds = (Math.max(0, offsetMs - SEEK_MARGIN_MS) / 1000).toFixed(3);
    return [
        '-copyts',
        '-noaccurate_seek',
        ...toArguments({ ss: seekSeconds }),
        ...getInputArguments(source.path),
        ...toArguments({
            map: '0:V:0',
            map_metadata: -1,
            map_chapters: -1,
            vf: [...timingFilters, ...filters].join(),
            fps_mode: 'passthrough',
        }),
    ];
}

/** The offsets are even, so that the chroma planes stay aligned. */
function createCentreCropFilter(aspectRatio: number): string {
    const size = `w='min(iw,ih*${aspectRatio}/sar)':h='min(ih,iw*sar/${aspectRatio})'`;
    return `crop=${size}:x=2*floor((iw-ow)/4):y=2*floor((ih-oh)/4):exact=1`;
}

export function getSegmentArguments(source: Source, request: SegmentRequest): string[] {
    const { width, height, keyframeInterval = 'infinite' } = request;
    const filters = [
        createCentreCropFilter(width / height),
        ...listConversionFilters(source, width, height),
        ...(request.isRotated ? ['transpose=cclock'] : []),
    ];
    return [
        ...getDecodeArguments(source, request.startMs, filters),
        ...toArguments({
            'frames:v': request.frameCount,
            'codec:v': 'libx264',
            preset: 'veryfast',
            'b:v': request.bitrateBps,
            'x264-params': [`keyint=${keyframeInterval}`, ...X264_PARAMETERS].join(':'),
            progress: 'pipe:1',
            stats_period: 0.1,
            movflags: 'faststart',
            f: 'mp4',
        }),
    ];
}

export function getFrameArguments(source: Source, { timeMs, maxSize }: FrameRequest): string[] {
    const { width, height } = source.info;
    const scale = Math.min(1, maxSize / Math.max(width, height));
    const scaleEdge = (edge: number): number => Math.max(1, Math.round(edge * scale));
    const filters = [
        ...listConversionFilters(source, scaleEdge(width), scaleEdge(height)),
        ...BT709_TO_JPEG_FILTERS,
    ];
    return [
        ...getDecodeArguments(source, timeMs, filters),
        ...toArguments({ 'frames:v': 1, 'q:v': 3, f: 'mjpeg' }),
    ];
}
