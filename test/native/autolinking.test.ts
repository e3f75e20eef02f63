import { join } from 'node:path';

import { MODULE_DIRECTORY, readText, ROOT_DIRECTORY, runCommand, SWIFT_DIRECTORY } from './project';

function resolveModules(platform) {
    const args = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
    const { modules, configuration } = JSON.parse(runCommand('npx', args));
    return { configuration, engine: modules.find((entry) => entry.packageName === 'mosh-engine') };
}

describe('on iOS', () => {
    it('links the engine', () => {
        expect(resolveModules('apple').engine).toMatchObject({
            pods: [{ podName: 'MoshEngine', podspecDir: SWIFT_DIRECTORY }],
            modules: [{ class: 'MoshEngineModule' }],
        });
    });
});

describe('on Android', () => {
    const { engine, configuration } = resolveModules('android');

    it('links the engine', () => {
        expect(engine.projects).toMatchObject([
            {
                sourceDir: join(MODULE_DIRECTORY, 'android'),
                modules: [{ classifier: 'app.meltframe.moshengine.MoshEngineModule' }],
            },
        ]);
    });

    it('builds expo-camera from source, as removing ML Kit requires', () => {
        expect(configuration.buildFromSource).toContain('expo-camera');
    });

    it('uses the Media3 version of expo-video', () => {
        const readVersion = (directory) =>
            readText(directory, 'android/build.gradle').match(/media3Version = .([\d.]+)/i)[1];

        expect(readVersion(MODULE_DIRECTORY)).toBe(
            readVersion(join(ROOT_DIRECTORY, 'node_modules/expo-video')),
        );
    });
});
