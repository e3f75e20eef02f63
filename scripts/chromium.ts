import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Selects CHROMIUM_PATH, then a browser on PATH, then Chrome in its default directory. */
export function getLaunchOptions(): LaunchOptions {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    return executablePath ? { executablePath } : { channel: 'chrome' };
}
