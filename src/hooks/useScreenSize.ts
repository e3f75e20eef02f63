import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;
const MIN_REGULAR_WIDTH = 360;

/** Returns true on a short screen, where controls shrink to leave room for the video. */
export function useIsCompact(): boolean {
    return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

/** Returns true if a small screen or large text leaves little room on a line. */
export function useIsNarrow(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_REGULAR_WIDTH;
}
