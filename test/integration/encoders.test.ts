import { join } from 'node:path';

import { planFrames } from '@mosh-engine';
import { range } from 'es-toolkit';

import { decodeFrameHashes, writeVideo } from '../support/ffmpeg';
import { describeWithVideos, expectValidExport, getVideoPath } from './support/referenceMaterial';
import {
    buildRequest,
    createClip,
    createEngine,
    createPath,
    createTransition,
    getLastEvent,
    getOutputPath,
} from './support/workspace';
import { passthroughTranscoder } from '../../dev/node/passthroughTranscoder';

/** The fades make x264 use weighted prediction. */
const SCENES = [
    'testsrc2=s=320x180:r=24,fade=in:0:30',
    'testsrc=s=320x180:r=24,scroll=h=0.01,fade=out:0:40',
];
const SCENE_WITH_CUT = 'testsrc2=s=320x180:r=24:d=0.5[a];smptebars=s=320x180:r=24[b];[a][b]concat';

function encodeWithX264(scene, parameters) {
    return writeVideo(createPath())`-f lavfi -i ${scene} -frames:v 24 -pix_fmt yuv420p -c:v libx264
        -x264-params bframes=0:scenecut=0:${parameters}`;
}

/** Four clips, alternating between the two paths, joined by Flow, Stutter and Repeat. */
function buildMoshRequest([firstPath, secondPath = firstPath], size = {}) {
    return buildRequest({
        clips: [firstPath, secondPath, firstPath, secondPath].map((path) => createClip(path, 1000)),
        transitions: ['flow', 'stutter', 'repeat'].map((mode) =>
            createTransition({ mode, repeatLengthMs: 500 }),
        ),
        ...size,
    });
}

const renderPassthrough = (request) => createEngine(passthroughTranscoder).render(request);

async function expectValidMosh(request, keyframes = [0]) {
    const path = await getOutputPath(renderPassthrough(request));

    expectValidExport(path, { frames: planFrames(request).frameCount, keyframes });
}

async function expectLosslessCut(paths, size = {}) {
    const clips = paths.map((path) => createClip(path, 1000));

    const path = await getOutputPath(
        renderPassthrough(buildRequest({ clips, transition: { mode: 'cut' }, ...size })),
    );

    expect(decodeFrameHashes(path)).toEqual(paths.flatMap(decodeFrameHashes));
}

async function expectUnsupported(request, element) {
    expect(await getLastEvent(renderPassthrough(request))).toMatchObject({
        code: 'UNSUPPORTED_ENCODER',
        message: expect.stringContaining(element),
    });
}

describeWithVideos('streams of real devices', () => {
    const buildDeviceRequest = (name, width, height) =>
        buildMoshRequest([getVideoPath(`encoders/${name}`)], { width, height });

    it.each([
        ['android-16-bit-frame-num-cavlc.mp4', 1280, 720],
        ['apple-software-encoder-8-slices.mov', 1440, 1080],
        ['exynos-galaxy-a54-high.mp4', 1920, 1080],
        ['iphone-5-high-2-slices.mov', 1920, 1080],
        ['iphone-6-baseline-cavlc.mov', 568, 320],
        ['iphone-6s-240fps-non-reference-p.mov', 1280, 720],
        ['qualcomm-xiaomi-mi-11-high.mp4', 1920, 1080],
    ])('moshes %s', (name, width, height) =>
        expectValidMosh(buildDeviceRequest(name, width, height)),
    );

    it.each([
        ['videotoolbox-b-pyramid.mp4', 1080, 1920, 'slice_type'],
        ['videotoolbox-probable-long-term-references.mp4', 854, 480, 'long_term_reference_flag'],
    ])('rejects %s', (name, width, height, element) =>
        expectUnsupported(buildDeviceRequest(name, width, height), element),
    );
});

