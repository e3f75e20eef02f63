import { expect, type Page } from '@playwright/test';

import { getButton, openEmptyProject } from './actions';
import type { Scenario } from '../../dev/browser/scenarios';

export async function openCamera(page: Page, scenarios: Scenario[] = []) {
    await openEmptyProject(page, scenarios);
    await getButton(page, 'Camera').click();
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
