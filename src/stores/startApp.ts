import { attempt } from 'es-toolkit';

import { APP_VERSION } from '@/constants/app';
import type { Services } from '@/services/types';
import { deleteTemporaryFiles } from '@/storage/cache';
import { deleteExportJob } from '@/storage/exportJobRecord';
import { completeDeletions } from '@/storage/pendingDeletions';

import { createStores, type Stores } from './createStores';

export interface App {
    services: Services;
    stores: Stores;
    wasExportInterrupted: boolean;
    /** Resolves with the number of takes that the previous run left and this one saved. */
    takeRecovery: Promise<number>;
}

/** Loads the stored state and finishes what the previous run left undone. Call it once. */
export function startApp(services: Services): App {
    const stores = createStores(services);
    // No clean-up step may prevent the start; one that fails runs again at the next start.
    attempt(() => completeDeletions(services));
    attempt(() => deleteTemporaryFiles(services.files));
    attempt(() => stores.settings.updateSettings({ lastAppVersion: APP_VERSION }));
    const [, wasExportInterrupted] = attempt(() => deleteExportJob(services.records));
    return {
        services,
        stores,
        wasExportInterrupted: wasExportInterrupted ?? false,
        takeRecovery: stores.takes.recoverTakes(),
    };
}
