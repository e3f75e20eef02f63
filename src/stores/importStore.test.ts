import { getErrorCode } from '@/domain/errors';

import { listDocumentPaths, startWithProject } from '../../test/support/storedProjects';
import { writeCachedVideo } from '../../test/support/testServices';

async function importVideos(videos, projectOptions) {
    const { services, imports, projects, project } = await startWithProject(projectOptions);
    const pickedVideos = videos.map((video) => writeCachedVideo(services.files, video));
    const skippedVideos = await imports.importVideos(project.id, pickedVideos);
    const errorCodes = skippedVideos.map(({ error }) => getErrorCode(error));
    return { services, errorCodes, clips: projects.getProject(project.id).clips };
}

it.each([
    [{ errorCode: 'NO_VIDEO_TRACK' }, 'NO_VIDEO_TRACK'],
    [{ durationMs: 499 }, 'SOURCE_TOO_SHORT'],
    [{ width: 256, height: 143 }, 'SOURCE_TOO_SMALL'],
])('skips %j with %s and leaves no file', async (video, expectedCode) => {
    const { services, errorCodes } = await importVideos([video]);

    expect(errorCodes).toEqual([expectedCode]);
    expect(services.files.listFiles('')).toEqual([]);
});

it('accepts a source at both lower limits', async () => {
    const { clips } = await importVideos([{ durationMs: 500, width: 256, height: 144 }]);

    expect(clips).toHaveLength(1);
});

it('keeps the pick order around a skipped file', async () => {
    const { clips } = await importVideos([
        { durationMs: 3000 },
        { errorCode: 'UNSUPPORTED_CODEC' },
        { durationMs: 1000 },
    ]);

    expect(clips.map(({ durationMs }) => durationMs)).toEqual([3000, 1000]);
});

it.each([
    ['my clip 100% #1 🌊.MOV', 'source.mov'],
    ['no extension', 'source.mp4'],
])('stores %j as %s', async (fileName, expectedName) => {
    const { services } = await importVideos([{ fileName }]);

    expect(listDocumentPaths(services).map((path) => path.split('/').at(-1))).toContain(
        expectedName,
    );
});

it('accepts the 100th clip and refuses the 101st', async () => {
    const { clips, errorCodes } = await importVideos([{}, {}], { videos: Array(99).fill({}) });

    expect(clips).toHaveLength(100);
    expect(errorCodes).toEqual(['TOO_MANY_CLIPS']);
});
