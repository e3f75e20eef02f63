import type { MoshErrorCode, RenderState } from '@mosh-engine';

export interface ExportJob {
    id: string;
    projectId: string;
    state: RenderState | 'done' | 'failed' | 'cancelled';
    progress: number;
    /** Index into the rendered clips of the one being processed. */
    clipIndex: number;
    outputPath: string | null;
    width: number;
    height: number;
    bitrateMbps: number;
    errorCode: MoshErrorCode | null;
    startedAt: string;
}

export function isJobRunning({ state }: { state: string }): boolean {
    return state !== 'done' && state !== 'failed' && state !== 'cancelled';
}
