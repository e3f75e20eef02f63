import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../chromium';
import { generateDemoClips } from './demoClips';
import { generateIcons } from './icons';
import { generateIntroClip } from './introClip';

/** Regenerates the videos and images in assets/. Paths are relative to the repository root. */
async function generateAssets(): Promise<void> {
    const browser = await chromium.launch(getLaunchOptions());
    const temporaryDirectory = mkdtempSync(join(tmpdir(), 'meltframe-assets-'));
    try {
        const page = await browser.newPage();
        await generateIcons(page);
        await generateDemoClips(page, temporaryDirectory);
        generateIntroClip(temporaryDirectory);
    } finally {
        await browser.close();
        rmSync(temporaryDirectory, { recursive: true });
    }
}

void generateAssets();
