import { toMoshError, waitForRender } from '@mosh-engine';
import { attempt } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { type ExportJob, isJobRunning } from '@/domain/exportJob';
import { getExportFileName } from '@/domain/projectName';
import { createRenderRequest, type Sequence } from '@/domain/sequence';
import type { Services } from '@/services/types';
import { getFinishedExportDirectory } from '@/storage/cache';
import { writeExportJob } from '@/storage/exportJobRecord';

interface ExportState {
    /** Null while idle. */
    job: ExportJob | null;
}

export interface ExportStore extends StoreApi<ExportState> {
    /** Resolves once the job is done, failed or cancelled. Does nothing while a job runs. */
    startExport: (sequence: Sequence, projectName: string) => Promise<void>;
    /** Cancels the job if it is running, and returns to idle. */
    closeJob: () => void;
}

function createJob(sequence: Sequence): ExportJob {
    return {
        id: randomUUID(),
        projectId: sequence.projectId,
        state: 'preparing',
        progress: 0,
        clipIndex: 0,
        outputPath: null,
        ...sequence.size,
        bitrateMbps: sequence.bitrateBps / 1e6,
        errorCode: null,
        startedAt: new Date().toISOString(),
    };
}

export function createExportStore({ engine, files, records }: Services): ExportStore {
    const store = createStore<ExportState>(() => ({ job: null }));
    let abortController = new AbortController();

    // The record only lets the next start report an interrupted job, so a failed write is ignored.
    store.subscribe(({ job }, previous) => {
        if (job && job.state !== previous.job?.state) attempt(() => writeExportJob(records, job));
    });

    function updateJob(changes: Partial<ExportJob>): void {
        store.setState(({ job }) => ({ job: job && { ...job, ...changes } }));
    }

    function renderSequence(sequence: Sequence, signal: AbortSignal): Promise<string> {
        const request = createRenderRequest(sequence, files.documentDirectory, {
            previewOnly: false,
        });
        return waitForRender(engine.render(request, { signal }), ({ state, value, clipIndex }) =>
            updateJob({ state, progress: value, clipIndex }),
        );
    }

    async function startExport(sequence: Sequence, projectName: string): Promise<void> {
        const previousJob = store.getState().job;
        if (previousJob && isJobRunning(previousJob)) return;
        abortController = new AbortController();
        const { signal } = abortController;
        const job = createJob(sequence);
        store.setState({ job });
        // A directory per job gives every export its own URI, whatever its name.
        const outputDirectory = `${getFinishedExportDirectory(files)}/${job.id}`;
        const outputPath = `${outputDirectory}/${getExportFileName(projectName)}`;
        try {
            files.deleteDirectory(getFinishedExportDirectory(files));
            const renderedPath = await renderSequence(sequence, signal);
            files.createDirectory(outputDirectory);
            await files.moveFile(renderedPath, outputPath);
            if (!signal.aborted) updateJob({ state: 'done', progress: 1, outputPath });
        } catch (error) {
            const errorCode = toMoshError(error, 'WRITE_FAILED').code;
            if (!signal.aborted) updateJob({ state: 'failed', errorCode });
        }
    }

    function closeJob(): void {
        const { job } = store.getState();
        abortController.abort();
        if (job && isJobRunning(job)) updateJob({ state: 'cancelled' });
        store.setState({ job: null });
    }

    return { ...store, startExport, closeJob };
}
