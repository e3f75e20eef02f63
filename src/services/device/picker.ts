import {
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
} from 'expo-image-picker';

import type { PickedVideo } from '../types';
import { toFilePath } from './fileUri';

export async function pickVideos(selectionLimit: number): Promise<PickedVideo[]> {
    const result = await launchImageLibraryAsync({
        mediaTypes: 'videos',
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
        // iOS hands over the file as it is stored, also from iCloud, without transcoding it.
        preferredAssetRepresentationMode: RepresentationMode.Current,
        shouldDownloadFromNetwork: true,
    });
    if (result.canceled) return [];
    return result.assets.map((asset, index) => ({
        path: toFilePath(asset.uri),
        fileName: asset.fileName ?? `Video ${index + 1}`,
    }));
}
