import { MoshError } from '@mosh-engine';

import { createTestCamera } from './testCamera';
import { createFakeMoshEngine } from '../../dev/fakeMoshEngine';
import { createMemoryFileSystem } from '../../dev/memoryFileSystem';
import { createMemoryRecordStore } from '../../dev/memoryRecordStore';

const DEFAULT_VIDEO_INFO = {
    durationMs: 4000,
    width: 720,
    height: 1280,
    rotationDeg: 0,
    fps: 24,
    isHdr: false,
};

function encodeJson(value) {
    return Buffer.from(JSON.stringify(value));
}

export function readJsonFile(files, path) {
    return JSON.parse(Buffer.from(files.readFile(path)).toString());
}

/** A test video is a file of JSON: its VideoInfo, or the errorCode that probing it rejects with. */
function createJsonTranscoder(files) {
    function readVideo(path) {
        if (!files.getFileInfo(path)) throw new MoshError('SOURCE_MISSING', `${path} is missing`);
        const { errorCode, ...info } = readJsonFile(files, path);
        if (errorCode) throw new MoshError(errorCode, `${path} fails with ${errorCode}`);
        return info;
    }

    return {
        probeVideo: async (path) => readVideo(path),
        async extractFrame({ sourcePath, outputPath, timeMs }) {
            readVideo(sourcePath);
            files.writeFile(outputPath, encodeJson({ timeMs }));
        },
    };
}

let videoCount = 0;

/** Writes a test video to a directory of the cache, as the picker or the camera would. */
export function writeCachedVideo(files, video = {}, directoryName = 'ImagePicker') {
    videoCount += 1;
    const { fileName = `video-${videoCount}.mp4`, ...info } = video;
    const directory = `${files.cacheDirectory}/${directoryName}`;
    const path = `${directory}/${fileName}`;
    files.createDirectory(directory);
    files.writeFile(path, encodeJson({ ...DEFAULT_VIDEO_INFO, ...info }));
    return { path, fileName };
}

export function createTestServices(fileSystemOptions = {}) {
    const files = createMemoryFileSystem({
        loadAsset: async () => encodeJson(DEFAULT_VIDEO_INFO),
        ...fileSystemOptions,
    });
    const transcoder = createJsonTranscoder(files);
    const deniedPermissions = new Set();
    const isGranted = async (permission) => !deniedPermissions.has(permission);
    return {
        records: createMemoryRecordStore(),
        files,
        transcoder,
        engine: createFakeMoshEngine({ files, sampleAsset: 1 }),
        picker: { pickVideos: jest.fn(async () => []) },
        thumbnails: {
            createThumbnail: (sourcePath, timeMs, outputPath) =>
                transcoder.extractFrame({ sourcePath, outputPath, timeMs }),
        },
        camera: createTestCamera((video) => writeCachedVideo(files, video, 'Camera').path),
        permissions: {
            deniedPermissions,
            isGranted,
            requestPermission: jest.fn(isGranted),
            openSettings: jest.fn(async () => {}),
        },
        gallery: { saveVideo: jest.fn(async () => {}) },
        sharing: { shareVideo: jest.fn(async () => {}) },
    };
}
