import { getTrimmedDurationMs, toFrames } from '@mosh-engine';
import { assert, constantFrom, double, integer, property } from 'fast-check';

import { getLastFrameTimeMs, getTrimWindow, shiftTrim, stepTrim } from './trim';

const TRIM = { trimInMs: 2000, trimOutMs: 5000 };

it.each([
    ['out', -2700, { trimInMs: 2000, trimOutMs: 2500 }],
    ['out', 9000, { trimInMs: 2000, trimOutMs: 10_000 }],
    ['in', 2900, { trimInMs: 4500, trimOutMs: 5000 }],
    ['in', -9000, { trimInMs: 0, trimOutMs: 5000 }],
    ['selection', 9000, { trimInMs: 7000, trimOutMs: 10_000 }],
    ['selection', -9000, { trimInMs: 0, trimOutMs: 3000 }],
])('clamps a shift of %s by %d ms', (target, deltaMs, expected) => {
    expect(shiftTrim(TRIM, target, deltaMs, 10_000)).toEqual(expected);
});

it('returns a valid integer trim for any shift', () => {
    const shifts = [
        constantFrom('in', 'out', 'selection'),
        double({ min: -2e4, max: 2e4, noNaN: true }),
    ];
    assert(
        property(...shifts, (target, deltaMs) => {
            const { trimInMs, trimOutMs } = shiftTrim(TRIM, target, deltaMs, 10_000);

            expect([trimInMs, trimOutMs].every(Number.isInteger)).toBe(true);
            expect(trimInMs).toBeGreaterThanOrEqual(0);
            expect(trimOutMs).toBeGreaterThanOrEqual(trimInMs + 500);
            expect(trimOutMs).toBeLessThanOrEqual(10_000);
        }),
        { seed: 1 },
    );
});

it.each([
    ['in', -1, 1],
    ['in', 1, -1],
    ['out', -1, -1],
    ['out', 1, 1],
])(
    'a step of %s in direction %d changes the frame count by %d',
    (edge, direction, expectedChange) => {
        assert(
            property(integer({ min: 2600, max: 9000 }), (trimOutMs) => {
                const trim = { trimInMs: 2000, trimOutMs };

                const steppedTrim = stepTrim(trim, edge, direction, 10_000);

                expect(toFrames(getTrimmedDurationMs(steppedTrim))).toBe(
                    toFrames(getTrimmedDurationMs(trim)) + expectedChange,
                );
            }),
            { seed: 1 },
        );
    },
);

it('shows a short source whole', () => {
    expect(getTrimWindow({ trimInMs: 0, trimOutMs: 500 }, 4000)).toEqual({
        startMs: 0,
        endMs: 4000,
    });
});

it('zooms to 10 s around a 1 s selection of a 10-minute source', () => {
    expect(getTrimWindow({ trimInMs: 300_000, trimOutMs: 301_000 }, 600_000)).toEqual({
        startMs: 295_500,
        endMs: 305_500,
    });
});

it('keeps the zoomed window inside the source', () => {
    expect(getTrimWindow({ trimInMs: 599_000, trimOutMs: 600_000 }, 600_000)).toEqual({
        startMs: 590_000,
        endMs: 600_000,
    });
});

it('places the last frame on the 24 fps grid that starts at trimInMs', () => {
    expect(getLastFrameTimeMs({ trimInMs: 110, trimOutMs: 2120 })).toBeCloseTo(110 + 47_000 / 24);
});
