import { DEFAULT_TRANSITION } from '@mosh-engine';

import {
    getTransitionSettings,
    moveClip,
    removeClip,
    setAllTransitions,
    updateTransition,
} from './edits';
import { getSequence } from './sequence';
import { buildProject } from '../../test/support/factories';

function buildFlowIntoSecondClip() {
    const project = buildProject([{}, {}, {}]);
    const clipId = project.clips[1].id;
    return { project: updateTransition(project, clipId, { mode: 'flow' }), clipId };
}

function listModes(project) {
    return getSequence(project).transitions.map(({ mode }) => mode);
}

it('creates a default transition for every appended clip but the first', () => {
    const { clips, transitions } = buildProject([{}, {}]);

    expect(transitions).toMatchObject([{ ...DEFAULT_TRANSITION, toClipId: clips[1].id }]);
});

it('moves a transition with its incoming clip', () => {
    const { project, clipId } = buildFlowIntoSecondClip();

    expect(listModes(moveClip(project, clipId, 2))).toEqual(['cut', 'flow']);
});

it('ignores the transition of the clip that becomes first', () => {
    const { project, clipId } = buildFlowIntoSecondClip();

    expect(listModes(moveClip(project, clipId, 0))).toEqual(['cut', 'cut']);
});

it('restores that transition when the clip moves back', () => {
    const { project, clipId } = buildFlowIntoSecondClip();

    const movedProject = moveClip(moveClip(project, clipId, 0), clipId, 1);

    expect(getTransitionSettings(movedProject, clipId).mode).toBe('flow');
});

it('renumbers the clips after a removal', () => {
    const { project, clipId } = buildFlowIntoSecondClip();

    expect(removeClip(project, clipId).clips.map(({ order }) => order)).toEqual([0, 1]);
});

it('removes a transition with its incoming clip', () => {
    const { project, clipId } = buildFlowIntoSecondClip();

    expect(removeClip(project, clipId).transitions).toMatchObject([{ mode: 'cut' }]);
});

it('copies settings to every join', () => {
    const settings = { ...DEFAULT_TRANSITION, mode: 'repeat', repeatCount: 5 };

    const project = setAllTransitions(buildProject([{}, {}, {}]), settings);

    expect(getSequence(project).transitions).toEqual([settings, settings]);
});
