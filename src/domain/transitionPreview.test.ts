import { DEFAULT_TRANSITION, planFrames } from '@mosh-engine';

import { describeTransition, getTransitionRanges } from './transitionPreview';

const JOIN_FRAME = 96;
const RETURN = { colourMode: 'returnPicture' };

function planJoin(settings, incomingMs = 10_000) {
    const { clips, frameCount } = planFrames({
        clips: [4000, incomingMs].map((trimOutMs) => ({ trimInMs: 0, trimOutMs })),
        transitions: [{ ...DEFAULT_TRANSITION, ...settings }],
    });
    return { sentence: describeTransition(clips[1]), ...getTransitionRanges(clips[1], frameCount) };
}

it('previews 2 s on either side of the join', () => {
    expect(planJoin({ mode: 'flow' }).join).toEqual({
        start: JOIN_FRAME - 48,
        end: JOIN_FRAME + 48,
    });
});

it('ends the preview with the sequence', () => {
    expect(planJoin({ mode: 'cut' }, 500).effect.end).toBe(JOIN_FRAME + 12);
});

it('extends to 1 s past the return', () => {
    expect(planJoin({ mode: 'flow', ...RETURN, returnAfterMs: 4000 }).effect.end).toBe(
        JOIN_FRAME + 95 + 24,
    );
});

it('extends to 1 s past the repeats', () => {
    expect(planJoin({ mode: 'repeat', repeatLengthMs: 1000, repeatCount: 3 }).effect.end).toBe(
        JOIN_FRAME + 96 + 24,
    );
});

it.each([
    [{ mode: 'cut' }, 'Cuts straight to the clean picture'],
    [{ mode: 'flow', flowStrength: 0 }, 'Too brief to melt, so it plays as a cut'],
    [{ mode: 'flow' }, 'Melts for 10.0 s, to the end of the clip'],
    [{ mode: 'flow', flowStrength: 50, ...RETURN }, 'Melts for 1.0 s, then the picture returns'],
    [{ mode: 'stutter' }, 'Doubles 4 frames, then melts to the end of the clip'],
    [
        { mode: 'repeat', repeatLengthMs: 500, repeatCount: 2, ...RETURN, returnAfterMs: 1000 },
        'Repeats 0.5 s × 2; the picture returns after 1.5 s',
    ],
])('describes %j', (settings, expected) => {
    expect(planJoin(settings).sentence).toBe(expected);
});
