import { useKeepAwake } from 'expo-keep-awake';

/** Prevents the screen from locking while the caller is mounted. */
export function useScreenAwake(): void {
    // Deactivation rejects if Android has already destroyed the activity.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
