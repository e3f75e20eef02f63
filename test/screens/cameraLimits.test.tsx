import { MAX_CLIP_COUNT, MAX_TRIMMED_DURATION_MS } from '@mosh-engine';
import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../support/renderApp';
import { recordTake, renderCamera, startTake } from '../support/renderCamera';

async function failRecording({ camera }) {
    camera.failRecording(new Error('recording failed'));
    await advanceTime();
}

it('discards a take under 0.5 s with a message', async () => {
    const { services, getClips } = await renderCamera({});

    await recordTake(400);

    expect(screen.getByText('That take was too short')).toBeOnTheScreen();
    expect(getClips()).toEqual([]);
    expect(services.files.listFiles(services.files.documentDirectory)).toEqual([]);
});

it('calls a take too short if the camera rejects an early stop', async () => {
    const { services } = await renderCamera();
    await startTake(400);
    services.camera.stopRecording.mockReset();
    await pressButton('Stop recording');

    await failRecording(services);

    expect(screen.getByText('That take was too short')).toBeOnTheScreen();
});

it('does not record without free space', async () => {
    const { services } = await renderCamera();
    services.files.getFreeBytes = () => 50e6;

    await pressButton('Record');

    expect(screen.getByText(/^Not enough storage/)).toBeOnTheScreen();
    expect(services.camera.recordVideo).not.toHaveBeenCalled();
});

it.each([
    ['100 clips', Array(MAX_CLIP_COUNT).fill({ durationMs: 500 })],
    ['30 minutes', [{ durationMs: MAX_TRIMMED_DURATION_MS }]],
])('does not record into a project of %s', async (limit, videos) => {
    const { services } = await renderCamera({ videos });

    await pressButton('Record');

    expect(screen.getByText(`A project holds up to ${limit}.`)).toBeOnTheScreen();
    expect(services.camera.recordVideo).not.toHaveBeenCalled();
});

it('stops at the duration limit, keeps the take and says why', async () => {
    const { getClips } = await renderCamera({
        videos: [{ durationMs: MAX_TRIMMED_DURATION_MS - 2000 }],
    });

    await startTake(3000);

    expect(getClips()[1].durationMs).toBe(2000);
    expect(screen.getByText('A project holds up to 30 minutes.')).toBeOnTheScreen();
});

it('reports a camera failure and stays ready for another take', async () => {
    const { services } = await renderCamera();
    await startTake();

    await failRecording(services);

    expect(screen.getByText(/^The camera stopped unexpectedly/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
});

it('reports a disk that fills during a recording', async () => {
    const { services } = await renderCamera();
    await startTake();
    services.files.getFreeBytes = () => 0;

    await failRecording(services);

    expect(screen.getByText(/^Not enough storage/)).toBeOnTheScreen();
});
