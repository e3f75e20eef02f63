import { expect, type Page } from '@playwright/test';

import type { Scenario } from '../../dev/browser/scenarios';
import { openApp } from './app';

export function getButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true });
}

/** Starts the app for the first time, and opens the Editor of an empty project. */
export async function openEmptyProject(page: Page, scenarios: Scenario[] = []) {
    await openApp(page, { scenarios });
    await getButton(page, 'Skip').click();
    await getButton(page, 'New project').click();
}

export async function openCamera(page: Page, scenarios: Scenario[] = []) {
    await openEmptyProject(page, scenarios);
    await getButton(page, 'Camera').click();
}

/** Changes the aspect in the Editor. */
export async function selectAspect(page: Page, aspect: string) {
    await getButton(page, /Aspect and quality$/).click();
    await page.getByRole('radio', { name: aspect }).click();
    await getButton(page, 'Done').click();
    await expect(getButton(page, 'Done')).toBeHidden();
}

/** Returns once the take is long enough to keep. */
export async function startTake(page: Page) {
    await getButton(page, 'Record').click();
    await expect(page.getByRole('timer')).not.toHaveText('0:00');
}

export async function recordTake(page: Page) {
    await startTake(page);
    await getButton(page, 'Stop recording').click();
    await getButton(page, 'Record').waitFor();
}
