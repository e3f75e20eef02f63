import * as fs from 'node:fs';
import { tmpdir } from 'node:os';

import { BufferSource, Input, MP4 } from 'mediabunny';

import { rotateVideoTrack } from './cameraTrackRotation';

jest.mock('expo-file-system', () => jest.requireActual('./__tests__/nodeExpoFileSystem'));

const VIDEO_BYTES = fs.readFileSync('assets/demo/ridges.mp4');

let directory;
let path;

beforeEach(() => {
    directory = fs.mkdtempSync(`${tmpdir()}/meltframe-`);
    path = `${directory}/take.mp4`;
    fs.writeFileSync(path, VIDEO_BYTES);
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

async function readClockwiseRotation(startOffset = 0) {
    const source = new BufferSource(new Uint8Array(fs.readFileSync(path).subarray(startOffset)));
    const track = await new Input({ source, formats: [MP4] }).getPrimaryVideoTrack();
    return track.getRotation();
}

it.each([90, 180, 270])('rotates the track anticlockwise by %d degrees', async (rotationDeg) => {
    rotateVideoTrack(path, rotationDeg);

    expect(await readClockwiseRotation()).toBe(360 - rotationDeg);
});

it('composes with the rotation that the track has, and changes no other byte', () => {
    rotateVideoTrack(path, 270);
    rotateVideoTrack(path, 90);

    expect(fs.readFileSync(path).equals(VIDEO_BYTES)).toBe(true);
});

it('skips a box with a 64-bit size', async () => {
    const emptyMdat = Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x10', 'latin1');
    fs.writeFileSync(path, Buffer.concat([emptyMdat, VIDEO_BYTES]));

    rotateVideoTrack(path, 90);

    expect(await readClockwiseRotation(emptyMdat.length)).toBe(270);
});

it('names the box that a file lacks', () => {
    fs.writeFileSync(path, Buffer.from('\0\0\0\0mdat', 'latin1'));

    expect(() => rotateVideoTrack(path, 90)).toThrow('no moov box');
});
