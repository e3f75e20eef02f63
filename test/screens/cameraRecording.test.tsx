import { MoshError } from '@mosh-engine';
import { fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { advanceTime, pressButton, renderApp, setAppState } from '../support/renderApp';
import { pressSystemBack, recordTake, renderCamera, startTake } from '../support/renderCamera';
import { CAMERA_START_MS } from '../support/testCamera';

function failNextSave({ transcoder }, errorCode = 'NO_SPACE') {
    jest.spyOn(transcoder, 'probeVideo').mockRejectedValueOnce(new MoshError(errorCode, 'test'));
}

it('appends several takes in order', async () => {
    const { getClips } = await renderCamera({});

    await recordTake(1000);
    await recordTake(2000);

    expect(getClips()).toMatchObject([
        { origin: 'camera', durationMs: 1000 },
        { origin: 'camera', durationMs: 2000 },
    ]);
    expect(screen.getAllByTestId('latest-clip')).toHaveLength(2);
});

it('shows the elapsed time', async () => {
    await renderCamera();

    await startTake(3900);

    expect(screen.getByRole('timer')).toHaveTextContent('0:03');
});

it('starts one recording after a double tap, and leaves it running', async () => {
    const { services } = await renderCamera();

    await recordTake(150);

    expect(services.camera.recordVideo).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('timer')).toBeOnTheScreen();
});

it('disables Record until the flipped lens is ready', async () => {
    await renderCamera();

    await pressButton('Switch to front camera');
    expect(screen.getByTestId('viewfinder')).toHaveProp('lens', 'front');
    expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();

    await advanceTime(CAMERA_START_MS);
    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
});

it('disables the lens flip during a recording', async () => {
    await renderCamera();

    await startTake();

    expect(screen.getByRole('button', { name: 'Switch to front camera' })).toBeDisabled();
});

it('stops the take on Back, and leaves once it is saved', async () => {
    const { services } = await renderCamera();
    const { moveFile } = services.files;
    services.files.moveFile = (...paths) => delay(2000).then(() => moveFile(...paths));
    await startTake();

    await pressSystemBack();
    expect(screen.getByText('Saving your take…')).toBeOnTheScreen();

    await advanceTime(2000);
    expect(screen.getAllByRole('button', { name: /^Clip \d,/ })).toHaveLength(2);
});

it('stops and keeps the take when the app goes to the background', async () => {
    const { getClips } = await renderCamera({});
    await startTake(1500);

    await setAppState('background');

    expect(getClips()).toMatchObject([{ durationMs: 1500 }]);
});

it('keeps a take during which the camera reports an error', async () => {
    const { getClips } = await renderCamera({});
    await startTake();

    fireEvent(screen.getByTestId('viewfinder'), 'error', new Error('session was reset'));
    await advanceTime();

    expect(getClips()).toHaveLength(1);
});

describe('a failed save', () => {
    it('gives its cause and can be retried', async () => {
        const { services, getClips } = await renderCamera({});
        failNextSave(services);
        await recordTake();
        expect(screen.getByText(/^Not enough storage/)).toBeOnTheScreen();

        await pressButton('Try again');

        expect(getClips()).toHaveLength(1);
    });

    it('cancels the Back that stopped the take', async () => {
        const { services } = await renderCamera();
        failNextSave(services);
        await startTake();

        await pressSystemBack();

        expect(screen.getByText('Your take isn’t saved yet')).toBeOnTheScreen();
    });

    it('is retried on returning from the background', async () => {
        const { services, getClips } = await renderCamera({});
        failNextSave(services, 'INTERRUPTED');
        await startTake();
        await setAppState('background');
        expect(getClips()).toHaveLength(0);

        await setAppState('active');

        expect(getClips()).toHaveLength(1);
    });

    it('is retried on returning to the Editor', async () => {
        const { services, getClips } = await renderCamera({});
        failNextSave(services);
        await recordTake();

        await pressButton('Done');

        expect(getClips()).toHaveLength(1);
    });

    it('is announced at the next start, even if no record could be written', async () => {
        const { services } = await renderCamera({});
        await startTake();
        jest.spyOn(services.records, 'setRecord').mockImplementationOnce(() => {
            throw new Error('write failed');
        });
        await pressButton('Stop recording');
        screen.unmount();

        await renderApp(services);

        expect(screen.getByText('1 take recovered')).toBeOnTheScreen();
    });

    it('is completed at the next start', async () => {
        const { services, getClips } = await renderCamera({});
        failNextSave(services);
        await recordTake();
        screen.unmount();

        await renderApp(services);

        expect(getClips()).toHaveLength(1);
    });
});
