import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, IconTile } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { openProjects } from '@/utils/navigation';

export function NotFoundScreen(): ReactElement {
    return (
        <Screen>
            <EmptyState
                illustration={<IconTile icon="compass-outline" />}
                title="Nothing here"
                message="This link leads nowhere, or its project has been deleted.">
                <Button label="Go to projects" onPress={openProjects} />
            </EmptyState>
        </Screen>
    );
}
