import {
    clickSlider,
    dragBy,
    getButton,
    getClipCards,
    getOption,
    getVideo,
    importVideos,
    openEmptyProject,
    openTransition,
    renderExport,
    waitForPreview,
} from '../support/actions';
import { test } from '../support/fixtures';
import { createClip, createLoopedClip } from '../support/videoFiles';

// A benchmark on Playwright's runner: it prints times and asserts none.

const PROJECTS = [
    { name: '15 s in 3 clips', clipCount: 3, loopCount: 1 },
    { name: '10 minutes in 20 clips', clipCount: 20, loopCount: 6 },
];

for (const { name, clipCount, loopCount } of PROJECTS) {
    test(name, async ({ page }) => {
        async function printTime(label, runStep) {
            const startMs = performance.now();
            await runStep();
            console.log(
                `| ${name} | ${label} | ${((performance.now() - startMs) / 1000).toFixed(1)} s |`,
            );
        }

        function printPreviewTime(label, runEdit) {
            return printTime(label, () => runEdit().then(() => waitForPreview(page)));
        }

        const clipPath = createLoopedClip(createClip('clip.mp4', { durationMs: 5000 }), loopCount);
        const goBack = () => getButton(page, 'Back').click();
        await openEmptyProject(page);

        await printTime('Import', () => importVideos(page, Array(clipCount).fill(clipPath)));
        await printPreviewTime('First preview', () => getOption(page, 'Sequence').click());
        await getButton(page, 'Pause').click();
        await printTime('Scrub', async () => {
            await clickSlider(page, 'Playback position', 0.64);
            await page.waitForFunction(
                (video) => !video.seeking,
                await getVideo(page).first().elementHandle(),
            );
        });

        await printPreviewTime('Open a transition', () => openTransition(page, 2));
        for (const optionName of ['Flow', 'Stutter', 'Repeat', 'Let picture return']) {
            await printPreviewTime(optionName, () => getOption(page, optionName).click());
        }
        await printPreviewTime('Sequence after those edits', goBack);

        await getClipCards(page).first().click();
        await getButton(page, 'Out one frame earlier').click();
        await printPreviewTime('Sequence after a new out point', goBack);
        await getClipCards(page).first().click();
        await getButton(page, 'In one frame later').click();
        await printPreviewTime('Sequence after a new in point', goBack);
        await dragBy(getClipCards(page).nth(2), -110, 800);
        await printTime('Sequence after a reorder', () => waitForPreview(page));

        await getButton(page, 'Export').click();
        await printTime('Export', () => renderExport(page));
    });
}
