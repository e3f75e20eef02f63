import type { FileSystem, MoshEngine, VideoTranscoder } from '@mosh-engine';

import type { CameraService } from './cameraTypes';

/** A key-value store whose writes are synchronous and atomic. */
export interface RecordStore {
    getRecord(key: string): string | undefined;
    setRecord(key: string, value: string): void;
    deleteRecord(key: string): void;
    listKeys(): string[];
}

export interface AppFileSystem extends FileSystem {
    /** Holds projects. Its absolute path can change on an app update. No trailing "/". */
    documentDirectory: string;
    /** The system can empty this directory at any time. No trailing "/". */
    cacheDirectory: string;
    /** Returns the URI from which an image or video component loads `path`. */
    getUri(path: string): string;
    /** Copies a bundled asset, the result of `require`, to `destinationPath`. */
    copyAsset(assetModule: number, destinationPath: string): Promise<void>;
}

export interface PickedVideo {
    /** A temporary copy in the cache directory, which the caller moves or deletes. */
    path: string;
    /** The name in the gallery, for messages only. */
    fileName: string;
}

export interface VideoPicker {
    /** Returns the videos in pick order; none if the user dismisses the picker. */
    pickVideos(selectionLimit: number): Promise<PickedVideo[]>;
}

export interface ThumbnailService {
    /** Writes a JPEG of a frame near `timeMs`. Faster than extractFrame, and not exact. */
    createThumbnail(sourcePath: string, timeMs: number, outputPath: string): Promise<void>;
}

export type Permission = 'camera' | 'readGallery' | 'writeGallery';

export interface PermissionService {
    /** Never shows a system prompt. */
    isGranted(permission: Permission): Promise<boolean>;
    /** Shows the system prompt where the system allows it, and returns true if granted. */
    requestPermission(permission: Permission): Promise<boolean>;
    openSettings(): Promise<void>;
}

/** Everything that differs between a phone and a stand-in. */
export interface Services {
    records: RecordStore;
    files: AppFileSystem;
    transcoder: VideoTranscoder;
    engine: MoshEngine;
    picker: VideoPicker;
    thumbnails: ThumbnailService;
    camera: CameraService;
    permissions: PermissionService;
    gallery: { saveVideo(path: string): Promise<void> };
    sharing: { shareVideo(path: string): Promise<void> };
}
