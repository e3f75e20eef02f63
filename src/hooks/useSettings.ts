import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings';
import { reportErrors } from '@/utils/reportErrors';

import { useStores } from './useApp';

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
    const { settings } = useStores();

    function updateSettings(changes: Partial<Settings>): void {
        reportErrors('Your setting wasn’t saved', () => settings.updateSettings(changes));
    }

    return [useStore(settings), updateSettings];
}
