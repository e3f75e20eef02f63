import fs from 'node:fs';
import { join } from 'node:path';

import { type FileInfo, type FileSystem, toMoshError } from '@mosh-engine';
import { compact } from 'es-toolkit';

export function throwWriteError(error: unknown): never {
    const { code } = error as NodeJS.ErrnoException;
    throw toMoshError(error, code === 'ENOSPC' || code === 'EDQUOT' ? 'NO_SPACE' : 'WRITE_FAILED');
}

function runWrite<T>(operation: () => T): T {
    try {
        return operation();
    } catch (error) {
        return throwWriteError(error);
    }
}

export function getFileInfo(path: string): FileInfo | null {
    if (!fs.existsSync(path)) return null;
    const stats = fs.statSync(path);
    return stats.isFile() ? { path, sizeBytes: stats.size, modifiedAtMs: stats.mtimeMs } : null;
}

/** getFreeBytes reports on the volume that holds `volumePath`. */
export function createNodeFileSystem(volumePath: string): FileSystem {
    return {
        getFileInfo,
        listFiles(directory) {
            if (!fs.existsSync(directory)) return [];
            const names = fs.readdirSync(directory, { recursive: true, encoding: 'utf8' });
            return compact(names.map((name) => getFileInfo(join(directory, name))));
        },
        getFreeBytes() {
            const { bavail, bsize } = fs.statfsSync(volumePath);
            return bavail * bsize;
        },
        createDirectory(path) {
            runWrite(() => fs.mkdirSync(path, { recursive: true }));
        },
        deleteFile: (path) => fs.rmSync(path, { force: true }),
        deleteDirectory: (path) => fs.rmSync(path, { force: true, recursive: true }),
        moveFile: (sourcePath, destinationPath) =>
            fs.promises.rename(sourcePath, destinationPath).catch(throwWriteError),
        copyFile: (sourcePath, destinationPath) =>
            fs.promises.copyFile(sourcePath, destinationPath).catch(throwWriteError),
        openForReading(path) {
            const descriptor = fs.openSync(path, 'r');
            return {
                sizeBytes: fs.fstatSync(descriptor).size,
                read(start, end) {
                    const bytes = Buffer.allocUnsafe(end - start);
                    return bytes.subarray(0, fs.readSync(descriptor, bytes, { position: start }));
                },
                close: () => fs.closeSync(descriptor),
            };
        },
        openForWriting(path) {
            const descriptor = runWrite(() => fs.openSync(path, 'w'));
            return {
                write(bytes, position) {
                    // The write that fills the disk is short; only the next one fails.
                    for (let offset = 0; offset < bytes.length;) {
                        offset += runWrite(() =>
                            fs.writeSync(descriptor, bytes, offset, null, position + offset),
                        );
                    }
                },
                close: () => fs.closeSync(descriptor),
            };
        },
    };
}
