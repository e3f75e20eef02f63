// React Native Skia on the CanvasKit that its jestEnv.js loads, which draws real pixels on the CPU.
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';

export * from '@shopify/react-native-skia/lib/commonjs/skia/types';
export { Image } from '@shopify/react-native-skia/lib/commonjs/renderer/components/image/Image';

export const Skia = JsiSkApi(global.CanvasKit);
