import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

const ICON_SIZE = 1024;
/** Keeps the logo's corners inside Android's safe zone, a circle of 66/108 of the icon's edge. */
const ADAPTIVE_LOGO_SIZE = 528;

interface Icon {
    name: string;
    logoSize: number;
    /** Without it the image is transparent; with it the PNG has no alpha channel. */
    background?: string;
    fill?: string;
}

const ICONS: Icon[] = [
    { name: 'icon', logoSize: 720, background: 'black' },
    { name: 'adaptive-icon', logoSize: ADAPTIVE_LOGO_SIZE },
    { name: 'adaptive-icon-monochrome', logoSize: ADAPTIVE_LOGO_SIZE, fill: 'white' },
    { name: 'splash-icon', logoSize: 864 },
];

export async function generateIcons(page: Page): Promise<void> {
    const logo = readFileSync('scripts/assets/logo.svg', 'utf8');
    await page.setViewportSize({ width: ICON_SIZE, height: ICON_SIZE });
    for (const { name, logoSize, background = 'transparent', fill } of ICONS) {
        await page.setContent(`<!doctype html>
            <style>
                html { background: ${background}; }
                body { display: grid; place-items: center; height: 100vh; margin: 0; }
                svg { width: ${logoSize}px; }
                path { fill: ${fill ?? 'inherit'}; }
            </style>
            ${logo}`);
        await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
    }
}
