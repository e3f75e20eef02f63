import { expect, type Page } from '@playwright/test';

import { getButton, openEmptyProject, selectAspect } from './support/actions';
import { pickVideos } from './support/app';
import { openCamera, recordTake } from './support/camera';
import { saveDownload } from './support/downloads';
import { test } from './support/fixtures';
import { createClip, decodeFrame, getMeanColour, summariseVideo } from './support/videoFiles';
import { getDifference } from '../test/support/ffmpeg';

const GUIDE_ONLY_STYLE = `
    body { visibility: hidden; background: black; }
    [role=img] canvas { visibility: visible; }`;

async function openProjectWithClip(page: Page, clipOptions = {}) {
    await openEmptyProject(page);
    const path = createClip('first.mp4', { durationMs: 1000, ...clipOptions });
    await pickVideos(page, [path], () => getButton(page, 'Import').click());
    await getButton(page, /^Clip 1,/).waitFor();
}

/** Returns the guide over black, without the camera picture and the controls. */
async function captureGuide(page: Page, area = page.getByRole('img', { name: /of clip/ })) {
    const path = test.info().outputPath('guide.png');
    await page.screenshot({ path, clip: await area.boundingBox(), style: GUIDE_ONLY_STYLE });
    return decodeFrame(path, 0);
}

async function openGhost(page: Page) {
    await getButton(page, 'Camera').click();
    await page.getByRole('radio', { name: 'Ghost' }).click();
}

async function maximiseOpacity(page: Page) {
    const slider = page.getByLabel('Ghost opacity');
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: width - 1, y: height / 2 } });
    await expect(page.getByText('90%')).toBeVisible();
}

test('acceptance check 4: Ghost overlays the last frame, and a take is appended with the camera open', async ({
    page,
}) => {
    const measureRed = async () => getMeanColour(await captureGuide(page)).red;
    await openProjectWithClip(page, { colour: 'red' });
    const clipRed = getMeanColour(decodeFrame(test.info().outputPath('first.mp4'), 28)).red;

    await openGhost(page);
    await expect.poll(async () => (await measureRed()) / clipRed).toBeCloseTo(0.4, 1);
    await maximiseOpacity(page);
    await expect.poll(async () => (await measureRed()) / clipRed).toBeCloseTo(0.9, 1);

    await recordTake(page);
    await expect(page.getByRole('img', { name: 'Ghost of clip 2' })).toBeVisible();
    await getButton(page, 'Done').click();
    await expect(getButton(page, /^Clip \d,/)).toHaveCount(2);
});

test('acceptance check 12: a denied permission shows the explainer and "Open settings"', async ({
    page,
}) => {
    await openCamera(page, ['camera-denied']);
    await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();

    await getButton(page, 'Open settings').click();

    await expect(getButton(page, 'Record')).toBeEnabled();
});

test('the crop frame holds the last frame of the export', async ({ page }) => {
    await openProjectWithClip(page, { width: 640, height: 360 });
    await selectAspect(page, 'Square');
    await openGhost(page);
    await maximiseOpacity(page);
    const guide = await captureGuide(
        page,
        page.getByTestId('crop-frame').filter({ visible: true }),
    );
    await getButton(page, 'Done').click();

    await getButton(page, 'Export').click();
    await getButton(page, 'Render').click();
    const path = await saveDownload(page, () => getButton(page, 'Share').click());

    const lastFrame = decodeFrame(path, summariseVideo(path).frameCount - 1);
    const expectedGuide = lastFrame.map((value) => Math.round(0.9 * value));
    expect(getDifference(guide, expectedGuide)).toBeLessThan(3);
});

test('Outline draws accent lines and none of the clip’s colour', async ({ page }) => {
    await openProjectWithClip(page, { colour: 'blue' });

    await getButton(page, 'Camera').click();

    await expect(async () => {
        const { green, blue } = getMeanColour(await captureGuide(page));
        expect(green).toBeGreaterThan(3 * blue);
    }).toPass();
});

test('Retake restores the previous guide, and Undo brings the take back', async ({ page }) => {
    await openProjectWithClip(page);
    await openGhost(page);
    await recordTake(page);

    await getButton(page, 'Retake').click();
    await expect(page.getByRole('img', { name: 'Ghost of clip 1' })).toBeVisible();

    await page.getByText('Undo').click();
    await expect(page.getByRole('img', { name: 'Ghost of clip 2' })).toBeVisible();
});
