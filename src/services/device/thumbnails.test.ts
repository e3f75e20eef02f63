import { getThumbnailAsync } from 'expo-video-thumbnails';

import { createThumbnailService } from './thumbnails';

jest.mock('expo-video-thumbnails', () => ({
    getThumbnailAsync: jest.fn(async () => ({ uri: 'file:///cache/frame.jpg' })),
}));

const files = { moveFile: jest.fn(), deleteFile: jest.fn() };
const thumbnails = createThumbnailService(files);

beforeEach(() => jest.clearAllMocks());

it('passes a URI and an integer time to the library', async () => {
    await thumbnails.createThumbnail('/clips/#1.mov', 41.7, '/card.jpg');

    expect(getThumbnailAsync.mock.lastCall).toMatchObject(['file:///clips/%231.mov', { time: 42 }]);
});

it('moves the JPEG to outputPath', async () => {
    await thumbnails.createThumbnail('/clip.mov', 0, '/card.jpg');

    expect(files.moveFile).toHaveBeenCalledWith('/cache/frame.jpg', '/card.jpg');
});

it('deletes the temporary JPEG if the move fails', async () => {
    files.moveFile.mockRejectedValueOnce(new Error('ENOENT'));

    await expect(thumbnails.createThumbnail('/clip.mov', 0, '/card.jpg')).rejects.toThrow('ENOENT');
    expect(files.deleteFile).toHaveBeenCalledWith('/cache/frame.jpg');
});
