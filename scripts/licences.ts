import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { isEqual, sortBy, uniq, uniqWith } from 'es-toolkit';
import { init as scanPackages } from 'license-checker-rseidelsohn';
import { z } from 'zod';

import { dependencies } from '../package.json';

const OUTPUT_PATH = 'assets/licences.json';
const EXPORT_ARGS = ['-p', 'ios', '-p', 'android', '--source-maps', '--no-bytecode', '--no-minify'];
/** Matches from the first "node_modules" to the name of the innermost package. */
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const manifestSchema = z.object({ name: z.string(), version: z.string() });

function readJson(path: string): unknown {
    return JSON.parse(readFileSync(path, 'utf8'));
}

/** Lists the modules of the release bundles. The dependency tree also holds Expo's build tools. */
function listBundledSources(): string[] {
    const outputDirectory = mkdtempSync(join(tmpdir(), 'meltframe-licences-'));
    try {
        execFileSync(
            process.execPath,
            [
                require.resolve('expo/bin/cli'),
                'export',
                ...EXPORT_ARGS,
                '--output-dir',
                outputDirectory,
            ],
            {
                stdio: 'inherit',
                env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
            },
        );
        return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
            .filter((path) => path.endsWith('.map'))
            .flatMap(
                (path) => sourceMapSchema.parse(readJson(join(outputDirectory, path))).sources,
            );
    } finally {
        rmSync(outputDirectory, { recursive: true, force: true });
    }
}

/** Adds the direct dependencies, some of which ship only native code. */
function listShippedDirectories(): string[] {
    return uniq([
        ...listBundledSources().flatMap((path) => PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0] ?? []),
        ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ]);
}

/** Joins every licence file: a font package has one for its code and one for the font. */
function readLicenceText(directory: string): string {
    return readdirSync(directory)
        .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
        .map((fileName) => readFileSync(join(directory, fileName), 'utf8').trim())
        .join('\n\n')
        .replaceAll('\r\n', '\n');
}

async function generateLicences(): Promise<void> {
    const installedPackages = await promisify(scanPackages)({ start: process.cwd() });
    const manifests = listShippedDirectories().map((directory) =>
        manifestSchema.parse(readJson(join(directory, 'package.json'))),
    );
    const licences = uniqWith(manifests, isEqual).map(({ name, version }) => {
        const info = installedPackages[`${name}@${version}`];
        if (!info?.path) throw new Error(`no licence information for ${name}@${version}`);
        const licence = String(info.licenses);
        const reference = `Published under the ${licence} licence at ${info.repository}`;
        return { name, version, licence, text: readLicenceText(info.path) || reference };
    });
    writeFileSync(OUTPUT_PATH, `${JSON.stringify(sortBy(licences, ['name']), null, 4)}\n`);
}

void generateLicences();
