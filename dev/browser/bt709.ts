/**
 * Converts RGBA pixels to planar 4:2:0 with the BT.709 matrix in limited range; the coefficients
 * are scaled by 2^16. Given a canvas, Chromium's encoder would convert with the BT.601 matrix.
 */
export function convertToI420(rgba: Uint8ClampedArray, width: number, height: number): Uint8Array {
    const pixels = new Uint32Array(rgba.buffer);
    const planes = new Uint8Array(pixels.length * 1.5);
    const chromaPlaneSize = pixels.length / 4;
    let chromaIndex = pixels.length;
    for (let row = 0; row < height; row += 2) {
        for (let column = 0; column < width; column += 2, chromaIndex++) {
            let redSum = 0;
            let greenSum = 0;
            let blueSum = 0;
            for (let corner = 0; corner < 4; corner++) {
                const index = (row + (corner >> 1)) * width + column + (corner & 1);
                const pixel = pixels[index] ?? 0;
                const red = pixel & 0xff;
                const green = (pixel >> 8) & 0xff;
                const blue = (pixel >> 16) & 0xff;
                planes[index] = 16 + ((11966 * red + 40254 * green + 4064 * blue + 2 ** 15) >> 16);
                redSum += red;
                greenSum += green;
                blueSum += blue;
            }
            const blueDifference = -6596 * redSum - 22188 * greenSum + 28784 * blueSum;
            const redDifference = 28784 * redSum - 26145 * greenSum - 2639 * blueSum;
            planes[chromaIndex] = 128 + ((blueDifference + 2 ** 17) >> 18);
            planes[chromaIndex + chromaPlaneSize] = 128 + ((redDifference + 2 ** 17) >> 18);
        }
    }
    return planes;
}
