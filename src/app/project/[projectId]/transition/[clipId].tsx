import type { ReactElement } from 'react';

import { ClipRoute } from '@/components/app/ClipRoute';
import { TransitionScreen } from '@/components/transition/TransitionScreen';

export default function TransitionRoute(): ReactElement {
    return <ClipRoute screen={TransitionScreen} />;
}
