import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '@/constants/theme';
import { getCenterCrop } from '@/domain/geometry';
import { useLayoutSize } from '@/hooks/useLayoutSize';

/** Fills its parent, and dims what a centre crop to `aspectRatio` removes. */
export function CropMask({ aspectRatio }: { aspectRatio: number }): ReactElement {
    const [size, handleLayout] = useLayoutSize();
    const { x, y, width, height } = getCenterCrop(size, aspectRatio);
    const dimmedStyle = tw`flex-1 bg-background/65`;
    return (
        <View
            onLayout={handleLayout}
            style={[
                tw`absolute inset-0`,
                { flexDirection: x > y ? 'row' : 'column', pointerEvents: 'none' },
            ]}>
            {Math.max(x, y) >= 1 && (
                <>
                    <View style={dimmedStyle} />
                    <View
                        testID="crop-frame"
                        style={[tw`border border-text/60`, { width, height }]}
                    />
                    <View style={dimmedStyle} />
                </>
            )}
        </View>
    );
}
