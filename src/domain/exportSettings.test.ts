import { findLimitingClip, getOutputSize, setExportBitrate } from './exportSettings';
import { buildProject } from '../../test/support/factories';

const SOURCE_4K = { width: 3840, height: 2160 };
const SOURCE_1080P = { width: 1080, height: 1920 };
const SOURCE_720P = { width: 1280, height: 720 };

it.each([
    [[SOURCE_4K], 'landscape', 1920, 1080],
    [[SOURCE_1080P], 'square', 1080, 1080],
    [[SOURCE_4K, SOURCE_720P], 'portrait', 720, 1280],
    [[{ width: 360, height: 203 }], 'landscape', 360, 202],
    [[{ width: 886, height: 1920 }], 'portrait', 886, 1576],
])('sizes %j as %s to %d x %d', (sources, aspect, width, height) => {
    expect(getOutputSize(sources, aspect)).toEqual({ width, height });
});

it('names the clip that lowers the resolution', () => {
    expect(findLimitingClip([SOURCE_1080P, SOURCE_720P])).toBe(SOURCE_720P);
});

it('names no clip if all reach the resolution limit', () => {
    expect(findLimitingClip([SOURCE_1080P, SOURCE_4K])).toBeUndefined();
});

it('selects the preset that a bitrate equals', () => {
    expect(setExportBitrate(buildProject(), 14).exportQuality).toBe('high');
});
