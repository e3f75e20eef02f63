import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, setAppState } from '../support/renderApp';
import { recordTake, renderCamera } from '../support/renderCamera';
import { createTestServices, writeCachedVideo } from '../support/testServices';

function renderDeniedCamera() {
    const services = createTestServices();
    services.permissions.deniedPermissions.add('camera');
    return renderCamera({}, services);
}

it('acceptance check 12: a denied permission shows the explainer and "Open settings"', async () => {
    const { services } = await renderDeniedCamera();
    expect(screen.getByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
    expect(screen.queryByTestId('viewfinder')).toBeNull();

    await pressButton('Open settings');

    expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
});

it('opens the camera on returning from the settings with the permission granted', async () => {
    const { services } = await renderDeniedCamera();

    await setAppState('background');
    services.permissions.deniedPermissions.clear();
    await setAppState('active');

    expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});

it('does not prompt again on returning with the permission still denied', async () => {
    const { services } = await renderDeniedCamera();

    await setAppState('background');
    await setAppState('active');

    expect(services.permissions.requestPermission.mock.calls).toEqual([['camera']]);
});

it('explains the request while the system prompt is open', async () => {
    const services = createTestServices();
    services.permissions.deniedPermissions.add('camera');
    services.permissions.requestPermission.mockReturnValue(new Promise(() => {}));

    await renderCamera({}, services);

    expect(screen.getByRole('heading', { name: 'Allow camera access' })).toBeOnTheScreen();
});

it('returns to the Editor with the clip after "Import from gallery"', async () => {
    const { services } = await renderDeniedCamera();
    services.picker.pickVideos.mockResolvedValue([writeCachedVideo(services.files)]);

    await pressButton('Import from gallery');

    expect(screen.getByRole('button', { name: /^Clip 1,/ })).toBeOnTheScreen();
});

it('says that the camera is unavailable when it fails to start', async () => {
    await renderCamera();

    fireEvent(screen.getByTestId('viewfinder'), 'error', new Error('in use'));

    expect(screen.getByRole('heading', { name: 'The camera isn’t available' })).toBeOnTheScreen();
});

it('starts an unavailable camera again on "Try again"', async () => {
    await renderCamera();
    fireEvent(screen.getByTestId('viewfinder'), 'error', new Error('in use'));

    await pressButton('Try again');

    expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});

it('records without a prompt once the camera permission is granted', async () => {
    const { services, getClips } = await renderCamera();

    await recordTake();

    expect(getClips()).toHaveLength(2);
    expect(services.permissions.requestPermission).not.toHaveBeenCalled();
});
