import {
    clickSlider,
    getButton,
    getOption,
    getVisibleText,
    openDemo,
    renderExport,
    restartApp,
    setInBackground,
    waitForPreview,
    waitPastDoubleTap,
} from '../support/actions';
import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';

test('export', async ({ page }) => {
    await openDemo(page);
    await getButton(page, 'Export').click();
    await clickSlider(page, 'Bitrate', 0.5);
    await waitForPreview(page);
    await captureState(page, 'export-custom-bitrate');
    await getOption(page, 'High').click();
    await getOption(page, 'Square 1:1').click();
    await waitForPreview(page);
    await captureState(page, 'export-settings');
    await renderExport(page);
    await captureState(page, 'export-done');
    await getButton(page, 'Save to gallery').click();
    await captureState(page, 'export-saved');
});

test('export progress and failures', async ({ page }) => {
    await openDemo(page, ['fake-engine', 'save-denied']);
    await waitForPreview(page);
    await getButton(page, 'Export').click();
    await renderExport(page);
    await waitPastDoubleTap(page);
    await getButton(page, 'Save to gallery').click();
    await captureState(page, 'export-save-denied');

    await restartApp(page, ['slow-engine']);
    await getButton(page, 'Render').click();
    await getVisibleText(page, /clip 3 of 4/).waitFor();
    await captureState(page, 'export-rendering');
    await setInBackground(page, true);
    await captureState(page, 'export-paused');
    await getButton(page, 'Cancel').click();

    await restartApp(page, ['export-fails']);
    await getButton(page, 'Render').click();
    await getButton(page, 'Change settings').waitFor();
    await captureState(page, 'export-failed');

    await restartApp(page, ['fake-engine', 'low-storage']);
    await getButton(page, 'Render').click();
    await captureState(page, 'export-not-enough-storage');
});
