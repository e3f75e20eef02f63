import { screen } from '@testing-library/react-native';

import { getPlayer, listCardLabels } from '../support/controls';
import { pressButton, renderEditor } from '../support/renderApp';
import { writeCachedVideo } from '../support/testServices';

async function importVideos({ files, picker }, videos) {
    picker.pickVideos.mockResolvedValueOnce(videos.map((video) => writeCachedVideo(files, video)));
    await pressButton('Import');
}

it('acceptance check 3: two videos become cards in pick order, joined by a Cut', async () => {
    const { services } = await renderEditor();

    await importVideos(services, [{ durationMs: 5000 }, { durationMs: 2500 }]);

    expect(listCardLabels()).toEqual(['Clip 1, 5.0 s', 'Clip 2, 2.5 s']);
    expect(screen.getByRole('button', { name: 'Transition into clip 2: Cut' })).toBeOnTheScreen();
});

it('shows which video is being imported', async () => {
    const { services } = await renderEditor();
    const { probeVideo } = services.transcoder;
    services.transcoder.probeVideo = jest
        .fn(() => new Promise(() => {}))
        .mockImplementationOnce(probeVideo);

    await importVideos(services, [{}, {}, {}, {}, {}]);

    expect(screen.getByText('Importing 2 of 5')).toBeOnTheScreen();
});

it('names a skipped file and its cause', async () => {
    const { services } = await renderEditor();

    await importVideos(services, [{ fileName: 'memo #1 🎙.m4a', errorCode: 'NO_VIDEO_TRACK' }, {}]);

    expect(screen.getByText('Skipped “memo #1 🎙.m4a”')).toBeOnTheScreen();
    expect(screen.getByText('The file has no picture, only sound.')).toBeOnTheScreen();
});

it('names each cause if files are skipped for different reasons', async () => {
    const { services } = await renderEditor();

    await importVideos(services, [
        { fileName: 'a.mp4', width: 80, height: 60 },
        { fileName: 'b.mp4', errorCode: 'UNSUPPORTED_CODEC' },
    ]);

    expect(
        screen.getByText(/“a.mp4”: The picture is too small.*“b.mp4”: This phone can’t play/s),
    ).toBeOnTheScreen();
});

it('names an imported clip that lowers the resolution', async () => {
    const { services } = await renderEditor({ videos: [{}] });

    await importVideos(services, [{ width: 568, height: 320 }]);

    expect(screen.getByText('Clip 2 (568 × 320) lowers the resolution.')).toBeOnTheScreen();
});

it('marks an HDR source', async () => {
    const { services } = await renderEditor();

    await importVideos(services, [{ isHdr: true }]);

    expect(screen.getByText('HDR converted')).toBeOnTheScreen();
});

it('plays a long import from its source without rendering it', async () => {
    const { services } = await renderEditor({ videos: [{}] });
    const render = jest.spyOn(services.engine, 'render');

    await importVideos(services, [{ fileName: 'long.mov', durationMs: 600_000 }]);

    expect(getPlayer().source).toMatch(/source\.mov$/);
    expect(render).not.toHaveBeenCalled();
});

it('offers the system settings if photo access is denied', async () => {
    const { services } = await renderEditor();
    services.permissions.deniedPermissions.add('readGallery');

    await pressButton('Import');
    await pressButton('Open settings');

    expect(services.permissions.openSettings).toHaveBeenCalled();
    expect(services.picker.pickVideos).not.toHaveBeenCalled();
});

it('refuses to open the picker for a project with 100 clips', async () => {
    const { services } = await renderEditor({ videos: Array(100).fill({}) });

    await pressButton('Import');

    expect(screen.getByText('A project holds up to 100 clips.')).toBeOnTheScreen();
    expect(services.picker.pickVideos).not.toHaveBeenCalled();
});
