import { SkiaSGRoot } from '@shopify/react-native-skia/lib/commonjs/sksg/Reconciler';

import { AlphaType, ColorType, Skia } from './headlessSkia';

export function createPaint(color) {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(color));
    return paint;
}

export function createImage({ width, height }, backgroundColor, drawContent = () => {}) {
    const surface = Skia.Surface.Make(width, height);
    surface.getCanvas().clear(Skia.Color(backgroundColor));
    drawContent(surface.getCanvas());
    return surface.makeImageSnapshot();
}

export async function renderElement(element, size, backgroundColor) {
    const root = new SkiaSGRoot(Skia);
    await root.render(element);
    return createImage(size, backgroundColor, (canvas) => root.drawOnCanvas(canvas));
}

/** Returns a function from coordinates to unpremultiplied [red, green, blue, alpha]. */
export function createPixelReader(image) {
    const { width, height } = image.getImageInfo();
    const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const bytes = image.readPixels(0, 0, info);
    return (x, y) => [...bytes.subarray(4 * (y * width + x), 4 * (y * width + x + 1))];
}
