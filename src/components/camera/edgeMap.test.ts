import { range } from 'es-toolkit';

import { loadSkia, Skia } from './__tests__/headlessSkia';
import { createImage, createPaint, createPixelReader } from './__tests__/pixels';
import { createEdgeMap } from './edgeMap';

jest.mock('@shopify/react-native-skia', () => jest.requireActual('./__tests__/headlessSkia'));
jest.mock('twrnc', () => ({ create: jest.fn() }));

// An edge map takes seconds on the CPU, so one frame holds every case, each in a horizontal band.
const BAND_HEIGHT = 120;
const BANDS = {
    contrasting: { left: 'black', right: 'white' },
    dark: { left: '#050505', right: '#1c1c1c' },
    bright: { left: '#e8e8e8', right: 'white' },
    isoluminant: { left: '#ff0000', right: '#008200' },
    noisy: { left: '#404040', right: '#b0b0b0' },
};
const CROP_X = 280;
/** In the square crop, which has the edge map's size. */
const EDGE_X = 200;

let edgeMap;
let getPixel;

function getBandTop(name) {
    return Object.keys(BANDS).indexOf(name) * BAND_HEIGHT;
}

function drawBands(canvas) {
    for (const [name, { left, right }] of Object.entries(BANDS)) {
        const rect = { x: 0, y: getBandTop(name), width: 1280, height: 720 };
        canvas.drawRect(rect, createPaint(left));
        canvas.drawRect({ ...rect, x: CROP_X + EDGE_X }, createPaint(right));
    }
    const noisePaint = Skia.Paint();
    noisePaint.setShader(Skia.Shader.MakeFractalNoise(0.2, 0.2, 2, 1, 0, 0));
    canvas.drawRect({ x: 0, y: getBandTop('noisy'), width: 1280, height: 720 }, noisePaint);
}

function listLineColumns(y) {
    return range(720).filter((x) => {
        const [, green, , alpha] = getPixel(x, y);
        return green > 128 && alpha > 128;
    });
}

beforeAll(async () => {
    await loadSkia();
    const frame = createImage({ width: 1280, height: 720 }, 'black', drawBands);
    edgeMap = createEdgeMap(frame, { width: 360, height: 360 });
    getPixel = createPixelReader(edgeMap);
});

it.each(Object.keys(BANDS))('draws one thin line on the edge of a %s scene', (name) => {
    const columns = listLineColumns(getBandTop(name) + BAND_HEIGHT / 2);

    expect(columns).toContain(EDGE_X);
    expect(columns.filter((x) => Math.abs(x - EDGE_X) > 2)).toEqual([]);
});

it('leaves flat areas transparent', () => {
    expect([getPixel(100, 60)[3], getPixel(500, 60)[3]]).toEqual([0, 0]);
});

it('draws lines on less than 0.5% of a noisy area', () => {
    const rows = range(getBandTop('noisy') + 20, 700);

    const linePixels = rows.flatMap(listLineColumns).filter((x) => x >= 220);

    expect(linePixels.length / (rows.length * 500)).toBeLessThan(0.005);
});

it('draws lines in the accent colour', () => {
    expect(getPixel(EDGE_X, 60)).toEqual([0xd6, 0xff, 0x3d, 0xff]);
});

it('darkens a white camera picture on both sides of a line', () => {
    const getBlendedPixel = createPixelReader(
        createImage(edgeMap.getImageInfo(), 'white', (canvas) => canvas.drawImage(edgeMap, 0, 0)),
    );

    expect(getBlendedPixel(EDGE_X - 3, 60)[1]).toBeLessThan(200);
    expect(getBlendedPixel(EDGE_X + 2, 60)[1]).toBeLessThan(200);
});
