import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Accelerometer } from 'expo-sensors';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { Viewfinder } from '@/services/device/camera';
import { rotateVideoTrack } from '@/services/device/cameraTrackRotation';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-sensors', () => ({
    Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn(() => ({ remove() {} })) },
}));
jest.mock('@/services/device/cameraTrackRotation', () => ({ rotateVideoTrack: jest.fn() }));
jest.useFakeTimers();

const LIMITS = { maxDurationMs: 60_000, maxBytes: 1e9 };

function renderViewfinder(lens = 'back') {
    const nativeCamera = {
        recordAsync: jest.fn(async () => ({ uri: 'file:///app%20cache/Camera/take.mp4' })),
        stopRecording: jest.fn(),
    };
    const props = { ref: createRef(), onReady: jest.fn(), onRotationChange: jest.fn() };
    render(<Viewfinder {...props} lens={lens} />, { createNodeMock: () => nativeCamera });
    return { nativeCamera, props };
}

function startCamera() {
    fireEvent(screen.root, 'cameraReady');
    jest.runOnlyPendingTimers();
}

function turnPhoneAnticlockwise() {
    if (Platform.OS === 'ios') {
        fireEvent(screen.root, 'responsiveOrientationChanged', { orientation: 'landscapeLeft' });
    } else {
        act(() => Accelerometer.addListener.mock.lastCall[0]({ x: 1, y: 0 }));
    }
}

it('is muted from the start, and on iOS enters video mode only afterwards', () => {
    renderViewfinder();
    const expectedMode = Platform.select({ ios: 'picture', android: 'video' });
    expect(screen.root.props).toMatchObject({ mute: true, mode: expectedMode });

    startCamera();

    expect(screen.root.props).toMatchObject({ mute: true, mode: 'video' });
});

it.each([
    ['back', false],
    ['front', true],
])('records the %s lens as its preview shows it', (lens, mirror) => {
    renderViewfinder(lens);

    expect(screen.root.props).toMatchObject({ mirror, videoStabilizationMode: 'off' });
});

it('reports ready after a lens flip without another native event', () => {
    const { props } = renderViewfinder();
    startCamera();

    screen.rerender(<Viewfinder {...props} lens="front" />);
    jest.runOnlyPendingTimers();

    expect(props.onReady).toHaveBeenCalledTimes(2);
});

it('returns the decoded path of the take', async () => {
    const { props } = renderViewfinder();

    expect(await props.ref.current.recordVideo(LIMITS)).toBe('/app cache/Camera/take.mp4');
});

it('passes the limits as 32-bit integers', async () => {
    const { nativeCamera, props } = renderViewfinder();

    await props.ref.current.recordVideo({ maxDurationMs: 2900, maxBytes: 64e9 });

    expect(nativeCamera.recordAsync).toHaveBeenCalledWith({
        maxDuration: 2,
        maxFileSize: 2 ** 31 - 1,
    });
});

it('repeats a stop that the camera ignored', async () => {
    const { nativeCamera, props } = renderViewfinder();
    nativeCamera.recordAsync.mockReturnValue(
        new Promise((resolve) => {
            nativeCamera.stopRecording
                .mockReturnValueOnce(undefined)
                .mockImplementation(() => resolve({ uri: 'file:///take.mov' }));
        }),
    );
    void props.ref.current.recordVideo(LIMITS);

    props.ref.current.stopRecording();
    await jest.advanceTimersByTimeAsync(5000);

    expect(nativeCamera.stopRecording).toHaveBeenCalledTimes(2);
});

it('reports a sideways phone, and rotates its take on Android only', async () => {
    const { props } = renderViewfinder();

    turnPhoneAnticlockwise();
    const path = await props.ref.current.recordVideo(LIMITS);

    expect(props.onRotationChange).toHaveBeenLastCalledWith(90);
    expect(rotateVideoTrack.mock.calls).toEqual(
        Platform.select({ ios: [], android: [[path, 90]] }),
    );
});
