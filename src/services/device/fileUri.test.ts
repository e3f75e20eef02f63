import { fileURLToPath } from 'node:url';

import * as fc from 'fast-check';

import { toFilePath, toFileUri } from './fileUri';

const pathArbitrary = fc
    .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
    .map((name) => `/clips/${name.replaceAll('/', '')}.mp4`);

it('escapes spaces, URI delimiters and emoji', () => {
    expect(toFileUri('/a b/100%#?🎞.mp4')).toBe('file:///a%20b/100%25%23%3F%F0%9F%8E%9E.mp4');
});

it('escapes the punctuation that MimeTypeMap rejects', () => {
    expect(toFileUri("/Jo's*~!.mp4")).toBe('file:///Jo%27s%2A%7E%21.mp4');
});

it('creates a URI that a standard parser resolves to the same path', () => {
    fc.assert(
        fc.property(pathArbitrary, (path) => {
            expect(fileURLToPath(toFileUri(path), { windows: false })).toBe(path);
        }),
    );
});

it('restores any path from its URI', () => {
    fc.assert(
        fc.property(pathArbitrary, (path) => {
            expect(toFilePath(toFileUri(path))).toBe(path);
        }),
    );
});

it.each(['file:///data/cache/', 'file:/data/cache'])('converts %s to /data/cache', (uri) => {
    expect(toFilePath(uri)).toBe('/data/cache');
});
