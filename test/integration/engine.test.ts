import { MoshError } from '@mosh-engine';

import { decodeFrameHashes, decodeThumbnails, getDifference, probeFile } from '../support/ffmpeg';
import { expectValidExport } from './support/referenceMaterial';
import {
    buildRequest,
    createClip,
    createEngine,
    generateVideo,
    getOutputPath,
} from './support/workspace';
import { ffmpegTranscoder } from '../../dev/node/ffmpegTranscoder';

let request;
let exportPath;

beforeAll(async () => {
    const clips = ['testsrc2', 'mandelbrot'].map((source) =>
        createClip(
            generateVideo(
                `${source}=s=640x360:r=30,trim=end=2,noise=alls=20:allf=t,format=yuv420p`,
            ),
            2000,
        ),
    );
    request = buildRequest({ clips, transition: { mode: 'stutter' }, width: 360, height: 640 });
    exportPath = await getOutputPath(createEngine().render(request));
});

it('exports the pixels of an unchanged preview without encoding', async () => {
    const encodeSegment = jest.fn(ffmpegTranscoder.encodeSegment);
    const engine = createEngine({ ...ffmpegTranscoder, encodeSegment });
    const previewPath = await getOutputPath(engine.render({ ...request, previewOnly: true }));
    encodeSegment.mockClear();

    const path = await getOutputPath(engine.render(request));

    expect(encodeSegment).not.toHaveBeenCalled();
    expect(decodeFrameHashes(path)).toEqual(decodeFrameHashes(previewPath));
});

it.each([50, 80])("shows the export's pixels in a frameRange that ends at %i", async (end) => {
    const options = { frameRange: { start: 24, end } };

    const path = await getOutputPath(
        createEngine().render({ ...request, previewOnly: true }, options),
    );

    expect(decodeFrameHashes(path)).toEqual(decodeFrameHashes(exportPath).slice(0, end));
});

it('carries no metadata of the sources', () => {
    const listTagNames = (path) => Object.keys(probeFile(path).format.tags).sort();

    expect(listTagNames(request.clips[0].path)).toEqual(
        expect.arrayContaining(['location', 'title']),
    );
    expect(listTagNames(exportPath)).toEqual([
        'compatible_brands',
        'creation_time',
        'major_brand',
        'minor_version',
    ]);
});

it('plays upright after the encoder rejects the portrait size', async () => {
    const encodeSegment = (segment, options) =>
        segment.isRotated
            ? ffmpegTranscoder.encodeSegment(segment, options)
            : Promise.reject(new MoshError('UNSUPPORTED_SIZE', 'height exceeds width'));

    const path = await getOutputPath(
        createEngine({ ...ffmpegTranscoder, encodeSegment }).render(request),
    );

    expectValidExport(path, { size: '360x640', frames: 99, keyframes: [0] });
    expect(
        getDifference(decodeThumbnails(path)[10], decodeThumbnails(exportPath)[10]),
    ).toBeLessThan(3);
});

it('makes a scrub proxy with the frames of the preview and a keyframe every half second', async () => {
    const engine = createEngine();
    const clips = [createClip(generateVideo('testsrc2=s=320x180:r=24:d=9,scroll=h=0.05'), 9000)];
    const longRequest = buildRequest({ clips, previewOnly: true });
    const previewPath = await getOutputPath(engine.render(longRequest));

    const path = await engine.createScrubProxy(
        longRequest,
        previewPath,
        new AbortController().signal,
    );

    expectValidExport(path, {
        frames: 216,
        keyframes: Array.from({ length: 18 }, (_, index) => 12 * index),
    });
    expect(
        getDifference(decodeThumbnails(path)[200], decodeThumbnails(previewPath)[200]),
    ).toBeLessThan(3);
});
