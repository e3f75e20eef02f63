import { ExpoRoot } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AppContext } from '@/hooks/useApp';
import type { Services } from '@/services/types';
import { startApp } from '@/stores/startApp';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactElement {
    const [app] = useState(() => startApp(services));
    return (
        <AppContext value={app}>
            <ExpoRoot context={routeContext} />
        </AppContext>
    );
}
