import { join } from 'node:path';

import { createTemporaryDirectory, listFileNames, readText, runCommand } from './project';

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
    const directory = createTemporaryDirectory();
    let sourcePaths;

    beforeAll(() => {
        const options = ['--platform', platform, '--output-dir', directory, '--source-maps'];
        // The Hermes compiler has no build for Linux on Arm.
        runCommand('npx', ['expo', 'export', '--no-bytecode', ...options]);
        const bundleDirectory = join(directory, '_expo/static/js', platform);
        sourcePaths = listFileNames(bundleDirectory, '.map').flatMap(
            (fileName) => JSON.parse(readText(bundleDirectory, fileName)).sources,
        );
    }, 600_000);

    it.each(['/modules/mosh-engine/native.ts', '/modules/mosh-engine/src/createMoshEngine.ts'])(
        'contains %s',
        (path) => {
            expect(sourcePaths).toContain(path);
        },
    );

    it('contains nothing from dev/', () => {
        expect(sourcePaths.filter((path) => path.startsWith('/dev/'))).toEqual([]);
    });
});
