import { expect } from '@playwright/test';

import {
    getButton,
    getClipCards,
    getVideo,
    openEmptyProject,
    openProjectSheet,
    openTwoClipProject,
    restartApp,
    savePreview,
} from './support/actions';
import { test } from './support/fixtures';
import { summariseVideo } from './support/videoFiles';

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
    expect(summariseVideo(await savePreview(page)).frameCount).toBe(120);
    await expect(getVideo(page)).toHaveJSProperty('paused', false);
});

test('a project keeps its clips across a restart', async ({ page }) => {
    await openTwoClipProject(page);

    await restartApp(page);

    await expect(getClipCards(page)).toHaveText(['2.0s', '3.0s']);
});

test.describe('with touch input', () => {
    test.use({ hasTouch: true });

    test('the sheet stays open when the long press ends', async ({ page, context }) => {
        await openEmptyProject(page);
        await getButton(page, 'Back').click();
        const tile = getButton(page, /^Untitled 1,/);
        await tile.tap({ trial: true });
        const { x, y } = await tile.boundingBox();
        const session = await context.newCDPSession(page);

        await session.send('Input.dispatchTouchEvent', {
            type: 'touchStart',
            touchPoints: [{ x: x + 50, y: y + 50 }],
        });
        await getButton(page, 'Rename').waitFor();
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
        await page.waitForTimeout(1000);

        await expect(getButton(page, 'Rename')).toBeVisible();
    });
});
