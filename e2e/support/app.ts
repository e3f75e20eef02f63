import type { Page } from '@playwright/test';

import type { Scenario } from '../../dev/browser/scenarios';

interface OpenOptions {
    scenarios?: Scenario[];
    path?: string;
}

/** Starts the app. A second call restarts it with the same records and files. */
export async function openApp(page: Page, { scenarios = [], path = '/' }: OpenOptions = {}) {
    const separator = path.includes('?') ? '&' : '?';
    await page.goto(scenarios.length > 0 ? `${path}${separator}scenario=${scenarios}` : path);
    await page.locator('#root > *').first().waitFor({ state: 'attached' });
}

/** Runs `openPicker`, then picks the files at `paths` in order. */
export async function pickVideos(page: Page, paths: string[], openPicker: () => Promise<void>) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(paths);
}
