import type { ImportProgress } from '@/stores/importStore';

export function describeImportProgress({ videoIndex, videoCount }: ImportProgress): {
    label: string;
    value: number;
} {
    return {
        label: `Importing ${videoIndex + 1} of ${videoCount}`,
        value: videoIndex / videoCount,
    };
}
