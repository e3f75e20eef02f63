import { PRESET_BITRATES_MBPS } from './exportSettings';
import { type ExportQuality, type Project, SCHEMA_VERSION } from './project';

export function createEmptyProject(id: string, name: string, quality: ExportQuality): Project {
    const createdAt = new Date().toISOString();
    return {
        schemaVersion: SCHEMA_VERSION,
        id,
        name,
        createdAt,
        updatedAt: createdAt,
        thumbnailPath: null,
        isDemoCopy: false,
        exportAspect: 'portrait',
        exportQuality: quality,
        exportBitrateMbps: PRESET_BITRATES_MBPS[quality],
        clips: [],
        transitions: [],
    };
}
