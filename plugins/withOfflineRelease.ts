import { join } from 'node:path';

import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

/** A development build needs these for Metro and the developer overlay. */
const DEVELOPMENT_PERMISSIONS = [
    'android.permission.INTERNET',
    'android.permission.SYSTEM_ALERT_WINDOW',
];

const RELEASE_MANIFEST = {
    manifest: {
        $: {
            'xmlns:android': 'http://schemas.android.com/apk/res/android',
            'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': DEVELOPMENT_PERMISSIONS.map((permission) => ({
            $: { 'android:name': permission, 'tools:node': 'remove' },
        })),
    },
};

/** Writes the release manifest, which Gradle ranks above the app's and every library's. */
const withOfflineRelease: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        async (modConfig) => {
            const { platformProjectRoot } = modConfig.modRequest;
            const path = join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
            await XML.writeXMLAsync({ path, xml: RELEASE_MANIFEST });
            return modConfig;
        },
    ]);

export default withOfflineRelease;
