import { expect, type Page } from '@playwright/test';

import { getButton, openEmptyProject, selectAspect } from '../support/actions';
import { openCamera, recordTake, startTake } from '../support/camera';
import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';

async function captureWithText(page: Page, text: string, name: string) {
    await expect(page.getByText(text)).toBeVisible();
    await captureState(page, `camera-${name}`);
}

/** Records with the front lens, so that the guide differs from the back lens's picture. */
async function recordGuide(page: Page) {
    await getButton(page, 'Switch to front camera').click();
    await recordTake(page);
    await getButton(page, 'Switch to back camera').click();
}

for (const [name, text] of [
    ['asking', 'Allow camera access'],
    ['denied', 'Camera access is off'],
    ['unavailable', 'The camera isn’t available'],
]) {
    test(name, async ({ page }) => {
        await openCamera(page, [`camera-${name}`]);
        await captureWithText(page, text, name);
    });
}

test('guides', async ({ page }) => {
    await openCamera(page);
    await captureWithText(page, 'Guides appear after your first clip', 'first-clip');
    await recordGuide(page);
    for (const mode of ['Off', 'Ghost', 'Outline']) {
        await page.getByRole('radio', { name: mode }).click();
        await captureWithText(page, 'Line up with clip 1', mode.toLowerCase());
    }
    await recordTake(page);
    await getButton(page, 'Retake').click();
    await captureWithText(page, 'Take removed', 'retake');
});

test('take', async ({ page }) => {
    await openCamera(page);
    await recordGuide(page);
    await startTake(page);
    await captureState(page, 'camera-recording');
    // The take never finishes encoding, so the state lasts for every viewport.
    await page.evaluate(() => {
        VideoEncoder.prototype.flush = () => new Promise(() => {});
    });
    await getButton(page, 'Stop recording').click();
    await captureWithText(page, 'Saving your take', 'saving');
});

for (const [name, aspect, scenarios] of [
    ['square', 'Square', []],
    ['landscape', 'Landscape', []],
    ['landscape-sideways', 'Landscape', ['sideways']],
]) {
    test(name, async ({ page }) => {
        await openEmptyProject(page, scenarios);
        await selectAspect(page, aspect);
        await getButton(page, 'Camera').click();
        await recordTake(page);
        await captureWithText(page, 'Line up with clip 1', name);
    });
}

test('too short', async ({ page }) => {
    await openCamera(page);
    await expect(getButton(page, 'Record')).toBeEnabled();
    // Timed in the page: the stop must come after the double-tap interval and before 0.5 s.
    await getButton(page, 'Record').evaluate((button: HTMLElement) => {
        button.click();
        setTimeout(() => button.click(), 310);
    });
    await captureWithText(page, 'That take was too short', 'too-short');
});

test('failed', async ({ page }) => {
    await openCamera(page, ['recording-fails']);
    await recordTake(page);
    await captureWithText(page, 'Recording failed', 'failed');
});

test('save failed', async ({ page }) => {
    await openCamera(page);
    await startTake(page);
    await page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new Error('the record store is read-only');
        };
    });
    await getButton(page, 'Stop recording').click();
    await captureWithText(page, 'Your take isn’t saved yet', 'save-failed');
});

test('low storage', async ({ page }) => {
    await openCamera(page, ['low-storage']);
    await getButton(page, 'Record').click();
    await captureWithText(page, 'Not enough storage', 'low-storage');
});
