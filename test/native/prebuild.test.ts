import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import {
    createTemporaryDirectory,
    listMatches,
    readText,
    ROOT_DIRECTORY,
    runCommand,
} from './project';

const directory = createTemporaryDirectory();

function readManifest(sourceSet) {
    const path = join(directory, 'android/app/src', sourceSet, 'AndroidManifest.xml');
    return AndroidConfig.Manifest.readAndroidManifestAsync(path);
}

async function readPermissions(sourceSet) {
    const { manifest } = await readManifest(sourceSet);
    const permissions = { requested: [], removed: [] };
    for (const { $: attributes } of manifest['uses-permission']) {
        const group = attributes['tools:node'] === 'remove' ? 'removed' : 'requested';
        permissions[group].push(attributes['android:name'].replace('android.permission.', ''));
    }
    return permissions;
}

beforeAll(() => {
    for (const path of ['app.json', 'package.json', 'plugins', 'assets/images']) {
        cpSync(join(ROOT_DIRECTORY, path), join(directory, path), { recursive: true });
    }
    symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'));
    runCommand('npx', ['expo', 'prebuild', '--no-install'], directory);
});

describe('the Android project', () => {
    it('requests only the expected permissions', async () => {
        const { requested } = await readPermissions('main');

        expect(requested.sort()).toEqual([
            'CAMERA',
            'INTERNET',
            'READ_EXTERNAL_STORAGE',
            'SYSTEM_ALERT_WINDOW',
            'VIBRATE',
            'WRITE_EXTERNAL_STORAGE',
        ]);
    });

    it('removes the unused permissions that libraries add', async () => {
        const { removed } = await readPermissions('main');

        expect(removed.sort()).toEqual([
            'ACTIVITY_RECOGNITION',
            'READ_MEDIA_VISUAL_USER_SELECTED',
            'RECORD_AUDIO',
        ]);
    });

    it('removes the development permissions from the release build', async () => {
        expect(await readPermissions('release')).toEqual({
            requested: [],
            removed: ['INTERNET', 'SYSTEM_ALERT_WINDOW'],
        });
    });

    it('disables backup', async () => {
        const { manifest } = await readManifest('main');

        expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    });

    it.each(['android.minSdkVersion=29', 'expo.camera.barcode-scanner-enabled=false'])(
        'sets %s',
        (property) => {
            expect(readText(directory, 'android/gradle.properties')).toContain(property);
        },
    );
});

describe('the iOS project', () => {
    const readInfoPlist = () => readText(directory, 'ios/Meltframe/Info.plist');

    it('declares only the expected usage descriptions', () => {
        const resources = listMatches(readInfoPlist(), /<key>NS(\w+)UsageDescription</g);

        // expo-dev-launcher adds LocalNetwork, with a build phase that strips it from releases.
        expect(resources.sort()).toEqual([
            'Camera',
            'LocalNetwork',
            'PhotoLibrary',
            'PhotoLibraryAdd',
        ]);
    });

    it.each(['Camera', 'PhotoLibrary', 'PhotoLibraryAdd'])(
        'replaces the default usage description of %s',
        (resource) => {
            expect(readInfoPlist()).toMatch(
                new RegExp(`NS${resource}UsageDescription</key>\\s*<string>Meltframe `),
            );
        },
    );

    it('compiles out the motion permission and the barcode scanner', () => {
        expect(JSON.parse(readText(directory, 'ios/Podfile.properties.json'))).toMatchObject({
            MOTION_PERMISSION: 'false',
            'expo.camera.barcode-scanner-enabled': 'false',
        });
    });

    it('declares no tracking and no collected data', () => {
        const privacyManifest = readText(directory, 'ios/Meltframe/PrivacyInfo.xcprivacy');

        expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
        expect(privacyManifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    });
});
