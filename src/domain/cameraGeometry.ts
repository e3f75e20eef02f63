import { getCenterCrop, type Size } from './geometry';

export const VIEWFINDER_ASPECT_RATIO = 9 / 16;

/**
 * The phone's anticlockwise rotation from portrait. The interface is locked to portrait, so this is
 * also the clockwise rotation at which a view looks upright.
 */
export type DeviceRotationDeg = 0 | 90 | 180 | 270;

const MIN_TILT_G = 0.75;

/**
 * `up` is the upward direction in g, with x towards the screen's right edge and y towards its top.
 * Returns undefined while the phone is flat or between two rotations.
 */
export function getDeviceRotation(up: { x: number; y: number }): DeviceRotationDeg | undefined {
    if (Math.abs(up.x) >= MIN_TILT_G) return up.x > 0 ? 90 : 270;
    if (Math.abs(up.y) >= MIN_TILT_G) return up.y > 0 ? 0 : 180;
    return undefined;
}

function isSideways(rotationDeg: DeviceRotationDeg): boolean {
    return rotationDeg % 180 !== 0;
}

/** Returns the aspect ratio, in screen coordinates, of the part of a take that the export keeps. */
export function getScreenCropRatio(exportRatio: number, rotationDeg: DeviceRotationDeg): number {
    return isSideways(rotationDeg) ? 1 / exportRatio : exportRatio;
}

/** Returns the size of the guide before it is centred in the viewfinder and rotated. */
export function getGuideSize(
    viewfinderSize: Size,
    exportRatio: number,
    rotationDeg: DeviceRotationDeg,
): Size {
    const cropRatio = getScreenCropRatio(exportRatio, rotationDeg);
    const { width, height } = getCenterCrop(viewfinderSize, cropRatio);
    return isSideways(rotationDeg) ? { width: height, height: width } : { width, height };
}
