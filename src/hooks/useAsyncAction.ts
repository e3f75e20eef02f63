import { useRef, useState } from 'react';

import { showErrorToast } from '@/utils/reportErrors';

export interface AsyncAction<Arguments extends unknown[]> {
    /** Does nothing while the action is running, so a double tap runs it once. */
    run: (...args: Arguments) => void;
    isRunning: boolean;
}

/** Wraps `action` for a button. A rejection is shown as a toast under `failureTitle`. */
export function useAsyncAction<Arguments extends unknown[]>(
    failureTitle: string,
    action: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
    const [isRunning, setIsRunning] = useState(false);
    // The state is stale for a second tap that arrives before the next render.
    const isRunningRef = useRef(false);

    function run(...args: Arguments): void {
        if (isRunningRef.current) return;
        isRunningRef.current = true;
        setIsRunning(true);
        action(...args)
            .catch((error: unknown) => showErrorToast(failureTitle, error))
            .finally(() => {
                isRunningRef.current = false;
                setIsRunning(false);
            });
    }

    return { run, isRunning };
}
