import { DEFAULT_TRANSITION } from '@mosh-engine';

import { createFakeMoshEngine } from './fakeMoshEngine';
import { createMemoryFileSystem } from './memoryFileSystem';

const STEP_DELAY_MS = 100;
const SAMPLE_BYTES = Uint8Array.of(4, 5, 6);
const CLIP = { path: '/documents/clip.mp4', trimInMs: 0, trimOutMs: 1000 };
const PREVIEW = {
    projectId: 'project',
    clips: [CLIP, CLIP],
    transitions: [DEFAULT_TRANSITION],
    width: 720,
    height: 1280,
    bitrateBps: 8e6,
    fps: 24,
    previewOnly: true,
};
const EXPORT = { ...PREVIEW, previewOnly: false };

let files;
let engine;

/** Returns an array that receives the events as the timers advance. */
function startRender(request, options) {
    const events = [];
    (async () => {
        for await (const event of engine.render(request, options)) events.push(event);
    })();
    return events;
}

async function getLastEvent(request) {
    const events = startRender(request);
    await jest.runAllTimersAsync();
    return events.at(-1);
}

beforeEach(() => {
    jest.useFakeTimers();
    files = createMemoryFileSystem({ loadAsset: async () => SAMPLE_BYTES });
    engine = createFakeMoshEngine({ files, sampleAsset: 1, stepDelayMs: STEP_DELAY_MS });
});

it('emits progress from 0 to 1 through every state', async () => {
    const events = startRender(EXPORT);

    await jest.advanceTimersByTimeAsync(4 * STEP_DELAY_MS);

    expect(events).toMatchObject([
        { state: 'preparing', value: 0 },
        { state: 'encoding', value: 0.25, clipIndex: 0 },
        { state: 'encoding', value: 0.5, clipIndex: 1 },
        { state: 'moshing', value: 0.75 },
        { state: 'muxing', value: 1 },
    ]);
});

it('ends with a copy of the sample', async () => {
    const { path } = await getLastEvent(EXPORT);

    expect(files.readFile(path)).toEqual(SAMPLE_BYTES);
});

it('returns the same path for equal previews', async () => {
    const { path } = await getLastEvent(PREVIEW);

    expect(await getLastEvent(PREVIEW)).toEqual({ type: 'done', path });
});

it('fails only exports with exportErrorCode', async () => {
    engine.updateSettings({ exportErrorCode: 'NO_SPACE' });

    expect(await getLastEvent(EXPORT)).toMatchObject({ type: 'error', code: 'NO_SPACE' });
    expect(await getLastEvent(PREVIEW)).toMatchObject({ type: 'done' });
});

it('emits nothing more and leaves no file after a cancellation', async () => {
    const controller = new AbortController();
    const events = startRender(EXPORT, { signal: controller.signal });
    await jest.advanceTimersByTimeAsync(STEP_DELAY_MS);
    expect(files.listFiles('/cache')).toHaveLength(1);

    controller.abort();
    await jest.runAllTimersAsync();

    expect(events).toHaveLength(2);
    expect(files.listFiles('/cache')).toEqual([]);
});

it('emits nothing between pause and resume', async () => {
    const events = startRender(EXPORT);
    engine.pause();
    await jest.runAllTimersAsync();
    expect(events).toHaveLength(1);

    engine.resume();
    await jest.runAllTimersAsync();

    expect(events.at(-1).type).toBe('done');
});

it.each([
    ['cancels an unfinished preview', PREVIEW, 'progress'],
    ['waits for an unfinished export', EXPORT, 'done'],
])('%s on a new request', async (_, firstRequest, expectedType) => {
    const firstEvents = startRender(firstRequest);
    await jest.advanceTimersByTimeAsync(STEP_DELAY_MS);

    expect(await getLastEvent(PREVIEW)).toMatchObject({ type: 'done' });
    expect(firstEvents.at(-1).type).toBe(expectedType);
});

it('keeps exports when the cache is cleared', async () => {
    await getLastEvent(PREVIEW);
    const { path } = await getLastEvent(EXPORT);
    expect(engine.getCacheBytes()).toBe(SAMPLE_BYTES.length);

    engine.clearCache();

    expect(files.listFiles('/cache')).toMatchObject([{ path }]);
});
