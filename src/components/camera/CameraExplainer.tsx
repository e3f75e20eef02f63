import type { ReactElement, ReactNode } from 'react';

import { EmptyState, IconTile } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

interface CameraExplainerProps {
    icon: IconName;
    title: string;
    message: string;
    /** Buttons at the bottom of the screen. */
    children?: ReactNode;
}

export function CameraExplainer({
    icon,
    title,
    message,
    children,
}: CameraExplainerProps): ReactElement {
    return (
        <>
            <ScreenHeader backKind="close" />
            <EmptyState illustration={<IconTile icon={icon} />} title={title} message={message} />
            {children}
        </>
    );
}
