import { fireEvent, screen } from '@testing-library/react-native';

import { dragGesture, getPlayer, listCardLabels } from '../support/controls';
import { advanceTime, pressButton, renderEditor } from '../support/renderApp';
import { deleteSource, getStoredProject } from '../support/storedProjects';

async function renderClipDetail(video = { durationMs: 10_000 }) {
    const { services, project } = await renderEditor({ videos: [video] });
    await pressButton(/^Clip 1,/);
    return { getStoredClip: () => getStoredProject(services, project.id).clips[0] };
}

it('acceptance check 5: the out handle stops 0.5 s after the in handle', async () => {
    const { getStoredClip } = await renderClipDetail();

    await dragGesture('trim-out', -291);

    expect(getStoredClip()).toMatchObject({ trimInMs: 0, trimOutMs: 500 });
    expect(screen.getByText('0.5 s minimum')).toBeOnTheScreen();
});

it.each([
    ['trim-in', 90, 3],
    ['trim-out', -90, 7 - 1 / 24],
])('shows the frame at the dragged %s handle', async (testId, distance, expectedSeconds) => {
    await renderClipDetail();

    await dragGesture(testId, distance);

    expect(getPlayer().currentTime).toBeCloseTo(expectedSeconds);
});

it('undoes a whole drag in one step', async () => {
    await renderClipDetail();
    await dragGesture('trim-in', 90);
    await pressButton('Back');
    expect(listCardLabels()).toEqual(['Clip 1, 7.0 s']);

    await pressButton('Undo');

    expect(listCardLabels()).toEqual(['Clip 1, 10.0 s']);
});

it('steps the in point by one frame', async () => {
    const { getStoredClip } = await renderClipDetail();

    await pressButton('In one frame later');

    expect(getStoredClip().trimInMs).toBe(42);
});

it('selects 1 s of a 10-minute source', async () => {
    const { getStoredClip } = await renderClipDetail({ durationMs: 600_000 });

    await dragGesture('trim-out', -300);
    await dragGesture('trim-out', 15);
    await dragGesture('trim-overview', 200);
    await dragGesture('trim-selection', 45);

    expect(getStoredClip()).toMatchObject({ trimInMs: 401_500, trimOutMs: 402_500 });
});

it('frames the part of the picture that the crop keeps', async () => {
    await renderClipDetail({ width: 720, height: 720 });

    expect(screen.getByTestId('crop-frame')).toHaveStyle({ width: (300 * 9) / 16, height: 300 });
});

it('restores a deleted clip from the toast', async () => {
    await renderClipDetail();
    await pressButton('Delete clip');
    expect(screen.getByText('Add a clip')).toBeOnTheScreen();

    fireEvent.press(screen.getByText('Undo'));
    await advanceTime();

    expect(listCardLabels()).toEqual(['Clip 1, 10.0 s']);
});

it('appends a duplicate with the same trim', async () => {
    await renderClipDetail();
    await dragGesture('trim-in', 90);

    await pressButton('Duplicate clip');
    await pressButton('Back');

    expect(listCardLabels()).toEqual(['Clip 1, 7.0 s', 'Clip 2, 7.0 s']);
});

it('explains a missing source', async () => {
    const { services, project } = await renderEditor({ videos: [{}] });
    deleteSource(services, project.clips[0]);

    await pressButton(/^Clip 1,/);

    expect(screen.getByRole('heading', { name: 'Missing source' })).toBeOnTheScreen();
});
