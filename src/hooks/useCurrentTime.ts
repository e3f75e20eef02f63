import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns a time that is recent enough for labels such as "2 min ago". */
export function useCurrentTime(): Date {
    const [now, setNow] = useState(() => new Date());

    useEffect(() => {
        const updateTime = (): void => setNow(new Date());
        const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
        const subscription = AppState.addEventListener('change', updateTime);
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, []);

    return now;
}
