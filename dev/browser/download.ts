import type { AppFileSystem } from '@/services/types';
import { getFileName } from '@/storage/paths';

/** Stands in for the gallery and the share sheet. */
export function downloadFile(files: AppFileSystem, path: string): Promise<void> {
    if (!files.getFileInfo(path)) return Promise.reject(new Error(`file "${path}" does not exist`));
    const link = document.createElement('a');
    link.href = files.getUri(path);
    link.download = getFileName(path);
    link.click();
    return Promise.resolve();
}
