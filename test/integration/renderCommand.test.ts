import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { scripts } from '../../package.json';
import { decodeFrameHashes } from '../support/ffmpeg';
import { expectValidExport } from './support/referenceMaterial';
import { buildRequest, createClip, createDirectory, generateVideo } from './support/workspace';

const INPUT_FILES = ['clip.mp4', 'request.json'];
const DEFAULT_ARGUMENTS = ['request.json', 'output.mp4'];

let directory;
const resolvePath = (name) => join(directory, name);

function writeRequest(overrides = {}, clipPath = 'clip.mp4') {
    const clips = [createClip(clipPath, 1000), createClip(clipPath, 1000)];
    const request = buildRequest({ clips, transitions: [{ mode: 'stutter' }], ...overrides });
    fs.writeFileSync(resolvePath('request.json'), JSON.stringify(request));
}

/** Runs the script as npm would if it were called in `directory`. */
async function runCommand(commandArguments = DEFAULT_ARGUMENTS, onEvent?) {
    const [command, ...scriptArguments] = scripts.render.split(' ');
    const child = spawn(command, [...scriptArguments, ...commandArguments], {
        env: { ...process.env, INIT_CWD: directory },
    });
    const closed = once(child, 'close');
    const events = [];
    for await (const line of createInterface(child.stdout)) {
        events.push(JSON.parse(line));
        onEvent?.(events.at(-1), child);
    }
    const [exitCode] = await closed;
    return { exitCode, lastEvent: events.at(-1), states: events.map((event) => event.state) };
}

beforeEach(() => {
    directory = createDirectory();
    generateVideo('testsrc2=s=320x180:d=1', resolvePath('clip.mp4'));
    writeRequest();
});

it('renders relative paths, with defaults for the omitted transition fields', async () => {
    expect(await runCommand()).toMatchObject({
        exitCode: 0,
        lastEvent: { type: 'done', path: resolvePath('output.mp4') },
    });
    expectValidExport(resolvePath('output.mp4'), { frames: 51, keyframes: [0] });
    expect(fs.readdirSync(directory)).toEqual([...INPUT_FILES, 'output.mp4'].sort());
});

it('creates the directory of the output', async () => {
    await runCommand(['request.json', 'exports/new/output.mp4']);

    expect(fs.readdirSync(resolvePath('exports/new'))).toEqual(['output.mp4']);
});

it('ignores the ids of a stored transition', async () => {
    writeRequest({ transitions: [{ id: 'a', projectId: 'b', toClipId: 'c', mode: 'flow' }] });

    expect(await runCommand()).toMatchObject({ exitCode: 0 });
});

it('treats special characters in paths as text', async () => {
    const name = "-a b%03d%20#c:'d' 🫠";
    fs.renameSync(resolvePath('clip.mp4'), resolvePath(`${name}.mov`));
    writeRequest({}, `${name}.mov`);

    const result = await runCommand([
        `--cache-directory=${name}`,
        '--',
        'request.json',
        `${name}.mp4`,
    ]);

    expect(result.lastEvent).toEqual({ type: 'done', path: resolvePath(`${name}.mp4`) });
});

describe('--cache-directory', () => {
    const CACHED_ARGUMENTS = [...DEFAULT_ARGUMENTS, '--cache-directory', '.'];

    it('keeps segments between runs', async () => {
        expect((await runCommand(CACHED_ARGUMENTS)).states).toContain('encoding');
        expect((await runCommand(CACHED_ARGUMENTS)).states).not.toContain('encoding');
    });

    it('recovers from a segment whose payload was overwritten', async () => {
        await runCommand(CACHED_ARGUMENTS);
        const expectedHashes = decodeFrameHashes(resolvePath('output.mp4'));
        const segmentDirectory = resolvePath('meltframe-ffmpeg/segments');
        const segmentPath = join(segmentDirectory, fs.readdirSync(segmentDirectory)[0]);
        fs.writeFileSync(segmentPath, fs.readFileSync(segmentPath).fill(0x55, 1500, 1600));

        expect(await runCommand(CACHED_ARGUMENTS)).toMatchObject({ exitCode: 0 });
        expect(decodeFrameHashes(resolvePath('output.mp4'))).toEqual(expectedHashes);
    });
});

describe('leaves no file behind', () => {
    afterEach(() => expect(fs.readdirSync(directory)).toEqual(INPUT_FILES));

    const createFailure = (code, text) => ({
        exitCode: 1,
        lastEvent: { type: 'error', code, message: expect.stringContaining(text) },
    });

    it.each([
        [['request.json'], 'INVALID_REQUEST', 'usage:'],
        [[...DEFAULT_ARGUMENTS, '--unknown'], 'INVALID_REQUEST', '--unknown'],
        [['missing.json', 'output.mp4'], 'INVALID_REQUEST', 'missing.json'],
        [['request.json', './clip.mp4'], 'INVALID_REQUEST', 'is also an input'],
        [['request.json', '.'], 'INVALID_REQUEST', 'not a regular file'],
        [['request.json', 'clip.mp4/output.mp4'], 'WRITE_FAILED', 'clip.mp4'],
    ])('for the arguments %j', async (commandArguments, code, text) => {
        expect(await runCommand(commandArguments)).toMatchObject(createFailure(code, text));
    });

    it.each([
        ['request.json', '{', 'INVALID_REQUEST', 'expected a JSON file'],
        ['request.json', 'null', 'INVALID_REQUEST', 'expected object'],
        ['request.json', '{"transitions":[{"mode":"wipe"}]}', 'INVALID_REQUEST', '[0].mode'],
        ['clip.mp4', 'text', 'SOURCE_UNREADABLE', 'clip.mp4'],
    ])('if %s holds %s', async (name, content, code, text) => {
        fs.writeFileSync(resolvePath(name), content);

        expect(await runCommand()).toMatchObject(createFailure(code, text));
    });

    it('if the picture returns with --passthrough', async () => {
        writeRequest({ transitions: [{ mode: 'flow', flowStrength: 50 }] });

        const result = await runCommand([...DEFAULT_ARGUMENTS, '--passthrough']);

        expect(result).toMatchObject(createFailure('INVALID_REQUEST', 'does not return'));
    });

    it.each([
        ['SIGINT', (child) => child.kill('SIGINT'), 130],
        ['SIGTERM', (child) => child.kill('SIGTERM'), 143],
    ])('after %s during an encode', async (_title, interruptChild, exitCode) => {
        writeRequest({ clips: [createClip('clip.mp4', 600_000)], transitions: [] });

        const result = await runCommand(DEFAULT_ARGUMENTS, (event, child) => {
            if (event.value > 0 && !child.killed) interruptChild(child);
        });

        expect(result).toMatchObject({ exitCode, lastEvent: { type: 'progress' } });
    });
});
