import { fireEvent, screen } from '@testing-library/react-native';
import Sortable from 'react-native-sortables';

import { dragGesture, getPlayer, listCardLabels, playTo } from '../support/controls';
import {
    advanceTime,
    pressButton,
    renderEditor,
    selectOption,
    setAppState,
} from '../support/renderApp';
import { deleteSource, getStoredProject } from '../support/storedProjects';
import { createTestServices } from '../support/testServices';

const THREE_CLIPS = {
    videos: [{ durationMs: 2000 }, { durationMs: 3000 }, { durationMs: 5000 }],
    transitions: [{ mode: 'cut' }, { mode: 'flow' }],
};

async function moveCard(clipNumber, actionName) {
    const card = screen.getByRole('button', { name: new RegExp(`^Clip ${clipNumber},`) });
    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime();
}

it('plays the rendered sequence', async () => {
    await renderEditor(THREE_CLIPS);

    expect(getPlayer()).toMatchObject({
        source: expect.stringContaining('/previews/'),
        playing: true,
    });
});

it('refreshes the preview after an edit, and keeps its position', async () => {
    await renderEditor(THREE_CLIPS);
    const previousSource = getPlayer().source;
    playTo(4);

    await moveCard(3, 'moveEarlier');

    expect(getPlayer().source).not.toBe(previousSource);
    expect(getPlayer().currentTime).toBeCloseTo(4);
});

it('holds the last picture under the progress of the next render', async () => {
    const { services } = await renderEditor(THREE_CLIPS);
    const { source } = getPlayer();
    services.engine.updateSettings({ stepDelayMs: 1000 });

    await moveCard(3, 'moveEarlier');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(getPlayer()).toMatchObject({ source, playing: false });
});

it('plays the source of the clip under the playhead in Clip mode', async () => {
    const { project } = await renderEditor(THREE_CLIPS);
    playTo(4);

    await selectOption('Clip');

    expect(getPlayer().source).toContain(project.clips[1].sourcePath);
});

it('does not re-render the card strip during playback', async () => {
    await renderEditor(THREE_CLIPS);
    Sortable.Grid.mockClear();

    for (const seconds of [1, 4, 8]) playTo(seconds);

    expect(screen.getByText(/^0:08\.0/)).toBeOnTheScreen();
    expect(Sortable.Grid).not.toHaveBeenCalled();
});

it('seeks to the scrubbed position', async () => {
    await renderEditor({ videos: [{}, {}] });

    await dragGesture('scrubber', 225);

    expect(getPlayer().currentTime).toBeCloseTo(6);
});

it('moves a card together with its transition', async () => {
    await renderEditor(THREE_CLIPS);

    await moveCard(3, 'moveEarlier');

    expect(listCardLabels()).toEqual(['Clip 1, 2.0 s', 'Clip 2, 5.0 s', 'Clip 3, 3.0 s']);
    expect(screen.getByRole('button', { name: 'Transition into clip 2: Flow' })).toBeOnTheScreen();
});

it('undoes and redoes from the header', async () => {
    await renderEditor(THREE_CLIPS);
    await moveCard(1, 'moveLater');

    await pressButton('Undo');
    expect(listCardLabels()[0]).toBe('Clip 1, 2.0 s');

    await pressButton('Redo');
    expect(listCardLabels()[0]).toBe('Clip 1, 3.0 s');
});

it('shows a failed save and keeps the saved order', async () => {
    const { services } = await renderEditor(THREE_CLIPS);
    services.records.setRecord = () => {
        throw new Error('write failed');
    };

    await moveCard(1, 'moveLater');

    expect(screen.getByText('Your change wasn’t saved')).toBeOnTheScreen();
    expect(listCardLabels()[0]).toBe('Clip 1, 2.0 s');
});

it('retries a failed preview', async () => {
    const services = createTestServices();
    services.engine.updateSettings({ previewErrorCode: 'ENCODE_FAILED' });
    await renderEditor(THREE_CLIPS, services);
    expect(screen.getByText('ENCODE_FAILED')).toBeOnTheScreen();

    services.engine.updateSettings({ previewErrorCode: undefined });
    await pressButton('Try again');

    expect(getPlayer().playing).toBe(true);
});

it('names the clip whose source cannot be decoded', async () => {
    const services = createTestServices();
    services.engine.updateSettings({ previewErrorCode: 'SOURCE_UNREADABLE' });

    await renderEditor(THREE_CLIPS, services);

    expect(screen.getByText('Clip 3: The file is damaged or isn’t a video.')).toBeOnTheScreen();
});

it('marks a missing source and renders without it', async () => {
    const { services, project } = await renderEditor(THREE_CLIPS);
    const render = jest.spyOn(services.engine, 'render');

    await setAppState('background');
    deleteSource(services, project.clips[1]);
    await setAppState('active');

    expect(listCardLabels()[1]).toBe('Clip 2, Missing source');
    expect(render.mock.lastCall[0].clips).toMatchObject([{ trimOutMs: 2000 }, { trimOutMs: 5000 }]);
});

it('refuses to render a project over 30 minutes', async () => {
    const { services } = await renderEditor({ videos: [{ durationMs: 1_800_000 }, {}] });
    const render = jest.spyOn(services.engine, 'render');

    await selectOption('Sequence');

    expect(screen.getByText(/Trim away 0:04/)).toBeOnTheScreen();
    expect(render).not.toHaveBeenCalled();
});

it('hints at the badge while every join is a Cut', async () => {
    await renderEditor({ videos: [{}, {}] });

    expect(screen.getByText('Tap a Cut badge to melt')).toBeOnTheScreen();
});

it('saves the aspect and quality of an empty project', async () => {
    const { services, project } = await renderEditor();

    await pressButton(/Aspect and quality/);
    await selectOption('Square 1:1');
    await selectOption('Low');

    expect(getStoredProject(services, project.id)).toMatchObject({
        exportAspect: 'square',
        exportQuality: 'low',
        exportBitrateMbps: 4,
    });
});

it('takes the cover from the preview without counting that as an edit', async () => {
    const { services, project } = await renderEditor(THREE_CLIPS);

    await advanceTime(1000);

    expect(getStoredProject(services, project.id)).toMatchObject({
        thumbnailPath: expect.stringContaining('/cover-'),
        updatedAt: project.updatedAt,
    });
});

it('pauses playback in the background', async () => {
    await renderEditor(THREE_CLIPS);

    await setAppState('background');

    expect(getPlayer().playing).toBe(false);
});
