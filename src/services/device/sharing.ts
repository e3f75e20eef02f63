import { shareAsync } from 'expo-sharing';

import { toFileUri } from './fileUri';

export function shareVideo(path: string): Promise<void> {
    return shareAsync(toFileUri(path), { mimeType: 'video/mp4', UTI: 'public.mpeg-4' });
}
