import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, IconTile } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** The root error boundary. A retry mounts the navigator again, at its first screen. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
    return (
        <Screen>
            <EmptyState
                illustration={<IconTile icon="warning-outline" />}
                title="That wasn’t meant to glitch"
                message="Something went wrong on this screen. Your projects and clips are safe.">
                <Button label="Go to projects" onPress={() => void retry()} />
            </EmptyState>
        </Screen>
    );
}
