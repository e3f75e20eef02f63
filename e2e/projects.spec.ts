import { expect } from '@playwright/test';

import {
    getButton,
    getClipCards,
    getVideo,
    openProjectSheet,
    openTwoClipProject,
    restartApp,
    savePreview,
} from './support/actions';
import { test } from './support/fixtures';
import { probeFile } from './support/videoFiles';

test('acceptance check 10: duplicate, rename and delete leave one project that plays', async ({
    page,
}) => {
    await openTwoClipProject(page);
    await getButton(page, 'Back').click();

    await openProjectSheet(page, 'Untitled 1');
    await getButton(page, 'Duplicate').click();
    await openProjectSheet(page, 'Untitled 1 copy');
    await getButton(page, 'Rename').click();
    await page.getByRole('textbox').fill('Wet paint');
    await getButton(page, 'Save').click();
    await openProjectSheet(page, 'Untitled 1');
    await getButton(page, 'Delete').click();
    await getButton(page, 'Cancel').waitFor();
    await getButton(page, 'Delete').click();
    await restartApp(page);
    await expect(getButton(page, /, edited /)).toHaveText([/Wet paint/]);

    await getButton(page, /^Wet paint,/).click();
    expect(probeFile(await savePreview(page)).frameCount).toBe(120);
    await expect(getVideo(page)).toHaveJSProperty('paused', false);
});

test('a project keeps its clips across a restart', async ({ page }) => {
    await openTwoClipProject(page);

    await restartApp(page);

    await expect(getClipCards(page)).toHaveText(['2.0s', '3.0s']);
});
