import { readFileSync, writeFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import {
    clickSlider,
    dragBy,
    getButton,
    getClipCards,
    getOption,
    getVideo,
    getVisibleText,
    importVideos,
    openEmptyProject,
    openTransition,
    openTwoClipProject,
    savePreview,
    setTransitionMode,
    startDrag,
    startImport,
    waitForPreview,
} from './support/actions';
import { test } from './support/fixtures';
import { createClip, decodeFrame, getMeanColour, summariseVideo } from './support/videoFiles';
import { getDifference } from '../test/support/ffmpeg';

const JOIN_FRAME = 48;
const DRAG_HOLD_MS = 800;

function getVideoTime(page) {
    return getVideo(page).evaluate((video) => video.currentTime);
}

test('acceptance check 3: two videos become cards in pick order, joined by a Cut', async ({
    page,
}) => {
    await openTwoClipProject(page);

    await expect(getClipCards(page)).toHaveText(['2.0s', '3.0s']);
    await expect(getButton(page, 'Transition into clip 2: Cut')).toBeVisible();
});

test('acceptance check 5: the out handle stops 0.5 s after the in handle', async ({ page }) => {
    await openEmptyProject(page);
    await importVideos(page, [createClip('clip.mp4', { durationMs: 10_000 })]);
    await getClipCards(page).click();
    const handle = page.getByRole('slider', { name: 'Out point' });
    const { width } = await page.getByTestId('trim-track').boundingBox();

    await dragBy(handle, -0.97 * width);

    await expect(handle).toHaveAttribute('aria-valuetext', '0:00.50');
});

test('acceptance check 6: after a Flow join the colours of clip 1 move, with no clean frame of clip 2', async ({
    page,
}) => {
    await openTwoClipProject(page);
    await setTransitionMode(page, 2, 'Flow');

    const previewPath = await savePreview(page);

    const moshedFrame = decodeFrame(previewPath, JOIN_FRAME + 12);
    const { red, blue } = getMeanColour(moshedFrame);
    expect(red).toBeGreaterThan(blue);
    expect(getDifference(moshedFrame, decodeFrame(previewPath, JOIN_FRAME))).toBeGreaterThan(3);
    expect(summariseVideo(previewPath).keyframeIndices).toEqual([0]);
});

test('acceptance check 7: the clean picture of clip 2 returns 1 s after the join', async ({
    page,
}) => {
    await openTwoClipProject(page);
    const cleanFrame = decodeFrame(await savePreview(page), JOIN_FRAME + 24);
    await openTransition(page, 2);
    await getOption(page, 'Flow').click();
    await getOption(page, 'Let picture return').click();
    await clickSlider(page, 'Return after', 0.218);
    await expect(getVisibleText(page, 'after 1.0 s')).toBeVisible();

    const previewPath = await savePreview(page);

    expect(getDifference(decodeFrame(previewPath, JOIN_FRAME + 22), cleanFrame)).toBeGreaterThan(
        20,
    );
    expect(getDifference(decodeFrame(previewPath, JOIN_FRAME + 23), cleanFrame)).toBeLessThan(2);
});

test('empty, truncated and non-video files are skipped while a valid one arrives', async ({
    page,
}) => {
    const validPath = createClip('valid.mp4');
    const invalidPaths = ['', readFileSync(validPath).subarray(0, 20_000), 'text'].map(
        (content, index) => {
            const path = test.info().outputPath(`invalid-${index}.mp4`);
            writeFileSync(path, content);
            return path;
        },
    );
    await openEmptyProject(page);

    await startImport(page, [...invalidPaths, validPath]);

    await expect(getVisibleText(page, 'Skipped “invalid-0.mp4” and 2 more')).toBeVisible();
    await expect(getClipCards(page)).toHaveCount(1);
});

test('dragging a card reorders the clips in one undo step', async ({ page }) => {
    await openTwoClipProject(page);

    await dragBy(getButton(page, 'Clip 1, 2.0 s'), 130, DRAG_HOLD_MS);
    await expect(getButton(page, 'Clip 1, 3.0 s')).toBeVisible();

    await getButton(page, 'Undo').click();
    await expect(getButton(page, 'Clip 1, 2.0 s')).toBeVisible();
});

test('holding a card at the edge scrolls the strip', async ({ page }) => {
    await openEmptyProject(page, ['fake-engine']);
    const shortPath = createClip('short.mp4', { durationMs: 1000 });
    await importVideos(page, [createClip('first.mp4'), ...Array(6).fill(shortPath)]);
    await waitForPreview(page);

    await startDrag(getButton(page, 'Clip 1, 2.0 s'), 315, DRAG_HOLD_MS);
    await expect(getButton(page, /^Clip 7,/)).toBeInViewport({ ratio: 1 });
    await page.mouse.up();

    await expect(getButton(page, 'Clip 7, 2.0 s')).toBeVisible();
});

test('the preview keeps its position after an edit', async ({ page }) => {
    await openTwoClipProject(page);
    await waitForPreview(page);
    await getButton(page, 'Pause').click();
    await clickSlider(page, 'Playback position', 0.6);

    await setTransitionMode(page, 2, 'Stutter');

    expect(summariseVideo(await savePreview(page)).frameCount).toBe(123);
    await expect.poll(() => getVideoTime(page)).toBeCloseTo(3, 1);
});

test('the preview shows the last of 50 quick edits', async ({ page }) => {
    await openTwoClipProject(page);
    await openTransition(page, 2);
    const modeNames = ['Flow', 'Repeat', 'Cut', 'Stutter'];

    for (let editIndex = 0; editIndex < 50; editIndex += 1) {
        await getOption(page, modeNames[editIndex % modeNames.length]).dispatchEvent('click');
    }
    await getButton(page, 'Back').click();

    expect(summariseVideo(await savePreview(page)).frameCount).toBe(119 + 3 * 7);
});

test('a long GOP is scrubbed on a smaller proxy, and played at full size', async ({ page }) => {
    await openEmptyProject(page);
    await importVideos(page, [
        createClip('clip.mp4', { durationMs: 9000, width: 540, height: 960 }),
    ]);
    await waitForPreview(page);

    await startDrag(page.getByRole('slider', { name: 'Playback position' }), 40);
    await expect(getVideo(page)).toHaveJSProperty('videoWidth', 360, {
        timeout: 90_000,
    });

    await page.mouse.up();
    await expect(getVideo(page)).toHaveJSProperty('videoWidth', 540);
});
