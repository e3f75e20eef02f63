import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/geometry';

/** Returns a view's size, which is zero until its first layout, and its onLayout handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
    const [size, setSize] = useState<Size>({ width: 0, height: 0 });

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        // A hidden view reports a zero size, and keeps its content laid out for its return.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    }

    return [size, handleLayout];
}
