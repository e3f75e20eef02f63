import { getDeviceRotation, getGuideSize } from './cameraGeometry';
import { ASPECTS, getOutputSize } from './exportSettings';

const VIEWFINDER_SIZE = { width: 360, height: 640 };
const PIXELS_PER_POINT = 3;

describe.each([
    [0, { width: 1080, height: 1920 }],
    [90, { width: 1920, height: 1080 }],
    [180, { width: 1080, height: 1920 }],
    [270, { width: 1920, height: 1080 }],
])('getGuideSize at %d degrees', (rotationDeg, takeSize) => {
    it.each(Object.keys(ASPECTS))('equals the crop of the take in a %s export', (aspect) => {
        const output = getOutputSize([takeSize], aspect);
        const cropScale = Math.min(takeSize.width / output.width, takeSize.height / output.height);

        const guideSize = getGuideSize(VIEWFINDER_SIZE, ASPECTS[aspect].ratio, rotationDeg);

        expect(guideSize.width * PIXELS_PER_POINT).toBeCloseTo(output.width * cropScale);
        expect(guideSize.height * PIXELS_PER_POINT).toBeCloseTo(output.height * cropScale);
    });
});

describe('getDeviceRotation', () => {
    it.each([
        ['upright', { x: 0.1, y: 0.95 }, 0],
        ['on its left edge', { x: 1, y: 0 }, 90],
        ['upside down', { x: 0, y: -1 }, 180],
        ['on its right edge', { x: -1, y: 0 }, 270],
        ['flat', { x: 0.1, y: 0.1 }, undefined],
        ['diagonal', { x: 0.7, y: 0.7 }, undefined],
    ])('classifies a phone that is %s', (_posture, up, expectedDeg) => {
        expect(getDeviceRotation(up)).toBe(expectedDeg);
    });
});
