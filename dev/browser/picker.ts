import type { PickedVideo, VideoPicker } from '@/services/types';

import type { MemoryFileSystem } from '../memoryFileSystem';

function showFileChooser(): Promise<File[]> {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'video/*';
    input.multiple = true;
    input.hidden = true;
    // A detached input can be garbage-collected while its dialog is open.
    document.body.append(input);
    return new Promise<File[]>((resolve) => {
        input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    }).finally(() => input.remove());
}

export function createFileInputPicker(files: MemoryFileSystem): VideoPicker {
    const directory = `${files.cacheDirectory}/picker`;

    async function copyToCache(file: File): Promise<PickedVideo> {
        const path = `${directory}/${crypto.randomUUID()}-${file.name}`;
        const bytes = new Uint8Array(await file.arrayBuffer());
        files.createDirectory(directory);
        files.writeFile(path, bytes);
        return { path, fileName: file.name };
    }

    return {
        async pickVideos(selectionLimit): Promise<PickedVideo[]> {
            const selection = await showFileChooser();
            return Promise.all(selection.slice(0, selectionLimit).map(copyToCache));
        },
    };
}
