import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { shiftTrim, type TrimTarget } from '@/domain/trim';

import type { TrimEditor } from './useTrimEditor';

/** Returns a horizontal drag that moves `target` on the UI thread. */
export function useTrimGesture(
    trimEditor: TrimEditor,
    target: TrimTarget,
    msPerPoint: number,
): PanGesture {
    const { durationMs, trim, sharedTrim, dragTrim, saveTrim } = trimEditor;
    const dragStart = useSharedValue({ trim, x: 0 });

    return Gesture.Pan()
        .minDistance(2)
        .onBegin(({ absoluteX }) => {
            'worklet';
            dragStart.set({ trim: sharedTrim.get(), x: absoluteX });
        })
        .onUpdate(({ absoluteX }) => {
            'worklet';
            const deltaMs = (absoluteX - dragStart.get().x) * msPerPoint;
            const nextTrim = shiftTrim(dragStart.get().trim, target, deltaMs, durationMs);
            sharedTrim.set(nextTrim);
            scheduleOnRN(dragTrim, nextTrim, target);
        })
        .onEnd(() => {
            'worklet';
            scheduleOnRN(saveTrim, sharedTrim.get(), target);
        });
}
