import { isMatch } from 'es-toolkit/compat';
import { type Rotation, VideoSample } from 'mediabunny';

import { convertToI420 } from './bt709';

const BT709: VideoColorSpaceInit = {
    primaries: 'bt709',
    transfer: 'bt709',
    matrix: 'bt709',
    fullRange: false,
};

export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
    if (!context) throw new Error(`no 2D context for a ${width}x${height} canvas`);
    return context;
}

/**
 * Returns a BT.709 copy of `frame`, centre-cropped to the canvas of `context`. It is upright, or
 * turned 90 degrees anticlockwise if `isRotated`. The caller closes it.
 */
export function convertFrame(
    frame: VideoSample,
    context: CanvasRenderingContext2D,
    isRotated: boolean,
): VideoSample {
    const { width, height } = context.canvas;
    // A frame is flipped after it is rotated, which reverses the direction of the rotation.
    const anticlockwiseDeg = frame.flip ? 90 : 270;
    const rotation = ((frame.rotation + (isRotated ? anticlockwiseDeg : 0)) % 360) as Rotation;
    const layout = {
        format: 'I420',
        codedWidth: width,
        codedHeight: height,
        displayWidth: width,
        displayHeight: height,
        rotation: 0,
        flip: false,
        colorSpace: BT709,
    } as const;
    if (!isRotated && isMatch(frame, layout)) return frame.clone();

    frame.drawWithFit(context, { fit: 'cover', rotation });
    const planes = convertToI420(context.getImageData(0, 0, width, height).data, width, height);
    return new VideoSample(planes, { ...layout, timestamp: frame.timestamp });
}
