import { expect, type Locator, type Page } from '@playwright/test';

import { openApp, pickVideos } from './app';
import { saveVideoSource } from './downloads';
import { createClip } from './videoFiles';
import type { Scenario } from '../../dev/browser/scenarios';

const RENDER_TIMEOUT_MS = 900_000;

export function getButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true });
}

export function getOption(page: Page, name: string) {
    return page.getByRole('radio', { name, exact: true });
}

export function getClipCards(page: Page) {
    return getButton(page, /^Clip \d+,/);
}

export function getVisibleText(page: Page, text: string | RegExp) {
    return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Returns the video of the current settings, once it is on screen. */
export function getVideo(page: Page) {
    return page.getByTestId('current-layer').locator('video').filter({ visible: true });
}

/** The app ignores a tap that follows another at the same position within 350 ms. */
export function waitPastDoubleTap(page: Page) {
    return page.waitForTimeout(400);
}

export async function openDemo(page: Page, scenarios: Scenario[] = []) {
    await openApp(page, { scenarios });
    await getButton(page, 'Try a demo').click();
    await getButton(page, 'Export').waitFor();
}

export async function openEmptyProject(page: Page, scenarios: Scenario[] = []) {
    await openApp(page, { scenarios });
    await getButton(page, 'Skip').click();
    await getButton(page, 'New project').click();
    await waitPastDoubleTap(page);
}

/** Restarts the app on the current route. */
export async function restartApp(page: Page, scenarios: Scenario[] = []) {
    await openApp(page, { scenarios, path: new URL(page.url()).pathname });
}

export async function startImport(page: Page, paths: string[]) {
    await pickVideos(page, paths, () => getButton(page, 'Import').click());
}

export async function importVideos(page: Page, paths: string[]) {
    const cardCount = await getClipCards(page).count();
    await startImport(page, paths);
    await expect(getClipCards(page)).toHaveCount(cardCount + paths.length);
    await expect(getButton(page, 'Import')).toBeEnabled();
}

export async function openTransition(page: Page, clipNumber: number) {
    await getButton(page, new RegExp(`^Transition into clip ${clipNumber}:`)).click();
}

/** Waits until the screen shows the finished render of its current settings. */
export async function waitForPreview(page: Page) {
    await getVideo(page).waitFor({ timeout: RENDER_TIMEOUT_MS });
}

export async function savePreview(page: Page) {
    await waitForPreview(page);
    return saveVideoSource(getVideo(page));
}

export async function renderExport(page: Page) {
    await getButton(page, 'Render').click();
    await getVisibleText(page, 'Your video is ready').waitFor({ timeout: RENDER_TIMEOUT_MS });
}

/** Clicks at `fraction` of the width of the slider or scrubber named `name`. */
export async function clickSlider(page: Page, name: string, fraction: number) {
    const slider = page.getByRole('slider', { name, exact: true });
    await slider.hover();
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: fraction * width, y: height / 2 } });
}

/** Presses `target`, holds for `holdMs` and moves by `distanceX`. The caller releases the mouse. */
export async function startDrag(target: Locator, distanceX: number, holdMs = 0) {
    const page = target.page();
    await target.hover();
    const { x, y, width, height } = await target.boundingBox();
    await page.mouse.down();
    await page.waitForTimeout(holdMs);
    await page.mouse.move(x + width / 2 + distanceX, y + height / 2, { steps: 12 });
}

export async function dragBy(target: Locator, distanceX: number, holdMs = 0) {
    await startDrag(target, distanceX, holdMs);
    await target.page().mouse.up();
}

export async function openProjectSheet(page: Page, projectName: string) {
    await getButton(page, new RegExp(`^${projectName},`)).hover();
    await page.mouse.down();
    await getButton(page, 'Rename').waitFor();
    await page.mouse.up();
}

/** Applies `editProject` to the record of the open project. It takes effect at the next start. */
export async function editStoredProject(page: Page, editProject: (project) => void) {
    const key = `project/${new URL(page.url()).pathname.split('/')[2]}`;
    const project = JSON.parse(await page.evaluate((name) => localStorage.getItem(name), key));
    editProject(project);
    // Written as the page unloads, so that no later write of the running app replaces it.
    await page.evaluate(
        ([name, text]) => addEventListener('pagehide', () => localStorage.setItem(name, text)),
        [key, JSON.stringify(project)],
    );
}

export async function setInBackground(page: Page, isInBackground: boolean) {
    await page.evaluate(
        (value) => {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange'));
        },
        isInBackground ? 'hidden' : 'visible',
    );
}

/** Opens a new project of a 2 s red clip and a 3 s blue clip, so that the join is at frame 48. */
export async function openTwoClipProject(page: Page, size = { width: 360, height: 640 }) {
    await openEmptyProject(page);
    await importVideos(page, [
        createClip('red 100% #1.mp4', { ...size, durationMs: 2000, colour: 'red' }),
        createClip('blue 🌊.mp4', { ...size, durationMs: 3000, colour: 'blue' }),
    ]);
}

export async function setTransitionMode(page: Page, clipNumber: number, modeName: string) {
    await openTransition(page, clipNumber);
    await getOption(page, modeName).click();
    await getButton(page, 'Back').click();
}

/** Changes the aspect in the Editor. */
export async function selectAspect(page: Page, aspect: string) {
    await getButton(page, /Aspect and quality$/).click();
    await page.getByRole('radio', { name: aspect }).click();
    await getButton(page, 'Done').click();
    await expect(getButton(page, 'Done')).toBeHidden();
}
