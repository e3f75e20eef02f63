import { writeFileSync } from 'node:fs';

import {
    clickSlider,
    dragBy,
    editStoredProject,
    getButton,
    getClipCards,
    getOption,
    getVisibleText,
    importVideos,
    openDemo,
    openEmptyProject,
    openTransition,
    restartApp,
    selectAspect,
    startDrag,
    startImport,
    waitForPreview,
} from '../support/actions';
import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';
import { createLoopedClip } from '../support/videoFiles';

test('editor', async ({ page }) => {
    await openDemo(page);
    await waitForPreview(page);
    await getButton(page, 'Pause').click();
    await clickSlider(page, 'Playback position', 0.33);
    await captureState(page, 'editor-sequence');
    await getOption(page, 'Clip').click();
    await captureState(page, 'editor-clip');
    await getOption(page, 'Sequence').click();

    await getButton(page, /Aspect and quality/).click();
    await captureState(page, 'editor-format-sheet');
    await getButton(page, 'Done').click();
    for (const aspect of ['Square', 'Landscape']) {
        await selectAspect(page, aspect);
        await waitForPreview(page);
        await captureState(page, `editor-${aspect.toLowerCase()}`);
    }
    await selectAspect(page, 'Portrait');

    await startDrag(getClipCards(page).first(), 90, 600);
    await captureState(page, 'editor-dragging');
});

test('import', async ({ page }) => {
    await openEmptyProject(page, ['photos-denied']);
    await captureState(page, 'editor-empty');
    await getButton(page, 'Import').click();
    await captureState(page, 'editor-photos-denied');

    await restartApp(page, ['slow-files']);
    await importVideos(page, ['assets/demo/ridges.mp4']);
    await waitForPreview(page);
    await captureState(page, 'editor-one-clip');

    const damagedPath = test.info().outputPath('IMG_0412.mov');
    writeFileSync(damagedPath, 'not a video');
    await startImport(page, [
        'assets/demo/marble.mp4',
        damagedPath,
        damagedPath,
        damagedPath,
        damagedPath,
    ]);
    await getVisibleText(page, 'Importing 2 of 5').waitFor();
    await captureState(page, 'editor-importing');
    await getVisibleText(page, /^Skipped/).waitFor();
    await captureState(page, 'editor-skipped-file');
    await getVisibleText(page, /^Skipped/).waitFor({ state: 'hidden' });
    await waitForPreview(page);
    await captureState(page, 'editor-cut-hint');
});

test('preview progress and failure', async ({ page }) => {
    await openDemo(page, ['slow-engine']);
    await getVisibleText(page, /^Rendering [1-9]/).waitFor();
    await captureState(page, 'editor-rendering');
    await openTransition(page, 2);
    await captureState(page, 'transition-updating');
    await getButton(page, 'Back').click();
    await getButton(page, 'Export').waitFor();
    await restartApp(page, ['preview-fails']);
    await getButton(page, 'Try again').waitFor();
    await captureState(page, 'editor-preview-failed');
});

test('HDR, missing and overlong sources', async ({ page }) => {
    await openDemo(page, ['fake-engine']);
    await editStoredProject(page, ({ clips }) => {
        Object.assign(clips[0], { isHdr: true });
        Object.assign(clips[1], { sourcePath: 'missing.mp4' });
        Object.assign(clips[2], { width: 540, height: 960 });
    });
    await restartApp(page, ['fake-engine']);
    await waitForPreview(page);
    await captureState(page, 'editor-hdr-and-missing');
    await getClipCards(page).nth(1).click();
    await captureState(page, 'clip-missing');
    await getButton(page, 'Back').click();
    await getButton(page, 'Export').click();
    await captureState(page, 'export-notices');
    await getButton(page, 'Close').click();
    await getButton(page, 'Export').waitFor();

    await editStoredProject(page, ({ clips }) => {
        Object.assign(clips[3], { durationMs: 2_000_000, trimOutMs: 1_900_000 });
    });
    await restartApp(page, ['fake-engine']);
    await captureState(page, 'editor-over-limit');
    await getButton(page, 'Export').click();
    await captureState(page, 'export-over-limit');

    await editStoredProject(page, ({ clips }) => {
        for (const clip of clips) clip.sourcePath = 'missing.mp4';
    });
    await restartApp(page, ['fake-engine']);
    await captureState(page, 'export-nothing');
});

test('transition', async ({ page }) => {
    await openDemo(page);
    await waitForPreview(page);
    await openTransition(page, 3);
    for (const mode of ['Repeat', 'Cut', 'Stutter', 'Flow']) {
        await getOption(page, mode).click();
        await waitForPreview(page);
        await getButton(page, 'Pause').click();
        await clickSlider(page, 'Playback position', 0.6);
        await captureState(page, `transition-${mode.toLowerCase()}`);
    }
    await getOption(page, 'Keep previous colours').click();
    await waitForPreview(page);
    await captureState(page, 'transition-keep-colours-playing');
});

test('clip detail', async ({ page }) => {
    await openDemo(page, ['fake-engine']);
    await getClipCards(page).last().click();
    await startDrag(page.getByRole('slider', { name: 'In point' }), 60);
    await captureState(page, 'clip-dragging');
    await page.mouse.up();
    await dragBy(page.getByRole('slider', { name: 'Out point' }), -200);
    await captureState(page, 'clip-at-limit');
    await getButton(page, 'Delete clip').click();
    await captureState(page, 'clip-deleted');

    await selectAspect(page, 'Square');
    await importVideos(page, [createLoopedClip('assets/demo/ridges.mp4', 20)]);
    await captureState(page, 'editor-long-import');
    await getClipCards(page).last().click();
    await dragBy(page.getByRole('slider', { name: 'Out point' }), -316);
    await dragBy(page.getByRole('slider', { name: 'Position in the video' }), 120);
    await captureState(page, 'clip-zoomed-and-cropped');

    await getButton(page, 'Back').click();
    await page.evaluate(() => {
        VideoDecoder.prototype.flush = () => new Promise(() => {});
        VideoDecoder.prototype.decode = () => {};
    });
    await getClipCards(page).first().click();
    await captureState(page, 'clip-strip-loading');
});
