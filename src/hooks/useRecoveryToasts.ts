import { useEffect } from 'react';
import { toast } from 'sonner-native';

import { formatCount } from '@/domain/format';

import { useApp } from './useApp';

/** Tells the user what the previous run of the app left unfinished. */
export function useRecoveryToasts(): void {
    const { wasExportInterrupted, takeRecovery } = useApp();

    useEffect(() => {
        if (!wasExportInterrupted) return;
        toast('Your last export didn’t finish', {
            description: 'Open the project to export again.',
        });
    }, [wasExportInterrupted]);

    useEffect(() => {
        void takeRecovery.then((takeCount) => {
            if (takeCount === 0) return;
            toast.success(`${formatCount(takeCount, 'take')} recovered`, {
                description: 'Look at the end of the project.',
            });
        });
    }, [takeRecovery]);
}
