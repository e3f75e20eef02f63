import type { Page, ViewportSize } from '@playwright/test';

import { NOTCH_INSETS, type SafeAreaInsets, setSafeAreaInsets } from '../../dev/browser/safeArea';

/** Covers the inset change (50 ms), the layout passes after it and an animation (260 ms). */
const LAYOUT_DELAY_MS = 500;

/** The default viewport is last, so that a test continues at that size. */
const DEVICES: { size: ViewportSize; insets: SafeAreaInsets }[] = [
    { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
    { size: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
    { size: { width: 390, height: 844 }, insets: NOTCH_INSETS },
];

/** Saves the current state as screenshots/WIDTHxHEIGHT/`name`.png for each device. */
export async function captureState(page: Page, name: string) {
    await page.waitForFunction(() =>
        [...document.querySelectorAll('video')].every((video) => !video.seeking),
    );
    for (const { size, insets } of DEVICES) {
        await page.setViewportSize(size);
        await page.evaluate(setSafeAreaInsets, insets);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: `screenshots/${size.width}x${size.height}/${name}.png` });
    }
}
