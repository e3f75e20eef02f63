import { expect } from '@playwright/test';

import {
    getButton,
    getClipCards,
    getVideo,
    getVisibleText,
    openDemo,
    savePreview,
} from './support/actions';
import { openApp } from './support/app';
import { test } from './support/fixtures';
import { decodeFrame, summariseVideo } from './support/videoFiles';
import { getDifference } from '../test/support/ffmpeg';

test('acceptance check 1: "Try a demo" opens a copy of the demo, which Projects then lists', async ({
    page,
}) => {
    await openDemo(page);
    await expect(getClipCards(page)).toHaveCount(4);

    await getButton(page, 'Back').click();

    await expect(getButton(page, /, edited /)).toHaveText([/Sunset bloom/]);
});

test('acceptance check 2: "Skip" shows the empty state, and the next launch has no intro', async ({
    page,
}) => {
    await openApp(page);
    await getButton(page, 'Skip').click();
    await expect(getVisibleText(page, 'No projects yet')).toBeVisible();

    await openApp(page);

    await expect(getVisibleText(page, 'No projects yet')).toBeVisible();
});

test('the demo plays a moshed render', async ({ page }) => {
    await openDemo(page);

    const previewPath = await savePreview(page);

    const cleanFrame = decodeFrame('assets/demo/dahlia.mp4', 25);
    expect(getDifference(decodeFrame(previewPath, 72), cleanFrame)).toBeGreaterThan(20);
    expect(summariseVideo(previewPath).frameCount).toBe(338);
    await expect(getVideo(page)).toHaveJSProperty('paused', false);
});
