import { range } from 'es-toolkit';

import {
    decodeThumbnails,
    getColourDifference,
    getDifference,
    probeFile,
    writeVideo,
} from '../support/ffmpeg';
import { describeWithVideos, expectValidExport, getVideoPath } from './support/referenceMaterial';
import {
    buildRequest,
    createClip,
    createEngine,
    createPath,
    FRAME_PLAN_TABLE,
    getOutputPath,
} from './support/workspace';

const FLOWER = 'footage/red-flower-opening.mp4';
const FOREST = 'footage/forest-path-pan.mp4';
const WAVES = 'footage/waves-on-rocks.mp4';
const JOIN_INDEX = 48;

/** Bounds of getDifference for two encodes of one picture, and for two unlike pictures. */
const MAX_MATCH_DIFFERENCE = 3;
const MIN_MISMATCH_DIFFERENCE = 20;

describeWithVideos('real footage', () => {
    let engine;
    let cleanFrames;

    function renderFlowerIntoWaves(transition, previewOnly = false) {
        const clips = [
            createClip(getVideoPath(FLOWER), 2000),
            createClip(getVideoPath(WAVES), 3000),
        ];
        const format = { width: 960, height: 540, bitrateBps: 4e6 };
        return getOutputPath(
            engine.render(buildRequest({ clips, transition, previewOnly, ...format })),
        );
    }

    beforeAll(() => {
        engine = createEngine();
        cleanFrames = decodeThumbnails(getVideoPath(WAVES), 'fps=24:round=up,trim=end=3');
    });

    it.each(FRAME_PLAN_TABLE)('renders %s', async (_title, transition, frames, keyframes) => {
        const path = await renderFlowerIntoWaves(transition);

        expectValidExport(path, { size: '960x540', frames, keyframes });
    });

    describe('after a Flow join that keeps the previous colours', () => {
        let previousFrame;
        let moshedFrames;

        beforeAll(async () => {
            const frames = decodeThumbnails(await renderFlowerIntoWaves({ mode: 'flow' }, true));
            [previousFrame, ...moshedFrames] = frames.slice(JOIN_INDEX - 1);
        });

        it("acceptance check 6: every frame is closer to clip 1's colours than to clip 2's", () => {
            const ratios = moshedFrames.map(
                (frame, index) =>
                    getColourDifference(frame, previousFrame) /
                    getColourDifference(frame, cleanFrames[index + 1]),
            );

            expect(Math.max(...ratios)).toBeLessThan(0.75);
        });

        it('acceptance check 6: the picture moves in every half second', () => {
            const differences = range(12, moshedFrames.length, 12).map((index) =>
                getDifference(moshedFrames[index], moshedFrames[index - 12]),
            );

            expect(Math.min(...differences)).toBeGreaterThan(MAX_MATCH_DIFFERENCE);
        });

        it('acceptance check 6: no frame is a clean frame of clip 2', () => {
            const differences = moshedFrames.map((frame, index) =>
                getDifference(frame, cleanFrames[index + 1]),
            );

            expect(differences).toHaveLength(71);
            expect(Math.min(...differences)).toBeGreaterThan(MIN_MISMATCH_DIFFERENCE);
        });
    });

    it("acceptance check 7: clip 2's clean picture appears 1 s after the join", async () => {
        const transition = { mode: 'flow', colourMode: 'returnPicture', returnAfterMs: 1000 };

        const frames = decodeThumbnails(await renderFlowerIntoWaves(transition, true));

        const differences = frames
            .slice(JOIN_INDEX)
            .map((frame, index) => getDifference(frame, cleanFrames[index + 1]));
        expect(differences).toHaveLength(71);
        expect(Math.min(...differences.slice(0, 23))).toBeGreaterThan(MIN_MISMATCH_DIFFERENCE);
        expect(Math.max(...differences.slice(23))).toBeLessThan(MAX_MATCH_DIFFERENCE);
    });

    it('acceptance check 8: Square at High is silent 1080x1080 H.264 at 24 fps and 14 Mbps', async () => {
        const clips = [WAVES, FOREST].map((name) => {
            const path = writeVideo(
                createPath(),
            )`-i ${getVideoPath(name)} -f lavfi -i sine -t 5 -vf scale=1920:1080
                -preset ultrafast -crf 18`;
            return createClip(path, 5000);
        });
        const request = buildRequest({ clips, width: 1080, height: 1080, bitrateBps: 14e6 });

        const path = await getOutputPath(engine.render(request));

        expect(probeFile(path).streams).toMatchObject([
            { codec_name: 'h264', width: 1080, height: 1080, avg_frame_rate: '24/1' },
        ]);
        expectValidExport(path, { frames: 239, keyframes: [0], mbps: 14 });
    });

    it('acceptance check 9: Portrait from 720p sources is 720x1280', async () => {
        const clips = [WAVES, 'footage/white-dog-walking-portrait.mp4'].map((name) =>
            createClip(getVideoPath(name), 1000),
        );

        const path = await getOutputPath(
            engine.render(buildRequest({ clips, width: 720, height: 1280 })),
        );

        expect(probeFile(path).streams).toMatchObject([{ width: 720, height: 1280 }]);
        expectValidExport(path, { size: '720x1280', frames: 47, keyframes: [0] });
    });
});
