import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { isDesktopWindow, showPhoneFrame } from './browser/phoneFrame';
import { ignoreInterruptedPlayback } from './browser/playback';
import { NOTCH_INSETS, setSafeAreaInsets } from './browser/safeArea';
import { parseScenarios } from './browser/scenarios';
import { createBrowserServices } from './browser/services';

async function startApp(): Promise<void> {
    ignoreInterruptedPlayback();
    const scenarios = parseScenarios(location.search);
    if (scenarios.has('notch')) setSafeAreaInsets(NOTCH_INSETS);
    const [services] = await Promise.all([
        createBrowserServices(scenarios),
        LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }),
    ]);
    // Skia binds to CanvasKit when it is imported, so the app is imported after LoadSkiaWeb.
    const { AppRoot } = await import('@/AppRoot');
    registerRootComponent(() => <AppRoot services={services} />);
}

if (isDesktopWindow()) showPhoneFrame();
else void startApp();
