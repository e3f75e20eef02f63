import sampleClip from '@assets/intro/melt.mp4';
import { createMoshEngine, type MoshEngine, type VideoTranscoder } from '@mosh-engine';

import type { AppFileSystem, Services } from '@/services/types';
import { getEngineDirectories } from '@/storage/cache';

import { createFakeMoshEngine } from '../fakeMoshEngine';
import { createDemoCamera } from './camera';
import { downloadFile } from './download';
import { createBrowserFileSystem } from './files';
import { createScenarioPermissions } from './permissions';
import { createFileInputPicker } from './picker';
import { localStorageRecords } from './records';
import type { Scenario, Scenarios } from './scenarios';
import { createWebCodecsTranscoder } from './webCodecsTranscoder';

const THUMBNAIL_SIZE = 640;
const STEP_DELAY_MS = 50;
const SLOW_STEP_DELAY_MS = 3000;
const FAKE_ENGINE_SCENARIOS: Scenario[] = [
    'fake-engine',
    'slow-engine',
    'preview-fails',
    'export-fails',
];

function createEngine(
    files: AppFileSystem,
    transcoder: VideoTranscoder,
    scenarios: Scenarios,
): MoshEngine {
    if (FAKE_ENGINE_SCENARIOS.some((scenario) => scenarios.has(scenario))) {
        return createFakeMoshEngine({
            files,
            sampleAsset: sampleClip,
            stepDelayMs: scenarios.has('slow-engine') ? SLOW_STEP_DELAY_MS : STEP_DELAY_MS,
            previewErrorCode: scenarios.has('preview-fails') ? 'ENCODE_FAILED' : undefined,
            exportErrorCode: scenarios.has('export-fails') ? 'ENCODE_FAILED' : undefined,
        });
    }
    return createMoshEngine({
        files,
        transcoder,
        ...getEngineDirectories(files),
    });
}

export async function createBrowserServices(scenarios: Scenarios): Promise<Services> {
    const files = await createBrowserFileSystem(scenarios);
    const transcoder = createWebCodecsTranscoder(files);
    return {
        records: localStorageRecords,
        files,
        transcoder,
        engine: createEngine(files, transcoder, scenarios),
        picker: createFileInputPicker(files),
        thumbnails: {
            createThumbnail: (sourcePath, timeMs, outputPath) =>
                transcoder.extractFrame({
                    sourcePath,
                    timeMs,
                    outputPath,
                    maxSize: THUMBNAIL_SIZE,
                }),
        },
        camera: createDemoCamera(files, scenarios),
        permissions: createScenarioPermissions(scenarios),
        gallery: { saveVideo: (path) => downloadFile(files, path) },
        sharing: { shareVideo: (path) => downloadFile(files, path) },
    };
}
