import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, pressButton, renderEditor } from './renderApp';
import { getStoredProject } from './storedProjects';
import { CAMERA_START_MS } from './testCamera';
import { createTestServices } from './testServices';

/** Opens the Camera from the Editor (see renderEditor), and waits until it can record. */
export async function renderCamera(
    projectOptions = { videos: [{}] },
    services = createTestServices(),
) {
    const app = await renderEditor(projectOptions, services);
    await openCamera();
    return { ...app, getClips: () => getStoredProject(services, app.project.id).clips };
}

export async function openCamera() {
    await pressButton('Camera');
    await advanceTime(CAMERA_START_MS);
}

export async function startTake(elapsedMs = 1000) {
    await pressButton('Record');
    await advanceTime(elapsedMs);
}

export async function recordTake(durationMs = 1000) {
    await startTake(durationMs);
    await pressButton('Stop recording');
}

export async function pressSystemBack() {
    act(() => router.back());
    await advanceTime();
}
