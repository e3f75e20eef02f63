import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Returns true on a short screen, where controls shrink to leave room for the video. */
export function useIsCompact(): boolean {
    return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
