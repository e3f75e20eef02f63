import type { ReactElement } from 'react';

import { ClipRoute } from '@/components/app/ClipRoute';
import { ClipDetailScreen } from '@/components/clip/ClipDetailScreen';

export default function ClipDetailRoute(): ReactElement {
    return <ClipRoute screen={ClipDetailScreen} />;
}
