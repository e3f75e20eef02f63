import { convertToI420 } from './bt709';

it.each([
    ['black', [0, 0, 0], [16, 128, 128]],
    ['white', [255, 255, 255], [235, 128, 128]],
    ['red', [255, 0, 0], [63, 102, 240]],
    ['green', [0, 255, 0], [173, 42, 26]],
    ['blue', [0, 0, 255], [32, 240, 118]],
])('converts %s to its BT.709 colour bar values', (_, rgb, [luma, cb, cr]) => {
    const rgba = new Uint8ClampedArray(Array.from({ length: 4 }, () => [...rgb, 255]).flat());

    expect([...convertToI420(rgba, 2, 2)]).toEqual([luma, luma, luma, luma, cb, cr]);
});
