import { expect } from '@playwright/test';

import { openApp } from './support/app';
import { test } from './support/fixtures';

test('runs the app in a phone-sized frame in a desktop window', async ({ page }) => {
    await page.setViewportSize({ width: 1440, height: 960 });

    await page.goto('/');

    const app = page.frameLocator('iframe').locator('#root > *').first();
    expect(await app.boundingBox()).toMatchObject({ width: 390, height: 844 });
});

test('fills a phone-sized window with the app', async ({ page }) => {
    await page.setViewportSize({ width: 430, height: 932 });

    await openApp(page);

    const app = page.locator('#root > *').first();
    expect(await app.boundingBox()).toEqual({ x: 0, y: 0, width: 430, height: 932 });
});
