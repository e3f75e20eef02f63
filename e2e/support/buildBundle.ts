import { chromium, type FullConfig } from '@playwright/test';

import { openApp } from './app';

const COLD_BUNDLE_TIMEOUT_MS = 600_000;

/** Loads the app once, so that Metro's first bundle does not count towards a test's timeout. */
export default async function buildBundle({ projects }: FullConfig) {
    const { baseURL, launchOptions, viewport } = projects[0].use;
    const browser = await chromium.launch(launchOptions);
    try {
        const page = await browser.newPage({ baseURL, viewport });
        page.setDefaultTimeout(COLD_BUNDLE_TIMEOUT_MS);
        await new Promise((resolve, reject) => {
            page.on('pageerror', reject);
            page.on('response', async (response) => {
                if (response.status() === 500) reject(new Error(await response.text()));
            });
            openApp(page).then(resolve, reject);
        });
    } finally {
        await browser.close();
    }
}
