// The part of expo-file-system that the app uses, on node:fs. It fails where the iOS module does.
import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const FileMode = {
    ReadOnly: fs.constants.O_RDONLY,
    WriteOnly: fs.constants.O_WRONLY,
    ReadWrite: fs.constants.O_RDWR,
};

export const Paths = {
    document: { uri: 'file:///app%20data/Documents/' },
    cache: { uri: 'file:///app%20data/Caches/' },
};

export class FileHandle {
    offset = 0;

    constructor(descriptor) {
        this.descriptor = descriptor;
    }

    readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(this.descriptor, bytes, 0, length, this.offset));
    }

    writeBytes(bytes) {
        fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
    }

    close() {
        fs.closeSync(this.descriptor);
    }
}

class Entry {
    constructor(uri) {
        this.path = fileURLToPath(uri);
        this.name = basename(this.path);
    }

    get stats() {
        return fs.statSync(this.path, { throwIfNoEntry: false });
    }

    delete() {
        fs.rmSync(this.path, { recursive: true });
    }
}

export class File extends Entry {
    get exists() {
        return this.stats?.isFile() ?? false;
    }

    get size() {
        return this.stats.size;
    }

    get lastModified() {
        return this.stats.mtimeMs;
    }

    create({ overwrite } = {}) {
        fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
    }

    open(mode) {
        return new FileHandle(fs.openSync(this.path, mode));
    }

    async copy(destination, { overwrite } = {}) {
        fs.copyFileSync(this.path, destination.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
    }

    async move(destination, options) {
        await this.copy(destination, options);
        this.delete();
    }
}

export class Directory extends Entry {
    get exists() {
        return this.stats?.isDirectory() ?? false;
    }

    create({ intermediates = false, idempotent = false } = {}) {
        if (this.exists && !idempotent) throw new Error(`${this.path} already exists`);
        if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    }

    list() {
        return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => {
            const uri = pathToFileURL(join(this.path, entry.name));
            return entry.isDirectory() ? new Directory(uri) : new File(uri);
        });
    }
}
