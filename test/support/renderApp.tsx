import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { AppContext } from '@/hooks/useApp';
import { startApp } from '@/stores/startApp';

import { storeProject } from './storedProjects';
import { createTestServices } from './testServices';

/** Runs pending promises, and the timers of the next `durationMs`. */
export async function advanceTime(durationMs = 0) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app on `services`. A second call with the same services is a restart. */
export async function renderApp(
    services = createTestServices(),
    { initialUrl = '/', skipsIntro = true } = {},
) {
    const app = startApp(services);
    if (skipsIntro) app.stores.settings.updateSettings({ introSeen: true });
    renderRouter('src/app', {
        initialUrl,
        wrapper: ({ children }) => <AppContext value={app}>{children}</AppContext>,
    });
    await advanceTime();
    return app;
}

export async function pressButton(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime();
}

export async function selectOption(name) {
    await pressButton(name, 'radio');
}

/** Stores a project (see storeProject), starts the app and opens the project from its tile. */
export async function renderEditor(projectOptions = {}, services = createTestServices()) {
    const project = await storeProject(services, projectOptions);
    const app = await renderApp(services);
    await pressButton(new RegExp(`^${project.name},`));
    return { ...app, project };
}

export async function setAppState(state) {
    act(() => AppState.emitChange(state));
    await advanceTime();
}

export async function renderExport(projectOptions = {}) {
    const app = await renderEditor({ videos: [{}, {}], ...projectOptions });
    await pressButton('Export');
    return app;
}
