import type { VideoPlayer } from 'expo-video';

/** Players round times down, which at an exact frame time would show the previous frame. */
const SEEK_MARGIN_MS = 2;
const MAX_EVENT_DELAY_MS = 250;

/** Times in the player's file. */
export interface Seek {
    fromMs: number;
    toMs: number;
}

export function seekPlayer(player: VideoPlayer, toMs: number, isScrubbing: boolean): Seek {
    const fromMs = player.currentTime * 1000;
    player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
    // A seek decodes from the preceding keyframe, even to the current position.
    if (Math.abs(toMs - fromMs) > 2 * SEEK_MARGIN_MS) {
        player.currentTime = (toMs + SEEK_MARGIN_MS) / 1000;
    }
    return { fromMs, toMs };
}

/** Returns true for a time that the player reported before it carried out `seek`. */
export function isStaleTime(timeMs: number, seek: Seek | null): boolean {
    if (!seek) return false;
    const distanceMs = Math.abs(timeMs - seek.fromMs);
    return distanceMs < MAX_EVENT_DELAY_MS && distanceMs < Math.abs(timeMs - seek.toMs);
}
