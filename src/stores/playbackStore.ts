import { throttle } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

const SCRUB_SEEK_INTERVAL_MS = 80;

export interface VideoSource {
    /** Changes whenever the player must load the file again. */
    key: string;
    uri: string;
    /** Playback position of the file's first frame. */
    offsetMs: number;
}

interface PlaybackState {
    /** Time in the sequence, or in the source while a single clip plays. */
    positionMs: number;
    isPlaying: boolean;
    isScrubbing: boolean;
    /** Increases whenever the player must move to `positionMs`. */
    seekCount: number;
}

/** Connects a player to its controls, so that playback re-renders only what shows the position. */
export interface PlaybackStore extends StoreApi<PlaybackState> {
    seekTo: (positionMs: number) => void;
    /** Holds playback and follows `positionMs` until endScrub. */
    scrubTo: (positionMs: number) => void;
    endScrub: () => void;
    togglePlaying: () => void;
}

export function createPlaybackStore(isPlaying: boolean): PlaybackStore {
    const store = createStore<PlaybackState>(() => ({
        positionMs: 0,
        isPlaying,
        isScrubbing: false,
        seekCount: 0,
    }));

    function requestSeek(): void {
        store.setState(({ seekCount }) => ({ seekCount: seekCount + 1 }));
    }

    const requestThrottledSeek = throttle(requestSeek, SCRUB_SEEK_INTERVAL_MS);

    return {
        ...store,
        seekTo(positionMs) {
            store.setState({ positionMs });
            requestSeek();
        },
        scrubTo(positionMs) {
            store.setState({ positionMs, isScrubbing: true });
            requestThrottledSeek();
        },
        endScrub() {
            requestThrottledSeek.cancel();
            store.setState({ isScrubbing: false });
            requestSeek();
        },
        togglePlaying() {
            store.setState((state) => ({ isPlaying: !state.isPlaying }));
        },
    };
}
