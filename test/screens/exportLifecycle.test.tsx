import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';

import {
    advanceTime,
    pressButton,
    renderApp,
    renderExport,
    setAppState,
} from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const STEP_DELAY_MS = 1000;
const RENDER_DURATION_MS = 5 * STEP_DELAY_MS;

async function startSlowRender() {
    const { services, project } = await renderExport();
    const cachedFiles = services.files.listFiles('/cache');
    services.engine.updateSettings({ stepDelayMs: STEP_DELAY_MS });
    await pressButton('Render');
    return { services, project, cachedFiles };
}

it('shows the progress through each state', async () => {
    await startSlowRender();

    for (const expectedText of [
        '0%Getting ready',
        '25%Melting clip 1 of 2',
        '50%Melting clip 2 of 2',
        '75%Joining the clips',
        '100%Finishing your video',
    ]) {
        expect(screen.getByRole('progressbar')).toHaveTextContent(expectedText, { exact: false });
        await advanceTime(STEP_DELAY_MS);
    }
});

it('keeps the screen awake while rendering', async () => {
    useKeepAwake.mockClear();

    await startSlowRender();

    expect(useKeepAwake).toHaveBeenCalled();
});

it('returns to the settings without a partial file after Cancel', async () => {
    const { services, cachedFiles } = await startSlowRender();

    await pressButton('Cancel');
    await advanceTime(RENDER_DURATION_MS);

    expect(screen.getByRole('button', { name: 'Render' })).toBeOnTheScreen();
    expect(services.files.listFiles('/cache')).toEqual(cachedFiles);
});

it('does not cancel when the second tap of a double tap on Render lands on Cancel', async () => {
    const { services } = await renderExport();
    services.engine.updateSettings({ stepDelayMs: STEP_DELAY_MS });
    const nativeEvent = { pageX: 200, pageY: 800 };

    for (const [label, timeStamp] of Object.entries({ Render: 1000, Cancel: 1200 })) {
        fireEvent(screen.getByText(label), 'pressIn', { nativeEvent, timeStamp });
        fireEvent.press(screen.getByText(label));
    }
    await advanceTime(RENDER_DURATION_MS);

    expect(screen.getByText('Your video is ready')).toBeOnTheScreen();
});

it('pauses in the background and resumes on return', async () => {
    await startSlowRender();

    await setAppState('background');
    await advanceTime(2 * RENDER_DURATION_MS);
    expect(screen.getByText('Paused')).toBeOnTheScreen();

    await setAppState('active');
    await advanceTime(RENDER_DURATION_MS);
    expect(screen.getByText('Your video is ready')).toBeOnTheScreen();
});

it('keeps rendering if the user declines to leave', async () => {
    await startSlowRender();

    act(() => router.back());
    await pressButton('Keep going');
    await advanceTime(RENDER_DURATION_MS);

    expect(screen.getByText('Your video is ready')).toBeOnTheScreen();
});

it('cancels the render if the user confirms leaving', async () => {
    const { services, project, cachedFiles } = await startSlowRender();

    act(() => router.back());
    await pressButton('Stop');
    await advanceTime(STEP_DELAY_MS);
    await advanceTime(2 * RENDER_DURATION_MS);

    expect(screen).toHavePathname(`/project/${project.id}`);
    expect(services.files.listFiles('/cache')).toEqual(cachedFiles);
});

it('shows the cause and code of a failure, and retries', async () => {
    const { services } = await renderExport();
    services.engine.updateSettings({ exportErrorCode: 'ENCODE_FAILED' });
    await pressButton('Render');
    expect(screen.getByText(/video encoder stopped/)).toBeOnTheScreen();
    expect(screen.getByText('ENCODE_FAILED')).toBeOnTheScreen();

    services.engine.updateSettings({ exportErrorCode: undefined });
    await pressButton('Try again');

    expect(screen.getByText('Your video is ready')).toBeOnTheScreen();
});

it.each([
    [16e6 - 1, 'Not enough storage'],
    [16e6, 'Your video is ready'],
])('with %d free bytes, an 8 MB export ends in "%s"', async (freeBytes, expectedTitle) => {
    const { services } = await renderExport();
    services.files.getFreeBytes = () => freeBytes;

    await pressButton('Render');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('reports at the next start a job that was still running', async () => {
    const { services } = await startSlowRender();
    const nextServices = createTestServices();
    nextServices.records.setRecord('exportJob', services.records.getRecord('exportJob'));
    screen.unmount();

    await renderApp(nextServices);

    expect(screen.getByText('Your last export didn’t finish')).toBeOnTheScreen();
});
