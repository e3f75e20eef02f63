import { getCoverFrame } from './cover';
import { updateTransition } from './edits';
import { findClipAtTime, getSequence, isRenderable } from './sequence';
import { buildProject } from '../../test/support/factories';

function addFlow(project, clipIndex) {
    return updateTransition(project, project.clips[clipIndex].id, { mode: 'flow' });
}

it('leaves out a missing clip together with its transition', () => {
    const project = addFlow(buildProject([{}, {}, {}]), 2);

    const sequence = getSequence(project, [project.clips[1].id]);

    expect(sequence.clips).toEqual([project.clips[0], project.clips[2]]);
    expect(sequence.transitions).toMatchObject([{ mode: 'flow' }]);
});

it.each([
    [[], false],
    [[1_800_000], true],
    [[1_799_501, 500], false],
])('isRenderable for the durations %j is %s', (durationsMs, expected) => {
    const project = buildProject(durationsMs.map((durationMs) => ({ durationMs })));

    expect(isRenderable(getSequence(project))).toBe(expected);
});

it.each([
    [3999, 0],
    [4000, 1],
    [9000, 1],
])('finds the clip at %d ms', (timeMs, expectedOrder) => {
    expect(findClipAtTime(getSequence(buildProject([{}, {}])), timeMs).order).toBe(expectedOrder);
});

it('takes the cover from inside the first moshed range', () => {
    const { plan } = getSequence(addFlow(buildProject([{}, {}, {}]), 2));

    expect(getCoverFrame(plan)).toBe(192 + 57);
});

it('takes the cover from frame 0 if the moshed range is far from a keyframe', () => {
    const { plan } = getSequence(addFlow(buildProject([{ durationMs: 600_000 }, {}]), 1));

    expect(getCoverFrame(plan)).toBe(0);
});
