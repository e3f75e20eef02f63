import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickVideos } from './picker';

jest.mock('expo-image-picker', () => ({
    launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
    UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));

function selectAssets(assets) {
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
}

it('returns plain paths in pick order', async () => {
    selectAssets([
        { uri: 'file:///cache/b%20b.mov', fileName: 'Waves.mov' },
        { uri: 'file:///cache/a.mp4', fileName: 'Dog.mp4' },
    ]);

    expect(await pickVideos(5)).toEqual([
        { path: '/cache/b b.mov', fileName: 'Waves.mov' },
        { path: '/cache/a.mp4', fileName: 'Dog.mp4' },
    ]);
});

it('names a video without a fileName by its position', async () => {
    selectAssets([{ uri: 'file:///cache/a.mp4', fileName: null }]);

    expect(await pickVideos(5)).toMatchObject([{ fileName: 'Video 1' }]);
});

it('returns no videos if the picker is dismissed', async () => {
    expect(await pickVideos(5)).toEqual([]);
});

it('requests at most selectionLimit videos, without transcoding', async () => {
    await pickVideos(3);

    expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
        selectionLimit: 3,
        preferredAssetRepresentationMode: 'current',
    });
});
