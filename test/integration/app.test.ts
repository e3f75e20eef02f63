import { copyFileSync, mkdirSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { createMoshEngine, DEFAULT_TRANSITION } from '@mosh-engine';

import { setAllTransitions } from '@/domain/edits';
import { getErrorCode } from '@/domain/errors';
import { getSequence } from '@/domain/sequence';
import { getEngineDirectories } from '@/storage/cache';
import { createStores } from '@/stores/createStores';

import { decodeFrameHashes } from '../support/ffmpeg';
import { describeWithVideos, getVideoPath } from './support/referenceMaterial';
import { createDirectory } from './support/workspace';
import { createMemoryRecordStore } from '../../dev/memoryRecordStore';
import { ffmpegTranscoder } from '../../dev/node/ffmpegTranscoder';
import { createNodeFileSystem } from '../../dev/node/nodeFileSystem';

/** Imports `paths` into a new project, with the app's stores on the real engine. */
async function importProject(paths) {
    const directory = createDirectory();
    const cacheDirectory = join(directory, 'cache');
    const files = {
        ...createNodeFileSystem(directory),
        documentDirectory: join(directory, 'documents'),
        cacheDirectory,
    };
    const transcoder = ffmpegTranscoder;
    const engine = createMoshEngine({ files, transcoder, ...getEngineDirectories(files) });
    const stores = createStores({ files, transcoder, engine, records: createMemoryRecordStore() });
    const projectId = stores.projects.createProject().id;
    mkdirSync(cacheDirectory, { recursive: true });
    const videos = paths.map((sourcePath) => {
        const path = join(cacheDirectory, `100% #1 🌊 ${basename(sourcePath)}`);
        copyFileSync(sourcePath, path);
        return { path, fileName: basename(sourcePath) };
    });
    const skippedVideos = await stores.imports.importVideos(projectId, videos);
    return { ...stores, files, directory, projectId, skippedVideos };
}

it('leaves no project or partial file after a project is deleted during its export', async () => {
    const { projects, exporter, files, directory, projectId } = await importProject([
        'assets/demo/sunset.mp4',
        'assets/demo/dahlia.mp4',
    ]);
    const encodingStart = new Promise((resolve) =>
        exporter.subscribe(({ job }) => job.state === 'encoding' && resolve()),
    );
    const exportEnd = exporter.startExport(getSequence(projects.getProject(projectId)), 'Tide');
    await encodingStart;

    await projects.deleteProject(projectId);
    await exportEnd;

    expect(exporter.getState().job.state).toBe('failed');
    const paths = files.listFiles(directory).map(({ path }) => path);
    expect(paths.filter((path) => /partial|export|documents/.test(path))).toEqual([]);
});

describeWithVideos('every kind of gallery file in one project', () => {
    function importGallery() {
        const galleryDirectory = getVideoPath('imports');
        return importProject(
            readdirSync(galleryDirectory).map((name) => join(galleryDirectory, name)),
        );
    }

    it('skips only the audio-only and 80 x 60 files', async () => {
        const { skippedVideos } = await importGallery();

        expect(skippedVideos.map(({ fileName, error }) => [fileName, getErrorCode(error)])).toEqual(
            [
                ['audio-only-voice-memo.m4a', 'NO_VIDEO_TRACK'],
                ['tiny-80x60.mp4', 'SOURCE_TOO_SMALL'],
            ],
        );
    });

    it('exports with a Flow at every join', async () => {
        const { projects, exporter, projectId } = await importGallery();
        const flow = { ...DEFAULT_TRANSITION, mode: 'flow' };
        const sequence = getSequence(setAllTransitions(projects.getProject(projectId), flow));

        await exporter.startExport(sequence, 'Gallery');

        expect(decodeFrameHashes(exporter.getState().job.outputPath)).toHaveLength(
            sequence.plan.frameCount,
        );
    });
});
