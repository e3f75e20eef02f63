import type { GestureResponderEvent } from 'react-native';

const MAX_INTERVAL_MS = 350;
const MAX_DISTANCE = 24;

let previousTap = { controlId: '', timeMs: -Infinity, x: 0, y: 0 };

/**
 * Records a tap, and returns true if it is the second of a double tap whose first tap replaced the
 * control under the finger, as Render does with Cancel.
 */
export function isMisdirectedTap(controlId: string, event: GestureResponderEvent): boolean {
    const tap = {
        controlId,
        timeMs: event.timeStamp,
        x: event.nativeEvent.pageX,
        y: event.nativeEvent.pageY,
    };
    const isMisdirected =
        tap.controlId !== previousTap.controlId &&
        tap.timeMs - previousTap.timeMs < MAX_INTERVAL_MS &&
        Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < MAX_DISTANCE;
    previousTap = tap;
    return isMisdirected;
}
