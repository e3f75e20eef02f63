import { decodeThumbnails, getDifference, probeFile } from '../support/ffmpeg';
import { describeWithVideos, getVideoPath } from './support/referenceMaterial';
import { encodeSegment, extractFrame } from './support/workspace';
import { ffmpegTranscoder } from '../../dev/node/ffmpegTranscoder';

/** The reference is decoded without tone mapping, which HLG resembles by design. */
const MAX_DIFFERENCE = { sdr: 5, hdr: 15 };

/** The offset allows for WebM, which rounds timestamps to milliseconds. */
const RESAMPLING_FILTER = 'settb=AVTB,setpts=PTS-0.0009/TB,fps=24:round=up';

describeWithVideos.each([
    ['4k-hevc-pixel-6-pro.mp4', 533, 2160, 3840, 90],
    ['dolby-vision-hlg-60fps-iphone-12-pro.mp4', 952, 1080, 1920, 90],
    ['edit-list-trimmed-start.mov', 600, 1080, 1920, 90],
    ['fragmented.mp4', 5000, 320, 180, 0],
    ['mirrored-derived-matrix.mp4', 2002, 320, 568, 90],
    ['non-square-pixels-1440x1080.mp4', 720, 1920, 1080, 0],
    ['odd-height-360x203-vp9.webm', 4003, 361, 203, 0],
    ['rotated-180-low-frame-rate-android.mp4', 2380, 1280, 720, 180],
    ['rotated-90-hevc-pixel-8a.mp4', 693, 1080, 1440, 90],
    ['screen-recording-iphone.mp4', 2013, 886, 1920, 0],
    ['tiny-80x60.mp4', 13_667, 80, 60, 0],
    ['variable-frame-rate-desktop-screen-recording.mp4', 8726, 3026, 1386, 0],
])('%s', (name, durationMs, width, height, rotationDeg) => {
    const isHdr = name.includes('hlg');
    const getSourcePath = () => getVideoPath(`imports/${name}`);

    it('probes as displayed', async () => {
        const info = await ffmpegTranscoder.probeVideo(getSourcePath());

        expect(info).toMatchObject({ durationMs, width, height, rotationDeg, isHdr });
    });

    it('encodes upright, undistorted, at true speed and in SDR BT.709', async () => {
        const frameCount = Math.min(72, Math.floor((durationMs * 24) / 1000) - 1);
        const edge = Math.min(width, height);
        const squareCrop = `crop=iw*${edge / width}:ih*${edge / height}`;
        const expectedFrames = decodeThumbnails(
            getSourcePath(),
            `${RESAMPLING_FILTER},trim=end_frame=${frameCount},${squareCrop}`,
        );

        const path = await encodeSegment({ sourcePath: getSourcePath(), frameCount });

        const differences = decodeThumbnails(path).map((frame, index) =>
            getDifference(frame, expectedFrames[index]),
        );
        expect(differences).toHaveLength(frameCount);
        expect(Math.max(...differences)).toBeLessThan(MAX_DIFFERENCE[isHdr ? 'hdr' : 'sdr']);
        const [stream] = probeFile(path).streams;
        expect(JSON.stringify(stream)).not.toContain('rotation');
        expect(stream).toMatchObject({
            pix_fmt: 'yuv420p',
            sample_aspect_ratio: '1:1',
            color_range: 'tv',
            color_space: 'bt709',
            color_transfer: 'bt709',
            color_primaries: 'bt709',
        });
    });

    it('extracts its last frame in the displayed proportions', async () => {
        const scale = Math.min(1, 160 / Math.max(width, height));

        const path = await extractFrame({ sourcePath: getSourcePath(), timeMs: durationMs });

        expect(probeFile(path).streams).toMatchObject([
            { width: Math.round(width * scale), height: Math.round(height * scale) },
        ]);
    });
});

describeWithVideos('a voice memo', () => {
    it('is rejected with NO_VIDEO_TRACK', async () => {
        const result = ffmpegTranscoder.probeVideo(
            getVideoPath('imports/audio-only-voice-memo.m4a'),
        );

        await expect(result).rejects.toMatchObject({ code: 'NO_VIDEO_TRACK' });
    });
});
