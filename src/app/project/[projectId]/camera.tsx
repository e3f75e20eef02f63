import type { ReactElement } from 'react';

import { ProjectRoute } from '@/components/app/ProjectRoute';
import { CameraScreen } from '@/components/camera/CameraScreen';

export default function CameraRoute(): ReactElement {
    return <ProjectRoute screen={CameraScreen} />;
}
