import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import * as MediaLibrary from 'expo-media-library';

import type { Permission, PermissionService } from '../types';

interface PermissionApi {
    getStatus(): Promise<PermissionResponse>;
    requestAccess(): Promise<PermissionResponse>;
}

const WRITE_ONLY = true;

const PERMISSION_APIS: Record<Permission, PermissionApi> = {
    camera: {
        getStatus: () => Camera.getCameraPermissionsAsync(),
        requestAccess: () => Camera.requestCameraPermissionsAsync(),
    },
    // Unlike MediaLibrary, ImagePicker needs no READ_MEDIA_VIDEO, which Google Play restricts. It
    // reports limited access on iOS as granted.
    readGallery: {
        getStatus: () => ImagePicker.getMediaLibraryPermissionsAsync(),
        requestAccess: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    },
    writeGallery: {
        getStatus: () => MediaLibrary.getPermissionsAsync(WRITE_ONLY),
        requestAccess: () => MediaLibrary.requestPermissionsAsync(WRITE_ONLY),
    },
};

export const permissions: PermissionService = {
    async isGranted(permission) {
        const response = await PERMISSION_APIS[permission].getStatus();
        return response.granted;
    },
    async requestPermission(permission) {
        const response = await PERMISSION_APIS[permission].requestAccess();
        return response.granted;
    },
    openSettings,
};
