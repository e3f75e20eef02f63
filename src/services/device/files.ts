import { type FileInfo, type ReadableFile, toMoshError, type WritableFile } from '@mosh-engine';
import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { AppFileSystem } from '../types';
import { toFilePath, toFileUri } from './fileUri';

/** Android counts the blocks that are reserved for the system as free. */
const RESERVED_BYTES = 256 * 1024 ** 2;

/** expo-file-system has no error code for a full disk, so the free space identifies one. */
function convertWriteError(error: unknown, requiredBytes = 0): unknown {
    const isDiskFull = Paths.availableDiskSpace < RESERVED_BYTES + requiredBytes;
    return isDiskFull ? toMoshError(error, 'NO_SPACE') : error;
}

function runWrite<T>(write: () => T): T {
    try {
        return write();
    } catch (error) {
        throw convertWriteError(error);
    }
}

async function awaitWrite(write: Promise<unknown>, requiredBytes?: number): Promise<void> {
    try {
        await write;
    } catch (error) {
        throw convertWriteError(error, requiredBytes);
    }
}

function getFile(path: string): File {
    return new File(toFileUri(path));
}

function getDirectory(path: string): Directory {
    return new Directory(toFileUri(path));
}

function getFileInfo(path: string): FileInfo | null {
    const file = getFile(path);
    if (!file.exists) return null;
    return { path, sizeBytes: file.size, modifiedAtMs: file.lastModified ?? 0 };
}

function listFiles(directoryPath: string): FileInfo[] {
    const directory = getDirectory(directoryPath);
    if (!directory.exists) return [];
    return directory.list().flatMap((entry) => {
        // Not entry.uri, in which iOS can resolve /var to /private/var.
        const path = `${directoryPath}/${entry.name}`;
        return entry instanceof Directory ? listFiles(path) : (getFileInfo(path) ?? []);
    });
}

function createDirectory(path: string): void {
    runWrite(() => getDirectory(path).create({ intermediates: true, idempotent: true }));
}

function deleteEntry(entry: File | Directory): void {
    if (entry.exists) entry.delete();
}

async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await awaitWrite(getFile(sourcePath).move(getFile(destinationPath), { overwrite: true }));
}

async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    const copy = getFile(sourcePath).copy(getFile(destinationPath), { overwrite: true });
    // A failed copy can free the space that it had filled.
    await awaitWrite(copy, getFileInfo(sourcePath)?.sizeBytes);
}

async function copyAsset(assetModule: number, destinationPath: string): Promise<void> {
    // On Android, the localUri of the shared Asset can name a drawable resource or a deleted cache
    // file. A new Asset always resolves to a file that exists.
    const { name, type, hash, uri } = Asset.fromModule(assetModule);
    const asset = new Asset({ name, type, hash, uri });
    await awaitWrite(asset.downloadAsync());
    if (asset.localUri === null) throw new Error(`Asset ${name}.${type} has no localUri`);
    await copyFile(toFilePath(asset.localUri), destinationPath);
}

function openForReading(path: string): ReadableFile {
    const file = getFile(path);
    const handle = file.open(FileMode.ReadOnly);
    return {
        sizeBytes: file.size,
        read(start, end) {
            handle.offset = start;
            return handle.readBytes(end - start);
        },
        close: () => handle.close(),
    };
}

function openForWriting(path: string): WritableFile {
    const file = getFile(path);
    runWrite(() => file.create({ overwrite: true }));
    // On iOS, create ignores a failure, which open then reports as a missing file.
    const handle = runWrite(() => file.open(FileMode.WriteOnly));
    return {
        write(bytes, position) {
            handle.offset = position;
            runWrite(() => handle.writeBytes(bytes));
        },
        close: () => runWrite(() => handle.close()),
    };
}

export function createFileSystem(): AppFileSystem {
    return {
        documentDirectory: toFilePath(Paths.document.uri),
        cacheDirectory: toFilePath(Paths.cache.uri),
        getUri: toFileUri,
        getFileInfo,
        listFiles,
        getFreeBytes: () => Paths.availableDiskSpace,
        createDirectory,
        deleteFile: (path) => deleteEntry(getFile(path)),
        deleteDirectory: (path) => deleteEntry(getDirectory(path)),
        moveFile,
        copyFile,
        copyAsset,
        openForReading,
        openForWriting,
    };
}
