import * as fs from 'node:fs';
import { tmpdir } from 'node:os';

import { Asset } from 'expo-asset';

import { File, FileHandle, Paths } from './__tests__/nodeExpoFileSystem';
import { createFileSystem } from './files';

jest.mock('expo-file-system', () => jest.requireActual('./__tests__/nodeExpoFileSystem'));
jest.mock('expo-asset', () => ({
    Asset: class {
        static fromModule = jest.fn();

        constructor({ uri }) {
            this.uri = uri;
        }

        async downloadAsync() {
            this.localUri ??= this.uri;
        }
    },
}));

const files = createFileSystem();
let directory;

function writeFile(name, content) {
    fs.writeFileSync(`${directory}/${name}`, content);
    return `${directory}/${name}`;
}

beforeEach(() => {
    Paths.availableDiskSpace = 1e9;
    directory = fs.mkdtempSync(`${tmpdir()}/100% #1 🎞️-`);
});

afterEach(() => {
    jest.restoreAllMocks();
    fs.rmSync(directory, { recursive: true });
});

it('has plain directory paths without a trailing slash', () => {
    expect(files.documentDirectory).toBe('/app data/Documents');
    expect(files.cacheDirectory).toBe('/app data/Caches');
});

it('returns the size and modification time of a file', () => {
    const path = writeFile('clip', 'abc');
    fs.utimesSync(path, 5, 5);

    expect(files.getFileInfo(path)).toEqual({ path, sizeBytes: 3, modifiedAtMs: 5000 });
});

it('returns null for a missing file', () => {
    expect(files.getFileInfo(`${directory}/missing`)).toBeNull();
});

it('lists files recursively', () => {
    files.createDirectory(`${directory}/a/b%20c`);
    const paths = [writeFile('a/b%20c/nested', ''), writeFile('top', '')];

    const listedPaths = files.listFiles(directory).map((file) => file.path);

    expect(listedPaths.sort()).toEqual(paths);
});

it('lists no files in a missing directory', () => {
    expect(files.listFiles(`${directory}/missing`)).toEqual([]);
});

it('keeps the content of a directory that is created again', () => {
    writeFile('clip', '');

    files.createDirectory(directory);

    expect(fs.readdirSync(directory)).toEqual(['clip']);
});

it('deletes a directory with its content', () => {
    files.createDirectory(`${directory}/project`);
    writeFile('project/clip', '');

    files.deleteDirectory(`${directory}/project`);

    expect(fs.readdirSync(directory)).toEqual([]);
});

it.each(['deleteFile', 'deleteDirectory'])('%s ignores a missing path', (operation) => {
    expect(() => files[operation](`${directory}/missing`)).not.toThrow();
});

it.each([
    ['moveFile', ['destination']],
    ['copyFile', ['destination', 'source']],
])('%s replaces the destination', async (operation, expectedNames) => {
    const destinationPath = writeFile('destination', 'old');

    await files[operation](writeFile('source', 'new'), destinationPath);

    expect(fs.readFileSync(destinationPath, 'utf8')).toBe('new');
    expect(fs.readdirSync(directory).sort()).toEqual(expectedNames);
});

it('reads the bytes in [start, end)', () => {
    const file = files.openForReading(writeFile('clip', Uint8Array.of(0, 1, 2, 3, 4)));

    expect(file.read(1, 3)).toEqual(Uint8Array.of(1, 2));
    file.close();
});

it('truncates a file that is opened for writing', () => {
    const path = writeFile('output', 'old');

    files.openForWriting(path).close();

    expect(fs.statSync(path).size).toBe(0);
});

it('writes at the given position', () => {
    const file = files.openForWriting(`${directory}/output`);

    file.write(Uint8Array.of(3, 4), 2);
    file.write(Uint8Array.of(1, 2), 0);
    file.close();

    expect([...fs.readFileSync(`${directory}/output`)]).toEqual([1, 2, 3, 4]);
});

it('copies an asset whose cached file was deleted', async () => {
    const sharedAsset = new Asset({ uri: files.getUri(writeFile('bundled', 'demo')) });
    sharedAsset.localUri = files.getUri(`${directory}/deleted`);
    Asset.fromModule.mockReturnValue(sharedAsset);

    await files.copyAsset(1, `${directory}/copy`);

    expect(fs.readFileSync(`${directory}/copy`, 'utf8')).toBe('demo');
});

it('rejects with NO_SPACE if the copy of a file larger than the free space fails', async () => {
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(2e9);
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('Nicht genügend Speicher'));

    const result = files.copyFile(writeFile('source', ''), `${directory}/copy`);

    await expect(result).rejects.toMatchObject({ code: 'NO_SPACE' });
});

it('throws NO_SPACE if creating a file on a full disk fails silently', () => {
    Paths.availableDiskSpace = 0;
    jest.spyOn(File.prototype, 'create').mockReturnValue();

    expect(() => files.openForWriting(`${directory}/output`)).toThrow(
        expect.objectContaining({ code: 'NO_SPACE' }),
    );
});

it('throws NO_SPACE from a write if only reserved blocks are free', () => {
    Paths.availableDiskSpace = 128 * 1024 ** 2;
    jest.spyOn(FileHandle.prototype, 'writeBytes').mockImplementation(() => {
        throw new Error("Unable to write to a file handle: 'No space left on device'");
    });
    const file = files.openForWriting(`${directory}/output`);

    expect(() => file.write(Uint8Array.of(1), 0)).toThrow(
        expect.objectContaining({ code: 'NO_SPACE' }),
    );
    file.close();
});

it('passes other errors on unchanged', async () => {
    const result = files.copyFile(`${directory}/missing`, `${directory}/copy`);

    await expect(result).rejects.toMatchObject({ code: 'ENOENT' });
});
