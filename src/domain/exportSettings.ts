import { MAX_SHORT_EDGE } from '@mosh-engine';
import { findKey, minBy } from 'es-toolkit';

import { formatSize } from './format';
import { getShortEdge, type Size } from './geometry';
import type { Clip, ExportAspect, ExportQuality, Project } from './project';

export const PRESET_BITRATES_MBPS: Record<ExportQuality, number> = { low: 4, medium: 8, high: 14 };

export const QUALITY_OPTIONS: { value: ExportQuality; label: string }[] = [
    { value: 'low', label: 'Low' },
    { value: 'medium', label: 'Medium' },
    { value: 'high', label: 'High' },
];

export const ASPECTS: Record<ExportAspect, { ratio: number; name: string; ratioLabel: string }> = {
    portrait: { ratio: 9 / 16, name: 'Portrait', ratioLabel: '9:16' },
    square: { ratio: 1, name: 'Square', ratioLabel: '1:1' },
    landscape: { ratio: 16 / 9, name: 'Landscape', ratioLabel: '16:9' },
};

/** Returns undefined for a custom bitrate. */
export function findPreset(bitrateMbps: number): ExportQuality | undefined {
    return findKey(PRESET_BITRATES_MBPS, (presetMbps) => presetMbps === bitrateMbps);
}

export function setExportBitrate(project: Project, exportBitrateMbps: number): Project {
    const exportQuality = findPreset(exportBitrateMbps) ?? project.exportQuality;
    return { ...project, exportQuality, exportBitrateMbps };
}

/** H.264 4:2:0 needs even edges; rounding down never exceeds a source. */
function getOutputShortEdge(sources: Size[]): number {
    return 2 * Math.floor(Math.min(MAX_SHORT_EDGE, ...sources.map(getShortEdge)) / 2);
}

export function getOutputSize(sources: Size[], aspect: ExportAspect): Size {
    const shortEdge = getOutputShortEdge(sources);
    const longEdge = 2 * Math.round((shortEdge * ASPECTS.landscape.ratio) / 2);
    return {
        width: aspect === 'landscape' ? longEdge : shortEdge,
        height: aspect === 'portrait' ? longEdge : shortEdge,
    };
}

/** Returns the smallest clip if another clip would allow a higher resolution. */
export function findLimitingClip(clips: Clip[]): Clip | undefined {
    const shortEdge = getOutputShortEdge(clips);
    const hasLargerClip = clips.some((clip) => getOutputShortEdge([clip]) > shortEdge);
    return hasLargerClip ? minBy(clips, getShortEdge) : undefined;
}

export function describeLimitingClip(clip: Clip): string {
    return `Clip ${clip.order + 1} (${formatSize(clip)}) lowers the resolution.`;
}
