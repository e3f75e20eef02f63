import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');
export const MODULE_DIRECTORY = join(ROOT_DIRECTORY, 'modules/mosh-engine');
export const SWIFT_DIRECTORY = join(MODULE_DIRECTORY, 'ios');
export const KOTLIN_PACKAGE = 'app.meltframe.moshengine';

export function getKotlinDirectory(sourceSet) {
    return join(MODULE_DIRECTORY, 'android/src', sourceSet, 'java', ...KOTLIN_PACKAGE.split('.'));
}

export function readText(...pathSegments) {
    return readFileSync(join(...pathSegments), 'utf8');
}

export function listFileNames(directory, extension) {
    return readdirSync(directory).filter((name) => name.endsWith(extension));
}

/** Returns the first capture group of every match. */
export function listMatches(text, pattern) {
    return [...text.matchAll(pattern)].map((match) => match[1]);
}

/** Creates a directory that is deleted after the enclosing suite. */
export function createTemporaryDirectory() {
    const directory = mkdtempSync(join(tmpdir(), 'meltframe-native-'));
    afterAll(() => rmSync(directory, { recursive: true }));
    return directory;
}

/** Returns stdout, or throws an error with all the output. */
export function runCommand(command, args, cwd = ROOT_DIRECTORY) {
    const { error, status, stdout, stderr } = spawnSync(command, args, {
        cwd,
        encoding: 'utf8',
        env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    if (error) throw new Error(`Cannot run ${command}; see docs/building.md. ${error.message}`);
    if (status !== 0) throw new Error(`${command} exited with ${status}:\n${stdout}${stderr}`);
    return stdout;
}
