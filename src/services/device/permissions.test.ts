import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';

import { permissions } from './permissions';

jest.mock('expo-camera', () => ({
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
    getMediaLibraryPermissionsAsync: jest.fn(),
    requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-media-library', () => ({
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

it.each([
    ['camera', Camera.getCameraPermissionsAsync, []],
    ['readGallery', ImagePicker.getMediaLibraryPermissionsAsync, []],
    ['writeGallery', MediaLibrary.getPermissionsAsync, [true]],
])('reads the status of %s from its library', async (permission, getStatus, expectedArguments) => {
    getStatus.mockResolvedValue({ granted: false });

    expect(await permissions.isGranted(permission)).toBe(false);
    expect(getStatus).toHaveBeenCalledWith(...expectedArguments);
});

it.each([
    ['camera', Camera.requestCameraPermissionsAsync, []],
    ['readGallery', ImagePicker.requestMediaLibraryPermissionsAsync, []],
    ['writeGallery', MediaLibrary.requestPermissionsAsync, [true]],
])('requests %s from its library', async (permission, requestAccess, expectedArguments) => {
    requestAccess.mockResolvedValue({ granted: true });

    expect(await permissions.requestPermission(permission)).toBe(true);
    expect(requestAccess).toHaveBeenCalledWith(...expectedArguments);
});
