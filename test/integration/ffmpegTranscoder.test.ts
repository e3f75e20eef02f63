import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { range } from 'es-toolkit';

import { decodeThumbnails, getDifference, probeFile, runFfmpeg } from '../support/ffmpeg';
import { createPath, encodeSegment, extractFrame, generateVideo } from './support/workspace';
import { ffmpegTranscoder } from '../../dev/node/ffmpegTranscoder';

const LUMA_STEP = 3;

/** 60 frames whose brightness encodes their index. */
function generateCounter(fps, extension = '.mp4', filter = 'null') {
    const source = `color=s=160x160:r=${fps},trim=end_frame=60,format=yuv420p`;
    return generateVideo(
        `${source},geq=lum=16+${LUMA_STEP}*N:cb=128:cr=128,${filter}`,
        createPath(extension),
    );
}

function readCounter(path) {
    return decodeThumbnails(path).map(([, green]) => Math.round((green * 219) / 255 / LUMA_STEP));
}

describe('timing', () => {
    it.each([
        [24, '.mp4', 0],
        [24, '.mkv', 1000 / 24],
        [30, '.mp4', 660],
        [60, '.mov', 310],
        [10, '.mp4', 2050],
        [30, '.mp4', 60_000],
    ])(
        'selects the displayed frames of a %i fps %s file from %d ms, and holds the last',
        async (fps, extension, startMs) => {
            const sourcePath = generateCounter(fps, extension);

            const path = await encodeSegment({ sourcePath, startMs, frameCount: 40 });

            const getDisplayedIndex = (index) =>
                Math.floor((startMs / 1000 + index / 24) * fps + 1e-6);
            expect(readCounter(path)).toEqual(
                range(40).map((index) => Math.min(59, getDisplayedIndex(index))),
            );
        },
    );

    it('starts within a gap of a variable frame rate', async () => {
        const sourcePath = generateCounter(24, '.mp4', "select='not(between(n,11,29))'");

        const path = await encodeSegment({ sourcePath, startMs: 1125, frameCount: 5 });

        expect(readCounter(path)).toEqual([10, 10, 10, 30, 31]);
    });

    it('counts time from the first frame of a track that starts late', async () => {
        const sourcePath = generateCounter(24, '.mkv', 'setpts=PTS+5/TB');

        const path = await encodeSegment({ sourcePath, startMs: 2000, frameCount: 3 });

        expect(readCounter(path)).toEqual([48, 49, 50]);
    });

    it.each([
        [0, 0],
        [1190, 35],
        [5000, 59],
    ])('extracts at %i ms the frame %i', async (timeMs, frameIndex) => {
        const path = await extractFrame({ sourcePath: generateCounter(30), timeMs });

        expect(readCounter(path)).toEqual([frameIndex]);
    });
});

describe('colour', () => {
    function generateColour(colour, matrix, range, tags) {
        const conversion = `scale=out_color_matrix=${matrix}:out_range=${range},format=yuv420p`;
        return generateVideo(
            `color=${colour}:s=160x160:d=1,format=rgb24,${conversion},setparams=range=${range}:${tags}`,
        );
    }

    const BT2020 = 'colorspace=bt2020nc:color_primaries=bt2020';

    // The HDR greys are 26 nits, the 18 % grey card of ITU-R BT.2408.
    it.each([
        ['BT.601', ['0x20c040', 'bt601', 'tv', 'colorspace=smpte170m'], [32, 192, 64]],
        ['full range', ['0x20c040', 'bt709', 'pc', 'colorspace=bt709'], [32, 192, 64]],
        [
            'Display P3',
            ['0x80a060', 'bt709', 'tv', 'colorspace=bt709:color_primaries=smpte432'],
            [119, 161, 87],
        ],
        ['HLG', ['0x616161', 'bt2020', 'tv', `${BT2020}:color_trc=arib-std-b67`], [103, 103, 103]],
        ['PQ', ['0x616161', 'bt2020', 'tv', `${BT2020}:color_trc=smpte2084`], [103, 103, 103]],
    ])('converts %s in segments and extracted frames', async (_title, source, expectedRgb) => {
        const sourcePath = generateColour(...source);

        const paths = [
            await encodeSegment({ sourcePath }),
            await extractFrame({ sourcePath, timeMs: 0 }),
        ];

        for (const path of paths) {
            expect(getDifference(expectedRgb, decodeThumbnails(path)[0])).toBeLessThan(3);
        }
    });
});

it('does not enlarge an extracted frame', async () => {
    const path = await extractFrame({ sourcePath: generateCounter(24), timeMs: 0, maxSize: 1000 });

    expect(probeFile(path).streams).toMatchObject([{ width: 160, height: 160 }]);
});

it('rejects with CANCELLED and leaves no file when aborted during an encode', async () => {
    const controller = new AbortController();
    const outputPath = createPath();
    const request = { sourcePath: generateCounter(24), outputPath, frameCount: 1e7 };
    const onProgress = (fraction) => fraction > 0 && controller.abort();

    const result = encodeSegment(request, { signal: controller.signal, onProgress });

    await expect(result).rejects.toMatchObject({ code: 'CANCELLED' });
    expect(existsSync(outputPath)).toBe(false);
});

describe('probeVideo', () => {
    const readVideo = () => readFileSync(generateVideo('testsrc2=d=2'));

    it.each([
        ['an empty file', 'SOURCE_UNREADABLE', () => ''],
        ['text', 'SOURCE_UNREADABLE', () => 'not a video\n'.repeat(500)],
        [
            'an image',
            'SOURCE_UNREADABLE',
            () => runFfmpeg`-f lavfi -i testsrc2 -frames 1 -f mjpeg -`,
        ],
        ['half of a video', 'SOURCE_UNREADABLE', () => readVideo().subarray(0, 100_000)],
        ['a video without its last bytes', 'SOURCE_UNREADABLE', () => readVideo().subarray(0, -10)],
        ['audio', 'NO_VIDEO_TRACK', () => runFfmpeg`-f lavfi -i sine=d=1 -c:a aac -f matroska -`],
        [
            'an unknown codec',
            'UNSUPPORTED_CODEC',
            () => Buffer.from(readVideo().toString('latin1').replaceAll('avc', 'zzz'), 'latin1'),
        ],
    ])('rejects %s with %s', async (_title, code, createContent) => {
        const path = createPath();
        writeFileSync(path, createContent());

        await expect(ffmpegTranscoder.probeVideo(path)).rejects.toMatchObject({ code });
    });

    it('rejects a missing file with SOURCE_MISSING', async () => {
        await expect(ffmpegTranscoder.probeVideo(createPath())).rejects.toMatchObject({
            code: 'SOURCE_MISSING',
        });
    });
});
