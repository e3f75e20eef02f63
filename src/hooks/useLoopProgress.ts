import { useEffect } from 'react';
import {
    cancelAnimation,
    type DerivedValue,
    Easing,
    useDerivedValue,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';

/** Runs from 0 to 1 again and again on the UI thread, and holds its value while stopped. */
export function useLoopProgress(durationMs: number, isRunning: boolean): DerivedValue<number> {
    const loopCount = useSharedValue(0);

    useEffect(() => {
        if (!isRunning) return;
        const timing = { duration: durationMs, easing: Easing.linear };
        loopCount.set(withRepeat(withTiming(loopCount.get() + 1, timing), -1));
        return () => cancelAnimation(loopCount);
    }, [durationMs, isRunning, loopCount]);

    return useDerivedValue(() => loopCount.get() % 1);
}
