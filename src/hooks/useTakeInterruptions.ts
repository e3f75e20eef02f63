import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsInForeground } from './useIsInForeground';
import { isTakeInProgress, type TakeRecorder } from './useTakeRecorder';

/** Stops and saves the take when the user leaves the screen or the app. */
export function useTakeInterruptions({ state, stopRecording, retrySave }: TakeRecorder): void {
    const navigation = useNavigation();
    const isInForeground = useIsInForeground();
    const blockedActionRef = useRef<NavigationAction>(null);
    const { status } = state;

    usePreventRemove(isTakeInProgress(status), ({ data }) => {
        blockedActionRef.current = data.action;
        stopRecording();
    });

    // After a failed save the screen stays, so that the save can be retried.
    useEffect(() => {
        const action = blockedActionRef.current;
        if (!action || isTakeInProgress(status)) return;
        blockedActionRef.current = null;
        if (status === 'idle') navigation.dispatch(action);
    }, [navigation, status]);

    // A save can fail in the background, where the system withdraws the video decoder.
    const handleForeground = useEffectEvent(retrySave);
    const handleBackground = useEffectEvent(stopRecording);
    useEffect(() => {
        if (isInForeground) handleForeground();
        else handleBackground();
    }, [isInForeground]);
}
