import { Asset } from 'expo-media-library';

import { toFileUri } from './fileUri';

export async function saveVideo(path: string): Promise<void> {
    await Asset.create(toFileUri(path));
}
