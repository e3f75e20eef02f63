import { createContext, use } from 'react';

import type { Services } from '@/services/types';
import type { Stores } from '@/stores/createStores';
import type { App } from '@/stores/startApp';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
    const app = use(AppContext);
    if (!app) throw new Error('useApp was called outside AppContext');
    return app;
}

export function useServices(): Services {
    return useApp().services;
}

export function useStores(): Stores {
    return useApp().stores;
}
