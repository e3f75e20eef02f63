import { z } from 'zod';

import { type ExportJob, isJobRunning } from '@/domain/exportJob';
import type { RecordStore } from '@/services/types';

import { readJsonRecord } from './jsonRecords';

const EXPORT_JOB_KEY = 'exportJob';

const storedJobSchema = z.object({ state: z.string() });

export function writeExportJob(records: RecordStore, job: ExportJob): void {
    records.setRecord(EXPORT_JOB_KEY, JSON.stringify(job));
}

/** Deletes the job of the previous run, and returns true if it was still running. */
export function deleteExportJob(records: RecordStore): boolean {
    const job = storedJobSchema.safeParse(readJsonRecord(records, EXPORT_JOB_KEY)).data;
    records.deleteRecord(EXPORT_JOB_KEY);
    return job !== undefined && isJobRunning(job);
}
