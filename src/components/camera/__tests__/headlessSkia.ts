// React Native Skia on CanvasKit, which draws real pixels on the CPU.
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

export * from '@shopify/react-native-skia/lib/commonjs/headless';

export const Skia = {};

export async function loadSkia() {
    await LoadSkiaWeb();
    Object.assign(Skia, JsiSkApi(global.CanvasKit));
}
