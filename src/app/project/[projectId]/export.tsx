import type { ReactElement } from 'react';

import { ProjectRoute } from '@/components/app/ProjectRoute';
import { ExportScreen } from '@/components/export/ExportScreen';

export default function ExportRoute(): ReactElement {
    return <ProjectRoute screen={ExportScreen} />;
}
