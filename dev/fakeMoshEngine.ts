import {
    getRequiredFreeBytes,
    type MoshEngine,
    MoshError,
    type MoshErrorCode,
    planFrames,
    type RenderEvent,
    type RenderOptions,
    type RenderProgress,
    type RenderRequest,
    toMoshError,
} from '@mosh-engine';
import { Mutex, noop, sumBy } from 'es-toolkit';
import { sha256 } from 'js-sha256';

import type { AppFileSystem } from '@/services/types';
import { getEngineDirectories } from '@/storage/cache';

export interface FakeEngineSettings {
    /** Time after each progress event. With 0, the default, a render uses no timer. */
    stepDelayMs?: number;
    /** If set, every preview ends with this error. */
    previewErrorCode?: MoshErrorCode;
    /** If set, every export ends with this error. */
    exportErrorCode?: MoshErrorCode;
}

export interface FakeEngineOptions extends FakeEngineSettings {
    files: AppFileSystem;
    /** The bundled MP4 that every successful render copies. */
    sampleAsset: number;
}

export interface FakeMoshEngine extends MoshEngine {
    /** Also applies to a running render. An undefined error code lets a retry succeed. */
    updateSettings(changes: FakeEngineSettings): void;
}

function listProgressEvents(clips: RenderRequest['clips']): RenderProgress[] {
    const steps: Pick<RenderProgress, 'state' | 'clipIndex'>[] = [
        { state: 'preparing', clipIndex: 0 },
        ...clips.map((_, clipIndex) => ({ state: 'encoding' as const, clipIndex })),
        { state: 'moshing', clipIndex: clips.length - 1 },
        { state: 'muxing', clipIndex: clips.length - 1 },
    ];
    return steps.map((step, index) => ({
        type: 'progress',
        value: index / (steps.length - 1),
        ...step,
    }));
}

function checkFreeSpace(files: AppFileSystem, request: RenderRequest): void {
    const requiredBytes = getRequiredFreeBytes(request.bitrateBps, planFrames(request).frameCount);
    if (files.getFreeBytes() < requiredBytes) {
        throw new MoshError('NO_SPACE', `fewer than ${requiredBytes} bytes are free`);
    }
}

/** A MoshEngine that encodes nothing: it emits each state, then copies `sampleAsset` or fails. */
export function createFakeMoshEngine({
    files,
    sampleAsset,
    ...settings
}: FakeEngineOptions): FakeMoshEngine {
    const rootDirectory = `${files.cacheDirectory}/fake-engine`;
    const partialPath = `${rootDirectory}/render.partial`;
    const previewDirectory = `${rootDirectory}/previews`;
    const { exportDirectory } = getEngineDirectories(files);
    const renderMutex = new Mutex();
    let previewController: AbortController | undefined;
    let exportCount = 0;
    let isPaused = false;
    let notifyResumed: () => void = noop;

    /** Resolves after stepDelayMs and any pause, or as soon as `signal` aborts. */
    function waitForNextStep(signal: AbortSignal): Promise<void> {
        return new Promise((resolve) => {
            function finishDelay(): void {
                if (isPaused) notifyResumed = resolve;
                else resolve();
            }
            if (signal.aborted) return resolve();
            signal.addEventListener('abort', () => resolve());
            if (!settings.stepDelayMs) return finishDelay();
            const timer = setTimeout(finishDelay, settings.stepDelayMs);
            signal.addEventListener('abort', () => clearTimeout(timer));
        });
    }

    async function writeOutput(request: RenderRequest, options: RenderOptions): Promise<string> {
        const settingName = request.previewOnly ? 'previewErrorCode' : 'exportErrorCode';
        const errorCode = settings[settingName];
        if (errorCode) throw new MoshError(errorCode, `${settingName} is ${errorCode}`);

        const directory = request.previewOnly ? previewDirectory : exportDirectory;
        const name = request.previewOnly
            ? sha256(JSON.stringify([request, options.frameRange]))
            : `export-${++exportCount}`;
        const outputPath = `${directory}/${name}.mp4`;
        files.createDirectory(directory);
        if (!files.getFileInfo(outputPath)) await files.copyAsset(sampleAsset, outputPath);
        return outputPath;
    }

    async function* render(
        request: RenderRequest,
        options: RenderOptions = {},
    ): AsyncGenerator<RenderEvent> {
        if (options.signal?.aborted) return;
        const controller = new AbortController();
        const { signal } = controller;
        options.signal?.addEventListener('abort', () => controller.abort());
        previewController?.abort();
        previewController = request.previewOnly ? controller : undefined;

        let result: RenderEvent;
        await renderMutex.acquire();
        try {
            if (!request.previewOnly) checkFreeSpace(files, request);
            files.createDirectory(rootDirectory);
            files.openForWriting(partialPath).close();
            for (const event of listProgressEvents(request.clips)) {
                if (signal.aborted) return;
                yield event;
                await waitForNextStep(signal);
            }
            if (signal.aborted) return;
            result = { type: 'done', path: await writeOutput(request, options) };
            if (signal.aborted && !request.previewOnly) files.deleteFile(result.path);
        } catch (error) {
            const { code, message } = toMoshError(error, 'WRITE_FAILED');
            result = { type: 'error', code, message };
        } finally {
            files.deleteFile(partialPath);
            renderMutex.release();
        }
        if (!signal.aborted) yield result;
    }

    return {
        render,
        // The sample has a keyframe each second, so it never needs a proxy.
        createScrubProxy: () => Promise.resolve(null),
        pause(): void {
            isPaused = true;
        },
        resume(): void {
            isPaused = false;
            notifyResumed();
        },
        getCacheBytes: () => sumBy(files.listFiles(previewDirectory), (file) => file.sizeBytes),
        clearCache: () => files.deleteDirectory(previewDirectory),
        updateSettings(changes): void {
            Object.assign(settings, changes);
        },
    };
}
