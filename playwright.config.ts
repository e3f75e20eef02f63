import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

const BASE_URL = `http://localhost:${process.env.PORT ?? 8081}`;

export default defineConfig({
    forbidOnly: Boolean(process.env.CI),
    // Each page encodes H.264 in software, on several cores.
    workers: 1,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    globalSetup: './e2e/support/buildBundle.ts',
    use: {
        baseURL: BASE_URL,
        viewport: { width: 390, height: 844 },
        launchOptions: getLaunchOptions(),
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
    },
    projects: [
        { name: 'e2e', testDir: 'e2e', testMatch: 'e2e/*.spec.ts' },
        { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
        { name: 'timings', testDir: 'e2e/timings', timeout: 1_800_000 },
    ],
    webServer: {
        command: 'npm run dev',
        url: BASE_URL,
        env: { BROWSER: 'none' },
        reuseExistingServer: true,
        timeout: 180_000,
    },
});