describe.each([
    ['16 references', 'ref=16:weightp=0'],
    ['weighted prediction and list modification', 'ref=4:weightp=2'],
    ['weighted prediction in CAVLC', 'ref=3:weightp=1:cabac=0'],
    ['slices of limited size', 'slice-max-size=300'],
    [
        'delimiters, filler and in-band headers',
        'aud=1:repeat-headers=1:bitrate=900:vbv-maxrate=900:vbv-bufsize=200:nal-hrd=cbr',
    ],
    ['a different CABAC PPS per clip', 'crf=18', 'crf=30:no-deblock=1:chroma-qp-offset=3'],
    ['a different CAVLC PPS per clip', 'cabac=0:crf=18', 'cabac=0:crf=30:slices=3'],
    ['CABAC in one clip and CAVLC in the other', 'cabac=1', 'cabac=0'],
    ['a different level and VUI per clip', 'level=21', 'level=40:colorprim=bt709'],
])('x264 with %s', (_title, ...parameterLists) => {
    let paths;

    beforeAll(() => {
        paths = SCENES.map((scene, index) => encodeWithX264(scene, parameterLists.at(-index)));
    });

    it('keeps the pixels of both clips across a Cut', () => expectLosslessCut(paths));

    it('moshes in every mode', () => expectValidMosh(buildMoshRequest(paths)));
});

describe('x264', () => {
    it.each([
        ['scene-cut I frames', 'scenecut=80:min-keyint=100'],
        ['scene-cut IDR frames', 'scenecut=80:min-keyint=1'],
        ['periodic IDR frames', 'keyint=5'],
    ])('moshes through %s', (_title, parameters) => {
        const request = buildMoshRequest([encodeWithX264(SCENE_WITH_CUT, parameters)]);
        request.clips[0].path = encodeWithX264(SCENES[0], 'crf=23');

        return expectValidMosh(request);
    });

    it('marks no intra refresh frame as a keyframe', () =>
        expectValidMosh(buildMoshRequest([encodeWithX264(SCENES[0], 'intra-refresh=1:keyint=8')])));

    it('keeps I_PCM macroblocks aligned with 20 distinct CAVLC PPSs', () => {
        const noise = 'color=gray:s=64x48:r=24,noise=alls=100:allf=t';
        const paths = range(-10, 10).map((offset) =>
            encodeWithX264(noise, `cabac=0:psy=0:qp=1:chroma-qp-offset=${offset}`),
        );

        return expectLosslessCut(paths, { width: 64, height: 48 });
    });

    it.each([
        ['slice_type', ['bframes=2:b-adapt=0']],
        ['frame_mbs_only_flag', ['interlaced=1']],
        ['max_num_ref_frames', ['ref=1', 'ref=4']],
    ])('rejects an unsupported %s', (element, parameterLists) => {
        const paths = parameterLists.map((parameters) => encodeWithX264(SCENES[0], parameters));

        return expectUnsupported(buildMoshRequest(paths), element);
    });
});

const FFMPEG_DIRECTORY = process.env.FFMPEG_DIRECTORY;
const describeWithOpenH264 = FFMPEG_DIRECTORY ? describe : describe.skip;

describeWithOpenH264.each([
    ['constrained_baseline', 'cavlc', 1],
    ['high', 'cabac', 4],
])('OpenH264 %s with %s and %i slices', (profile, coder, sliceCount) => {
    let paths;

    beforeAll(() => {
        const ffmpegPath = join(FFMPEG_DIRECTORY, 'ffmpeg');
        paths = SCENES.map(
            (scene) => writeVideo(createPath(), ffmpegPath)`-f lavfi -i ${scene} -frames:v 24
                -pix_fmt yuv420p -c:v libopenh264 -profile:v ${profile} -coder ${coder}
                -slices ${sliceCount} -g 1000`,
        );
    });

    it('keeps the pixels of both clips across a Cut', () => expectLosslessCut(paths));

    it('moshes in every mode', () => expectValidMosh(buildMoshRequest(paths)));
});
