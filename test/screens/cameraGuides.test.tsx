import { act, fireEvent, screen } from '@testing-library/react-native';

import { createEdgeMap } from '@/components/camera/edgeMap';
import { updateClip } from '@/domain/edits';

import { dragSlider } from '../support/controls';
import { advanceTime, pressButton, renderEditor, selectOption } from '../support/renderApp';
import { openCamera, recordTake, renderCamera, startTake } from '../support/renderCamera';
import { deleteSource } from '../support/storedProjects';
import { CAMERA_START_MS } from '../support/testCamera';

// An image is represented by its URI. GuideDrawing.test.ts checks the pixels.
jest.requireMock('@shopify/react-native-skia').useImage = (uri) => uri;
jest.mock('@/components/camera/edgeMap', () => ({
    ...jest.requireActual('@/components/camera/edgeMap'),
    createEdgeMap: jest.fn((uri) => `edges of ${uri}`),
}));

function getGuide(name = /^(Ghost|Outline) of/) {
    return screen.getByRole('img', { name }).findByType('skImage').props;
}

function rotatePhone(rotationDeg) {
    fireEvent(screen.getByTestId('viewfinder'), 'rotationChange', rotationDeg);
}

it('acceptance check 4: Ghost overlays the last frame, and a take is appended with the camera open', async () => {
    const { project } = await renderCamera();

    await selectOption('Ghost');
    await dragSlider('Ghost opacity', 65);
    expect(getGuide('Ghost of clip 1').image).toContain(project.clips[0].lastFramePath);
    expect(getGuide().opacity).toBe(0.65);

    await recordTake();
    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();

    await pressButton('Done');
    expect(screen.getAllByRole('button', { name: /^Clip \d,/ })).toHaveLength(2);
});

it('disables the guides for the first clip and says why', async () => {
    await renderCamera({});

    expect(screen.getByRole('radio', { name: 'Ghost' })).toBeDisabled();
    expect(screen.getByText('Guides appear after your first clip')).toBeOnTheScreen();
});

it('shows no guide when Off is selected', async () => {
    await renderCamera();

    await selectOption('Off');

    expect(screen.queryByRole('img')).toBeNull();
});

it('makes each take the next guide', async () => {
    const { getClips } = await renderCamera();

    await recordTake();

    expect(getGuide().image).toMatch(new RegExp(`^edges of .*${getClips()[1].lastFramePath}`));
    expect(screen.getByText('Line up with clip 2')).toBeOnTheScreen();
});

it('does not recompute the edge map for a lens flip or a recording', async () => {
    createEdgeMap.mockClear();
    await renderCamera();

    await pressButton('Switch to front camera');
    await advanceTime(CAMERA_START_MS);
    await startTake(3000);

    expect(createEdgeMap).toHaveBeenCalledTimes(1);
});

describe('after a trim', () => {
    async function trimAndOpenCamera({ stores, project }) {
        act(() =>
            stores.editor.editProject(project.id, (edited) =>
                updateClip(edited, project.clips[0].id, { trimOutMs: 2000 }),
            ),
        );
        await openCamera();
    }

    it('uses the last frame before trimOutMs', async () => {
        await trimAndOpenCamera(await renderEditor({ videos: [{}] }));

        expect(getGuide().image).toContain('last-frame-1958.jpg');
    });

    it('shows no guide until that frame is extracted', async () => {
        const app = await renderEditor({ videos: [{}] });
        app.services.transcoder.extractFrame = () => new Promise(() => {});

        await trimAndOpenCamera(app);

        expect(screen.queryByRole('img')).toBeNull();
        expect(screen.getByText('The guide isn’t ready')).toBeOnTheScreen();
    });
});

it('skips a last clip whose source is missing, as a render does', async () => {
    const { services, project } = await renderEditor({ videos: [{}, {}] });
    deleteSource(services, project.clips[1]);

    await openCamera();

    expect(getGuide().image).toContain(project.clips[0].lastFramePath);
});

it('remembers the mode and opacity after a restart', async () => {
    const { services } = await renderCamera();
    await selectOption('Ghost');
    await dragSlider('Ghost opacity', 70);
    screen.unmount();

    await renderCamera({ videos: [{}] }, services);

    expect(getGuide('Ghost of clip 1').opacity).toBe(0.7);
});

it('frames the band that a landscape export keeps, and suggests turning the phone', async () => {
    await renderCamera({ exportAspect: 'landscape' });

    expect(screen.getByTestId('crop-frame')).toHaveStyle({ width: 300, height: 168.75 });
    expect(screen.getByText('Turn your phone to fill the frame')).toBeOnTheScreen();
});

it('turns the guide and the crop frame with the phone', async () => {
    await renderCamera({ videos: [{}], exportAspect: 'landscape' });

    rotatePhone(90);

    expect(getGuide().transform).toContainEqual({ rotate: Math.PI / 2 });
    expect(screen.getByTestId('crop-frame')).toHaveStyle({ width: 168.75, height: 300 });
});

it('keeps the rotation at which a take started until the take is saved', async () => {
    await renderCamera();
    await startTake();

    rotatePhone(90);
    expect(getGuide().transform).toContainEqual({ rotate: 0 });

    await pressButton('Stop recording');
    expect(getGuide().transform).toContainEqual({ rotate: Math.PI / 2 });
});

describe('Retake', () => {
    it('removes the last take and restores the previous guide', async () => {
        const { project, getClips } = await renderCamera();
        await recordTake();

        await pressButton('Retake');

        expect(getClips()).toEqual(project.clips);
        expect(getGuide().image).toContain(project.clips[0].lastFramePath);
    });

    it('can be undone', async () => {
        const { getClips } = await renderCamera();
        await recordTake();
        const expectedClips = getClips();
        await pressButton('Retake');

        fireEvent.press(screen.getByText('Undo'));
        await advanceTime();

        expect(getClips()).toEqual(expectedClips);
    });

    it('removes one take after a double tap', async () => {
        const { getClips } = await renderCamera({});
        await recordTake();
        await recordTake();

        await pressButton('Retake');
        await pressButton('Retake');

        expect(getClips()).toHaveLength(1);
    });

    it('is not offered for a clip that the project already had', async () => {
        await renderCamera();

        expect(screen.queryByRole('button', { name: 'Retake' })).toBeNull();
    });
});
