import {
    getButton,
    getVisibleText,
    openDemo,
    openEmptyProject,
    openProjectSheet,
    restartApp,
    waitForPreview,
} from '../support/actions';
import { openApp } from '../support/app';
import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';

const LONGEST_NAME = 'The night train from the coast, melted into the harbour fair';

test('intro', async ({ page }) => {
    await openApp(page, { scenarios: ['slow-files'] });
    await captureState(page, 'intro-import');
    await getButton(page, /Next page/).click();
    await page.waitForTimeout(1000);
    await captureState(page, 'intro-melt');
    await getButton(page, /Next page/).click();
    await page.waitForTimeout(1000);
    await captureState(page, 'intro-export');
    await getButton(page, 'Try a demo').click();
    await captureState(page, 'intro-copying');
});

test('projects', async ({ page }) => {
    await openApp(page);
    await getButton(page, 'Skip').click();
    await captureState(page, 'projects-empty');

    await getButton(page, 'New project').click();
    await getButton(page, 'Back').click();
    await getButton(page, 'Demo').click();
    await waitForPreview(page);
    await getButton(page, 'Back').click();
    await openProjectSheet(page, 'Sunset bloom');
    await captureState(page, 'projects-sheet');

    await getButton(page, 'Duplicate').click();
    await openProjectSheet(page, 'Sunset bloom copy');
    await getButton(page, 'Rename').click();
    await page.getByRole('textbox').fill(' ');
    await captureState(page, 'projects-rename-invalid');
    await page.getByRole('textbox').fill(LONGEST_NAME);
    await captureState(page, 'projects-rename');
    await getButton(page, 'Save').click();
    await captureState(page, 'projects-grid');

    await openProjectSheet(page, LONGEST_NAME);
    await getButton(page, 'Delete').click();
    await getButton(page, 'Cancel').waitFor();
    await captureState(page, 'projects-delete');

    await page.evaluate(() => localStorage.setItem('project/newer', '{"schemaVersion":99}'));
    await restartApp(page, ['slow-files']);
    await captureState(page, 'projects-unreadable');
    await openProjectSheet(page, 'Sunset bloom');
    await getButton(page, 'Duplicate').click();
    await getVisibleText(page, 'Duplicating…').waitFor();
    await captureState(page, 'projects-duplicating');
});

test('settings', async ({ page }) => {
    await openDemo(page, ['fake-engine']);
    await waitForPreview(page);
    await getButton(page, 'Settings').click();
    await captureState(page, 'settings');
    await getButton(page, 'Clear cache').click();
    await captureState(page, 'settings-cache-empty');
    await getButton(page, 'Open-source licences').click();
    await captureState(page, 'settings-licences');
    await getButton(page, /MIT/).first().click();
    await captureState(page, 'settings-licence-text');
});

test('unknown project', async ({ page }) => {
    await openApp(page);
    await getButton(page, 'Skip').click();
    await openApp(page, { path: '/project/unknown' });
    await captureState(page, 'not-found');
});

test('error boundary', async ({ page, pageProblems }) => {
    await openEmptyProject(page);
    await page.addStyleTag({
        content: '#error-overlay, #error-toast { display: none !important }',
    });
    await page.evaluate(() => {
        const { hasOwn } = Object;
        // Fails the Editor's project lookup, whose key is a UUID.
        Object.hasOwn = (object, key) => {
            if (location.pathname.endsWith(`/project/${String(key)}`)) throw new Error('injected');
            return hasOwn(object, key);
        };
    });
    await getButton(page, 'Camera').click();
    await getButton(page, 'Go to projects').waitFor();
    await captureState(page, 'error-boundary');
    pageProblems.splice(0);
});
