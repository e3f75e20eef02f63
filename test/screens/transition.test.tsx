import { listKeyframes, planFrames } from '@mosh-engine';
import { fireEvent, screen } from '@testing-library/react-native';

import { dragSlider, getPlayer, playTo } from '../support/controls';
import { advanceTime, pressButton, renderEditor, selectOption } from '../support/renderApp';
import { deleteSource, getStoredProject } from '../support/storedProjects';

/** Opens the last transition of a project of 4 s clips. */
async function renderTransition(...transitions) {
    const videos = [{}, ...transitions.map(() => ({}))];
    const { services, project } = await renderEditor({ videos, transitions });
    await pressButton(new RegExp(`^Transition into clip ${videos.length}:`));
    return {
        render: jest.spyOn(services.engine, 'render'),
        getStoredTransitions: () => getStoredProject(services, project.id).transitions,
    };
}

it('acceptance check 6: Flow 100 with the previous colours previews a sequence with no keyframe in clip 2', async () => {
    const { render } = await renderTransition({ mode: 'cut' });

    await selectOption('Flow');
    await pressButton('Back');

    expect(listKeyframes(planFrames(render.mock.lastCall[0]))).toEqual([0]);
    expect(getPlayer().playing).toBe(true);
});

it('acceptance check 7: a return at 1 s previews a keyframe 1 s after the join', async () => {
    const { render } = await renderTransition({ mode: 'flow' });

    await selectOption('Let picture return');
    await dragSlider('Return after', 1000);

    expect(listKeyframes(planFrames(render.mock.lastCall[0]))).toEqual([0, 96 + 23]);
    expect(screen.getByText('Melts for 1.0 s, then the picture returns')).toBeOnTheScreen();
});

it.each([
    ['flow', 'Strength', 'flowStrength', 40],
    ['stutter', 'Repeated frames', 'stutterFrames', 7],
    ['repeat', 'Length', 'repeatLengthMs', 800],
    ['repeat', 'Repeats', 'repeatCount', 5],
])('saves the %s control "%s" as %s', async (mode, label, field, value) => {
    const { getStoredTransitions } = await renderTransition({ mode });

    await dragSlider(label, value);

    expect(getStoredTransitions()[0][field]).toBe(value);
});

it('renders once per drag of a control', async () => {
    const { render } = await renderTransition({ mode: 'flow' });

    await dragSlider('Strength', 90, 80, 70);

    expect(render).toHaveBeenCalledTimes(1);
});

it('hides the colour options for Cut', async () => {
    await renderTransition({ mode: 'cut' });

    expect(screen.queryByRole('radio', { name: 'Keep previous colours' })).toBeNull();
});

it('plays 2 s on either side of the join, in a file that starts at the preceding keyframe', async () => {
    await renderTransition({ mode: 'cut' }, { mode: 'flow', colourMode: 'returnPicture' });
    playTo(5);

    await pressButton('Preview transition');
    expect(getPlayer().currentTime).toBeCloseTo(2);

    playTo(6);
    expect(getPlayer().playing).toBe(false);
});

it('ignores a time that the player reported before "Preview transition" moved it', async () => {
    await renderTransition({ mode: 'flow', colourMode: 'returnPicture' });
    playTo(6.5);
    await pressButton('Preview transition');

    playTo(6.54);

    expect(getPlayer().playing).toBe(true);
});

it('adjusts a slider by one step for a screen reader', async () => {
    const { getStoredTransitions } = await renderTransition({ mode: 'stutter' });

    fireEvent(screen.getByLabelText('Repeated frames'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
    });
    await advanceTime();

    expect(getStoredTransitions()[0].stutterFrames).toBe(5);
});

it('plays on past the return after a tap on the picture', async () => {
    await renderTransition({ mode: 'flow', colourMode: 'returnPicture' });
    await pressButton('Preview transition');

    await pressButton('Play the whole transition');
    playTo(6.5);

    expect(getPlayer()).toMatchObject({ playing: true, currentTime: 6.5 });
});

it('applies the transition to every join', async () => {
    const settings = { mode: 'stutter', stutterFrames: 7 };
    const { getStoredTransitions } = await renderTransition({ mode: 'cut' }, settings);

    await pressButton('Apply to all');

    expect(getStoredTransitions()).toMatchObject([settings, settings]);
});

it('explains a transition next to a missing source', async () => {
    const { services, project } = await renderEditor({ videos: [{}, {}] });
    deleteSource(services, project.clips[0]);

    await pressButton(/^Transition into clip 2:/);

    expect(screen.getByRole('heading', { name: 'Missing source' })).toBeOnTheScreen();
});
