import {
    BlendMode,
    FilterMode,
    MipmapMode,
    type SkCanvas,
    Skia,
    type SkImage,
    TileMode,
} from '@shopify/react-native-skia';
import { memoize, once } from 'es-toolkit';

import { COLORS } from '@/constants/theme';
import { getCenterCrop, type Rect, type Size } from '@/domain/geometry';

import { CONTOUR_MASK_SHADER, DESPECKLE_SHADER, GRADIENT_SHADER, LINE_SHADER } from './edgeShaders';

/** Corresponds to the whole viewfinder, so that detail and line width are the same for every crop. */
export const MAX_ANALYSIS_SIZE: Size = { width: 360, height: 640 };

const OUTPUT_SCALE = 2;
const SURFACE_EDGE = OUTPUT_SCALE * MAX_ANALYSIS_SIZE.height;
const FINE_BLUR_SIGMA = 1.4;
const COARSE_BLUR_SIGMA = 3.5;
const DENSITY_BLUR_SIGMA = 7;
const SHADOW_SIGMA = 1.5;

/** One GPU surface serves every pass of every edge map. */
const getSurface = once(() => {
    const surface = Skia.Surface.MakeOffscreen(SURFACE_EDGE, SURFACE_EDGE);
    if (!surface) throw new Error(`MakeOffscreen failed at ${SURFACE_EDGE}x${SURFACE_EDGE}`);
    return surface;
});

const compileShader = memoize((source: string) => {
    const effect = Skia.RuntimeEffect.Make(source);
    if (!effect) throw new Error('RuntimeEffect.Make failed to compile an edge shader');
    return effect;
});

function renderPass(
    { width, height }: Size,
    drawPass: (canvas: SkCanvas, bounds: Rect) => void,
): SkImage {
    const surface = getSurface();
    const canvas = surface.getCanvas();
    const bounds = { x: 0, y: 0, width, height };
    canvas.save();
    canvas.clear(Skia.Color('transparent'));
    drawPass(canvas, bounds);
    canvas.restore();
    surface.flush();
    return surface.makeImageSnapshot(bounds);
}

function cropAndBlur(frame: SkImage, size: Size, sigma: number): SkImage {
    const crop = getCenterCrop(frame.getImageInfo(), size.width / size.height);
    return renderPass(size, (canvas, bounds) => {
        const paint = Skia.Paint();
        paint.setImageFilter(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp));
        canvas.drawImageRectOptions(frame, crop, bounds, FilterMode.Linear, MipmapMode.None, paint);
    });
}

function applyShader(source: string, inputs: SkImage[], size: Size, scale = 1): SkImage {
    const children = inputs.map((input) =>
        input.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None),
    );
    const shader = compileShader(source).makeShaderWithChildren([], children);
    const paint = Skia.Paint();
    paint.setShader(shader);
    const output = renderPass(
        { width: size.width * scale, height: size.height * scale },
        (canvas) => {
            canvas.scale(scale, scale);
            canvas.drawRect({ x: 0, y: 0, ...size }, paint);
        },
    );
    for (const resource of [paint, shader, ...children]) resource.dispose();
    return output;
}

/** Colours `lines` with the accent, over a dark shadow that keeps them legible on a bright scene. */
function styleLines(lines: SkImage): SkImage {
    const tint = Skia.ColorFilter.MakeBlend(Skia.Color(COLORS.accent), BlendMode.SrcIn);
    const shadowColor = Skia.Color(COLORS.background);
    const paint = Skia.Paint();
    paint.setColorFilter(tint);
    paint.setImageFilter(
        Skia.ImageFilter.MakeDropShadow(0, 0, SHADOW_SIGMA, SHADOW_SIGMA, shadowColor),
    );
    return renderPass(lines.getImageInfo(), (canvas) => {
        // The shadow of a thin line is faint, so it is drawn twice.
        canvas.drawImage(lines, 0, 0, paint);
        canvas.drawImage(lines, 0, 0, paint);
    });
}

/**
 * Returns the contours of `frame` on a transparent background. The frame is centre-cropped and
 * analysed at `size`, which is in whole pixels and fits MAX_ANALYSIS_SIZE upright or sideways.
 */
export function createEdgeMap(frame: SkImage, size: Size): SkImage | null {
    const fine = cropAndBlur(frame, size, FINE_BLUR_SIGMA);
    const coarse = cropAndBlur(frame, size, COARSE_BLUR_SIGMA);
    const gradient = applyShader(GRADIENT_SHADER, [fine, coarse], size);
    const mask = applyShader(CONTOUR_MASK_SHADER, [gradient], size);
    const lines = applyShader(LINE_SHADER, [gradient, mask], size, OUTPUT_SCALE);
    const outputSize = { width: lines.width(), height: lines.height() };
    const density = cropAndBlur(lines, outputSize, DENSITY_BLUR_SIGMA);
    const cleanLines = applyShader(DESPECKLE_SHADER, [lines, density], outputSize);
    const styledLines = styleLines(cleanLines);
    // A texture belongs to this thread's GPU context, and the canvas draws on the UI thread.
    const edgeMap = styledLines.makeNonTextureImage();
    for (const image of [fine, coarse, gradient, mask, lines, density, cleanLines, styledLines]) {
        image.dispose();
    }
    return edgeMap;
}
