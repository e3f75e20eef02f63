import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { tw } from '@/constants/theme';
import { formatTimecode } from '@/domain/format';

const UPDATE_INTERVAL_MS = 200;

/** Shows the time since it was mounted. */
export function RecordingTimer(): ReactElement {
    const [elapsedSeconds, setElapsedSeconds] = useState(0);
    const timecode = formatTimecode(elapsedSeconds * 1000);

    useEffect(() => {
        const startedAtMs = performance.now();
        const interval = setInterval(
            () => setElapsedSeconds(Math.floor((performance.now() - startedAtMs) / 1000)),
            UPDATE_INTERVAL_MS,
        );
        return () => clearInterval(interval);
    }, []);

    return (
        <View
            accessible
            role="timer"
            aria-label={`Recording, ${timecode}`}
            style={tw`mt-4 min-h-9 justify-center self-center rounded-full bg-danger px-3.5`}>
            <AppText variant="mono" color="background">
                {timecode}
            </AppText>
        </View>
    );
}
