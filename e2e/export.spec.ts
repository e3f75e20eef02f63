import { expect } from '@playwright/test';

import {
    getButton,
    getOption,
    importVideos,
    openEmptyProject,
    openTwoClipProject,
    renderExport,
    savePreview,
    setTransitionMode,
} from './support/actions';
import { saveDownload } from './support/downloads';
import { test } from './support/fixtures';
import { createClip, createScaledClip, decodeFrame, summariseVideo } from './support/videoFiles';

async function exportProject(page, optionNames = []) {
    await getButton(page, 'Export').click();
    for (const name of optionNames) await getOption(page, name).click();
    await renderExport(page);
    return saveDownload(page, () => getButton(page, 'Share').click());
}

test('acceptance check 8: Square at High is a silent 1080 x 1080 H.264 MP4 at 24 fps and about 14 Mbps', async ({
    page,
}) => {
    await openEmptyProject(page);
    await importVideos(
        page,
        ['dahlia', 'marble'].map((name) => createScaledClip(`assets/demo/${name}.mp4`, 1080, 1920)),
    );
    await setTransitionMode(page, 2, 'Flow');

    const output = summariseVideo(await exportProject(page, ['Square 1:1', 'High']));

    expect(output).toMatchObject({
        codec: 'h264',
        width: 1080,
        height: 1080,
        frameRate: '24/1',
        hasAudio: false,
    });
    expect(Math.abs(output.bitrateMbps / 14 - 1)).toBeLessThan(0.15);
});

test('acceptance check 9: Portrait from 720p sources is 720 x 1280', async ({ page }) => {
    await openTwoClipProject(page, { width: 1280, height: 720 });

    const outputPath = await exportProject(page, ['Portrait 9:16']);

    expect(summariseVideo(outputPath)).toMatchObject({ width: 720, height: 1280 });
});

test('acceptance check 11: import, edit and export succeed offline', async ({ page, context }) => {
    await openEmptyProject(page);
    await getButton(page, 'Import').waitFor();
    await context.setOffline(true);

    await importVideos(page, [createClip('first.mp4'), createClip('second.mp4')]);
    await setTransitionMode(page, 2, 'Flow');
    const outputPath = await exportProject(page);

    expect(summariseVideo(outputPath)).toMatchObject({ frameCount: 95, keyframeIndices: [0] });
});

test('an export after an unchanged preview encodes nothing and has the same pixels', async ({
    page,
}) => {
    await openTwoClipProject(page);
    await setTransitionMode(page, 2, 'Repeat');
    const previewPath = await savePreview(page);
    await page.evaluate(() => {
        VideoEncoder.prototype.encode = () =>
            console.error('A frame was encoded after the preview');
    });

    const outputPath = await exportProject(page);

    // The last frame is predicted from all earlier ones.
    expect(decodeFrame(outputPath, 139)).toEqual(decodeFrame(previewPath, 139));
});
