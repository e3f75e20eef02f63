import { createMemoryFileSystem } from './memoryFileSystem';

const BYTES = Uint8Array.of(1, 2, 3);
const NO_SPACE = expect.objectContaining({ code: 'NO_SPACE' });

function createFileSystemWithFile(options = {}) {
    const files = createMemoryFileSystem(options);
    files.writeFile('/cache/source', BYTES);
    return files;
}

it('reads back bytes that were written out of order', () => {
    const files = createMemoryFileSystem();
    const file = files.openForWriting('/cache/output');

    file.write(BYTES, 3);
    file.write(Uint8Array.of(9), 1);
    file.close();

    expect(files.openForReading('/cache/output').read(1, 5)).toEqual(Uint8Array.of(9, 0, 1, 2));
});

it('truncates a file that is opened for writing', () => {
    const files = createFileSystemWithFile();

    files.openForWriting('/cache/source').close();

    expect(files.getFileInfo('/cache/source')).toMatchObject({ sizeBytes: 0 });
});

it('throws on opening a file in a missing directory', () => {
    expect(() => createMemoryFileSystem().openForWriting('/missing/output')).toThrow(
        'parent directory',
    );
});

it.each(['moveFile', 'copyFile'])('rejects %s into a missing directory', async (method) => {
    const files = createFileSystemWithFile();

    await expect(files[method]('/cache/source', '/missing/copy')).rejects.toThrow(
        'parent directory',
    );
    expect(files.readFile('/cache/source')).toEqual(BYTES);
});

it('moves a file on a full disk', async () => {
    const files = createFileSystemWithFile({ capacityBytes: BYTES.length });

    await files.moveFile('/cache/source', '/documents/moved');

    expect(files.getFileInfo('/cache/source')).toBeNull();
    expect(files.readFile('/documents/moved')).toEqual(BYTES);
});

it('rejects a copy beyond the capacity with NO_SPACE', async () => {
    const files = createFileSystemWithFile();

    files.setCapacity(5);

    await expect(files.copyFile('/cache/source', '/cache/copy')).rejects.toEqual(NO_SPACE);
    expect(files.getFreeBytes()).toBe(2);
});

it('throws NO_SPACE for a write beyond the capacity', () => {
    const file = createMemoryFileSystem({ capacityBytes: 2 }).openForWriting('/cache/output');

    expect(() => file.write(BYTES, 0)).toThrow(NO_SPACE);
});

it('deletes a directory recursively, but not a sibling with the same prefix', () => {
    const files = createFileSystemWithFile();
    files.createDirectory('/cache/s/nested');
    files.writeFile('/cache/s/nested/file', BYTES);

    files.deleteDirectory('/cache/s');

    expect(files.listFiles('/cache')).toMatchObject([{ path: '/cache/source' }]);
});

it('copies an asset into a custom documentDirectory', async () => {
    const files = createMemoryFileSystem({
        documentDirectory: '/container/documents',
        loadAsset: async () => BYTES,
    });

    await files.copyAsset(1, `${files.documentDirectory}/asset`);

    expect(files.readFile('/container/documents/asset')).toEqual(BYTES);
});

it('restores its files from the entries reported to onChange', async () => {
    const mirror = new Map();
    const files = createFileSystemWithFile({
        onChange: (path, entry) => (entry ? mirror.set(path, entry) : mirror.delete(path)),
    });
    await files.moveFile('/cache/source', '/documents/moved');

    const restoredFiles = createMemoryFileSystem({ initialEntries: mirror });

    expect(restoredFiles.listFiles('')).toEqual([files.getFileInfo('/documents/moved')]);
});
