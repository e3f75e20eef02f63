/** A pause rejects a pending play() with AbortError, and expo-video's web player ignores the promise. */
export function ignoreInterruptedPlayback(): void {
    addEventListener(
        'unhandledrejection',
        (event) => {
            if (!String(event.reason).startsWith('AbortError: The play() request')) return;
            event.preventDefault();
            event.stopImmediatePropagation();
        },
        { capture: true },
    );
}
