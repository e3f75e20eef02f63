import { screen } from '@testing-library/react-native';

import { dragSlider, getPlayer } from '../support/controls';
import { pressButton, renderEditor, renderExport, selectOption } from '../support/renderApp';
import { deleteSource, getStoredProject } from '../support/storedProjects';
import { writeCachedVideo } from '../support/testServices';

const VIDEO_1080P = { width: 1920, height: 1080 };
const VIDEO_720P = { width: 1280, height: 720 };

it('acceptance check 8: Square at High from 1080p sources renders 1080 x 1080 at 14 Mbps', async () => {
    const { services } = await renderExport({ videos: [VIDEO_1080P, VIDEO_1080P] });
    const render = jest.spyOn(services.engine, 'render');

    await selectOption('Square 1:1');
    await selectOption('High');
    await pressButton('Render');

    expect(render.mock.lastCall[0]).toMatchObject({
        width: 1080,
        height: 1080,
        fps: 24,
        bitrateBps: 14e6,
        previewOnly: false,
    });
});

it('acceptance check 9: Portrait from 720p sources renders 720 x 1280', async () => {
    const { services } = await renderExport({ videos: [VIDEO_720P, VIDEO_720P] });
    const render = jest.spyOn(services.engine, 'render');

    await pressButton('Render');

    expect(render.mock.lastCall[0]).toMatchObject({ width: 720, height: 1280, previewOnly: false });
});

it('acceptance check 11: import, edit and export use no network API', async () => {
    const connect = jest.fn();
    Object.assign(globalThis, { fetch: connect, XMLHttpRequest: connect, WebSocket: connect });
    const { services } = await renderEditor();
    services.picker.pickVideos.mockResolvedValue([
        writeCachedVideo(services.files),
        writeCachedVideo(services.files),
    ]);

    await pressButton('Import');
    await pressButton(/^Transition into clip 2:/);
    await selectOption('Flow');
    await pressButton('Back');
    await pressButton('Export');
    await pressButton('Render');

    expect(screen.getByText('Your video is ready')).toBeOnTheScreen();
    expect(connect).not.toHaveBeenCalled();
});

it('summarises the output', async () => {
    await renderExport();

    for (const text of ['720 × 1280', '0:08', '8 MB', 'H.264 MP4', '24 fps', 'Silent']) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
});

it('saves a custom bitrate and deselects the preset', async () => {
    const { services, project } = await renderExport();

    await dragSlider('Bitrate', 11);

    expect(getStoredProject(services, project.id).exportBitrateMbps).toBe(11);
    expect(screen.getByRole('radio', { name: 'Medium' })).not.toBeChecked();
});

it.each(['Landscape 16:9', 'Low'])(
    'renders another preview after a change to %s',
    async (optionName) => {
        await renderExport();
        const previousSource = getPlayer().source;

        await selectOption(optionName);

        expect(getPlayer().source).not.toBe(previousSource);
    },
);

it('names the clip that lowers the resolution', async () => {
    await renderExport({ videos: [VIDEO_1080P, VIDEO_720P] });

    expect(screen.getByText('Clip 2 (1280 × 720) lowers the resolution.')).toBeOnTheScreen();
});

it.each([
    [[1], 'Clip 2 is left out: its source is missing.'],
    [[0, 1], 'Nothing to export'],
])('reports missing sources at the indices %j', async (clipIndices, expectedText) => {
    const { services, project } = await renderEditor({ videos: [{}, {}] });
    for (const index of clipIndices) deleteSource(services, project.clips[index]);

    await pressButton('Export');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('plays the exported file', async () => {
    await renderExport({ name: 'Tide' });

    await pressButton('Render');

    expect(getPlayer()).toMatchObject({
        source: expect.stringMatching(/Tide\.mp4$/),
        playing: true,
    });
});

it('shares a file that is named after the project', async () => {
    const { services } = await renderExport({ name: 'Tide / 100%' });
    await pressButton('Render');

    await pressButton('Share');

    const [path] = services.sharing.shareVideo.mock.lastCall;
    expect(services.files.getFileInfo(path).path).toMatch(/\/Tide 100\.mp4$/);
});

it('saves to the gallery once', async () => {
    const { services } = await renderExport();
    await pressButton('Render');

    await pressButton('Save to gallery');
    await pressButton('Saved to gallery');

    expect(services.gallery.saveVideo).toHaveBeenCalledTimes(1);
});

it('keeps Share available if saving is denied', async () => {
    const { services } = await renderExport();
    services.permissions.deniedPermissions.add('writeGallery');
    await pressButton('Render');

    await pressButton('Save to gallery');

    expect(screen.getByText(/^Gallery access is off/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});
