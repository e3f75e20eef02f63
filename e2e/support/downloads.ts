import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page, test } from '@playwright/test';

/** Runs `startDownload`, and returns the path of the saved file, which keeps its name. */
export async function saveDownload(page: Page, startDownload: () => Promise<void>) {
    const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
    const path = test.info().outputPath(randomUUID(), download.suggestedFilename());
    await download.saveAs(path);
    return path;
}

/** Saves the file that the `video` element has loaded, and returns its path. */
export async function saveVideoSource(video: Locator) {
    await expect(video).not.toHaveJSProperty('currentSrc', '');
    return saveDownload(video.page(), () =>
        video.evaluate(({ currentSrc }: HTMLVideoElement) => {
            const attributes = { href: currentSrc, download: 'source.mp4' };
            Object.assign(document.createElement('a'), attributes).click();
        }),
    );
}
