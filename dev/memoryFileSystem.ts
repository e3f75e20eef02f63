import { type FileInfo, MoshError, type WritableFile } from '@mosh-engine';
import { noop, sumBy } from 'es-toolkit';

import type { AppFileSystem } from '@/services/types';

const DEFAULT_CAPACITY_BYTES = 64e9;
const DEFAULT_ASSET_BYTES = 1000;

export interface MemoryFile {
    bytes: Uint8Array<ArrayBuffer>;
    modifiedAtMs: number;
}

export type MemoryEntry = MemoryFile | 'directory';

export interface MemoryFileSystemOptions {
    capacityBytes?: number;
    documentDirectory?: string;
    /** Returns the content for copyAsset. By default every asset is 1000 zero bytes. */
    loadAsset?: (assetModule: number) => Promise<Uint8Array>;
    initialEntries?: Iterable<[string, MemoryEntry]>;
    /** Reports a created, replaced or deleted (undefined) entry; an open file when it closes. */
    onChange?: (path: string, entry: MemoryEntry | undefined) => void;
}

export interface MemoryFileSystem extends AppFileSystem {
    /** A write that would take the total size of all files above it throws NO_SPACE. */
    setCapacity(capacityBytes: number): void;
    readFile(path: string): Uint8Array<ArrayBuffer>;
    /** Creates or replaces `path`, whose directory must exist. */
    writeFile(path: string, bytes: Uint8Array): void;
}

/** The parent of a top-level entry is "", the root directory. */
function getParentPath(path: string): string {
    if (!path.startsWith('/')) throw new Error(`path "${path}" is not absolute`);
    return path.slice(0, path.lastIndexOf('/'));
}

/** Uses no timers, so it works under Jest's fake timers. */
export function createMemoryFileSystem({
    capacityBytes = DEFAULT_CAPACITY_BYTES,
    documentDirectory = '/documents',
    loadAsset = (): Promise<Uint8Array> => Promise.resolve(new Uint8Array(DEFAULT_ASSET_BYTES)),
    initialEntries = [],
    onChange = noop,
}: MemoryFileSystemOptions = {}): MemoryFileSystem {
    const cacheDirectory = '/cache';
    const entries = new Map<string, MemoryEntry>([['', 'directory'], ...initialEntries]);

    function setEntry(path: string, entry: MemoryEntry): void {
        entries.set(path, entry);
        onChange(path, entry);
    }

    function deleteEntry(path: string): void {
        if (entries.delete(path)) onChange(path, undefined);
    }

    function listPaths(directory: string): string[] {
        return [...entries.keys()].filter((path) => path.startsWith(`${directory}/`));
    }

    function getFile(path: string): MemoryFile {
        const entry = entries.get(path);
        if (typeof entry !== 'object') throw new Error(`file "${path}" does not exist`);
        return entry;
    }

    function getFileInfo(path: string): FileInfo | null {
        const entry = entries.get(path);
        if (typeof entry !== 'object') return null;
        return { path, sizeBytes: entry.bytes.length, modifiedAtMs: entry.modifiedAtMs };
    }

    function listFiles(directory: string): FileInfo[] {
        return listPaths(directory).flatMap((path) => getFileInfo(path) ?? []);
    }

    function getFreeBytes(): number {
        return Math.max(0, capacityBytes - sumBy(listFiles(''), (file) => file.sizeBytes));
    }

    function assertFreeBytes(addedBytes: number): void {
        const freeBytes = getFreeBytes();
        if (addedBytes > freeBytes) {
            throw new MoshError('NO_SPACE', `${addedBytes} bytes required, ${freeBytes} free`);
        }
    }

    function assertNotDirectory(path: string): void {
        if (entries.get(path) === 'directory') throw new Error(`"${path}" is a directory`);
    }

    function assertWritable(path: string): void {
        assertNotDirectory(path);
        if (entries.get(getParentPath(path)) !== 'directory') {
            throw new Error(`parent directory of "${path}" does not exist`);
        }
    }

    function createDirectory(path: string): void {
        if (getFileInfo(path)) throw new Error(`"${path}" is a file`);
        if (entries.has(path)) return;
        createDirectory(getParentPath(path));
        setEntry(path, 'directory');
    }

    function writeFile(path: string, bytes: Uint8Array): void {
        assertWritable(path);
        assertFreeBytes(bytes.length - (getFileInfo(path)?.sizeBytes ?? 0));
        setEntry(path, { bytes: new Uint8Array(bytes), modifiedAtMs: Date.now() });
    }

    function renameFile(sourcePath: string, destinationPath: string): void {
        const file = getFile(sourcePath);
        assertWritable(destinationPath);
        deleteEntry(sourcePath);
        setEntry(destinationPath, file);
    }

    function openForWriting(path: string): WritableFile {
        writeFile(path, new Uint8Array());
        const file = getFile(path);
        // Doubles when full, so that appending takes linear time. file.bytes is a view of it.
        let buffer = file.bytes;
        let isClosed = false;
        return {
            write(bytes, position): void {
                if (isClosed) throw new Error(`file "${path}" is closed`);
                const sizeBytes = Math.max(file.bytes.length, position + bytes.length);
                assertFreeBytes(sizeBytes - file.bytes.length);
                if (sizeBytes > buffer.length) {
                    buffer = new Uint8Array(sizeBytes * 2);
                    buffer.set(file.bytes);
                }
                buffer.set(bytes, position);
                file.bytes = buffer.subarray(0, sizeBytes);
                file.modifiedAtMs = Date.now();
            },
            close(): void {
                isClosed = true;
                file.bytes = file.bytes.slice();
                if (entries.get(path) === file) onChange(path, file);
            },
        };
    }

    createDirectory(documentDirectory);
    createDirectory(cacheDirectory);

    return {
        documentDirectory,
        cacheDirectory,
        getFileInfo,
        listFiles,
        getFreeBytes,
        createDirectory,
        writeFile,
        openForWriting,
        readFile: (path) => getFile(path).bytes,
        getUri: (path) => `file://${encodeURI(path)}`,
        setCapacity(bytes): void {
            capacityBytes = bytes;
        },
        deleteFile(path): void {
            assertNotDirectory(path);
            deleteEntry(path);
        },
        deleteDirectory: (path) => [...listPaths(path), path].forEach(deleteEntry),
        moveFile: (sourcePath, destinationPath) =>
            Promise.resolve().then(() => renameFile(sourcePath, destinationPath)),
        copyFile: (sourcePath, destinationPath) =>
            Promise.resolve().then(() => writeFile(destinationPath, getFile(sourcePath).bytes)),
        copyAsset: async (assetModule, destinationPath) =>
            writeFile(destinationPath, await loadAsset(assetModule)),
        openForReading: (path) => {
            const { bytes } = getFile(path);
            return {
                sizeBytes: bytes.length,
                read: (start, end) => bytes.slice(start, end),
                close: noop,
            };
        },
    };
}
