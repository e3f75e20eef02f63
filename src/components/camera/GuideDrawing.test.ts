import { createElement } from 'react';

import { loadSkia } from './__tests__/headlessSkia';
import { createImage, createPaint, createPixelReader, renderElement } from './__tests__/pixels';
import { GuideDrawing } from './GuideDrawing';

jest.mock('@shopify/react-native-skia', () => jest.requireActual('./__tests__/headlessSkia'));
jest.mock('twrnc', () => ({ create: jest.fn() }));

const VIEWFINDER_SIZE = { width: 90, height: 160 };
const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];
const RED = [255, 0, 0, 255];

beforeAll(loadSkia);

/** Draws the guide over a black camera picture. */
async function renderGhost(frame, options) {
    const element = createElement(GuideDrawing, {
        frame,
        viewfinderSize: VIEWFINDER_SIZE,
        mode: 'ghost',
        ghostOpacity: 1,
        exportRatio: 9 / 16,
        rotationDeg: 0,
        ...options,
    });
    return createPixelReader(await renderElement(element, VIEWFINDER_SIZE, 'black'));
}

function createLandscapeFrame(redRect) {
    return createImage({ width: 320, height: 180 }, 'white', (canvas) =>
        canvas.drawRect(redRect, createPaint('red')),
    );
}

it.each([0.1, 0.4, 0.9])('blends Ghost into the picture at opacity %d', async (ghostOpacity) => {
    const getPixel = await renderGhost(createImage(VIEWFINDER_SIZE, 'white'), { ghostOpacity });

    expect(getPixel(45, 80)[0] / 255).toBeCloseTo(ghostOpacity, 2);
});

it('draws the centre square of the frame over the centre square of the picture', async () => {
    const frame = createLandscapeFrame({ x: 70, y: 0, width: 180, height: 180 });

    const getPixel = await renderGhost(frame, { exportRatio: 1 });

    expect([getPixel(0, 35), getPixel(89, 124)]).toEqual([RED, RED]);
    expect([getPixel(0, 34), getPixel(89, 125)]).toEqual([BLACK, BLACK]);
});

it.each([
    [90, { topRight: RED, bottomLeft: WHITE }],
    [270, { topRight: WHITE, bottomLeft: RED }],
])('keeps the frame upright for a phone rotated by %d degrees', async (rotationDeg, expected) => {
    const frame = createLandscapeFrame({ x: 0, y: 0, width: 40, height: 40 });

    const getPixel = await renderGhost(frame, { exportRatio: 16 / 9, rotationDeg });

    expect({ topRight: getPixel(88, 1), bottomLeft: getPixel(1, 158) }).toEqual(expected);
});
