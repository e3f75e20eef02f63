import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { tw } from '@/constants/theme';
import { useMediaUri } from '@/hooks/useMediaUri';

interface MediaImageProps extends ImageProps {
    /** A path from a record. */
    path: string;
}

export function MediaImage({ path, style, ...imageProps }: MediaImageProps): ReactElement {
    return (
        <Image
            accessible={false}
            source={{ uri: useMediaUri(path) }}
            cachePolicy="memory"
            contentFit="cover"
            pointerEvents="none"
            style={[tw`bg-surfaceRaised`, style]}
            {...imageProps}
        />
    );
}
