import { basename, delimiter, join } from 'node:path';

import {
    createTemporaryDirectory,
    getKotlinDirectory,
    KOTLIN_PACKAGE,
    listFileNames,
    MODULE_DIRECTORY,
    runCommand,
} from './project';

const SOURCES_WITHOUT_ANDROID = [
    'FrameResampler.kt',
    'FrameTime.kt',
    'SampleTimes.kt',
    'TrackMatrix.kt',
];

it('passes ktlint', () => {
    expect(runCommand('ktlint', ['android/src/**/*.kt'], MODULE_DIRECTORY)).toBe('');
});

describe('on the JVM', () => {
    const classDirectory = createTemporaryDirectory();
    const testDirectory = getKotlinDirectory('test');
    const classpath = [classDirectory, process.env.JUNIT_CLASSPATH].join(delimiter);

    beforeAll(() => {
        if (!process.env.JUNIT_CLASSPATH) {
            throw new Error('JUNIT_CLASSPATH is not set; see docs/building.md.');
        }
        const paths = SOURCES_WITHOUT_ANDROID.map((name) => join(getKotlinDirectory('main'), name));
        runCommand('kotlinc', ['-cp', classpath, '-d', classDirectory, testDirectory, ...paths]);
    });

    it.each(listFileNames(testDirectory, '.kt'))('passes %s', (fileName) => {
        const testClass = `${KOTLIN_PACKAGE}.${basename(fileName, '.kt')}`;
        const args = ['-cp', classpath, 'org.junit.runner.JUnitCore', testClass];

        expect(runCommand('kotlin', args)).toMatch(/^OK \(\d+ tests\)/m);
    });
});
