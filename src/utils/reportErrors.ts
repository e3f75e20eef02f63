import { toast } from 'sonner-native';

import { describeError } from '@/domain/errors';

export function showErrorToast(title: string, error: unknown): void {
    toast.error(title, { description: describeError(error) });
}

/** Runs `action`. If it throws, shows the cause under `failureTitle` and returns false. */
export function reportErrors(failureTitle: string, action: () => void): boolean {
    try {
        action();
        return true;
    } catch (error) {
        showErrorToast(failureTitle, error);
        return false;
    }
}
