import type { ReactElement } from 'react';

import { ProjectRoute } from '@/components/app/ProjectRoute';
import { EditorScreen } from '@/components/editor/EditorScreen';

export default function EditorRoute(): ReactElement {
    return <ProjectRoute screen={EditorScreen} />;
}
