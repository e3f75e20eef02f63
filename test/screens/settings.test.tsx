import licences from '@assets/licences.json';
import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, renderEditor, selectOption } from '../support/renderApp';
import {
    listDocumentPaths,
    listReferencedPaths,
    listStoredProjects,
} from '../support/storedProjects';
import { writeCachedVideo } from '../support/testServices';

async function renderSettings() {
    const app = await renderApp();
    await pressButton('Settings');
    return app;
}

it('applies the default quality to a project created after a restart', async () => {
    const { services } = await renderSettings();
    await selectOption('High');
    screen.unmount();

    await renderApp(services);
    await pressButton('New project');

    expect(listStoredProjects(services)).toMatchObject([{ exportBitrateMbps: 14 }]);
});

it('shows the size of the cache', async () => {
    const { services } = await renderApp();
    services.engine.getCacheBytes = () => 184e6;

    await pressButton('Settings');

    expect(screen.getByText('184 MB')).toBeOnTheScreen();
});

it('clears previews, and keeps projects and unsaved takes', async () => {
    const { services, project } = await renderEditor({ videos: [{}] });
    const { path } = writeCachedVideo(services.files, {}, 'Camera');
    await pressButton('Settings');

    await pressButton('Clear cache');

    expect(screen.getByText('Empty')).toBeOnTheScreen();
    expect(services.files.listFiles('/cache')).toMatchObject([{ path }]);
    expect(listDocumentPaths(services)).toEqual(listReferencedPaths(project));
});

it('replays the intro, which leads back to Projects', async () => {
    await renderSettings();

    await pressButton('Replay intro');
    await pressButton('Skip');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

it('shows the licence text of a package', async () => {
    const [{ name, text }] = licences;
    await renderSettings();
    await pressButton('Open-source licences');

    await pressButton(name);

    expect(screen.getByText(text)).toBeOnTheScreen();
});
