import { type ReactElement, useState } from 'react';

import type { ProjectScreenProps } from '@/components/app/ProjectRoute';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useApp';
import { useCameraPermission } from '@/hooks/useCameraPermission';

import { CameraExplainer } from './CameraExplainer';
import { LiveCamera } from './LiveCamera';
import { RecoveryActions } from './RecoveryActions';

export function CameraScreen({ project }: ProjectScreenProps): ReactElement {
    const { permissions } = useServices();
    const permissionStatus = useCameraPermission();
    const [isUnavailable, setIsUnavailable] = useState(false);

    function renderContent(): ReactElement | null {
        if (permissionStatus === 'checking') return null;
        if (permissionStatus === 'asking') {
            return (
                <CameraExplainer
                    icon="videocam-outline"
                    title="Allow camera access"
                    message="Shoot clips and line each one up with the last. Meltframe never records sound."
                />
            );
        }
        if (permissionStatus === 'denied') {
            return (
                <CameraExplainer
                    icon="videocam-off-outline"
                    title="Camera access is off"
                    message="Turn it on to shoot clips and line them up. Meltframe never records sound.">
                    <RecoveryActions
                        project={project}
                        label="Open settings"
                        onPress={() => void permissions.openSettings()}
                    />
                </CameraExplainer>
            );
        }
        if (isUnavailable) {
            return (
                <CameraExplainer
                    icon="videocam-off-outline"
                    title="The camera isn’t available"
                    message="Another app may be using it. Close that app and try again.">
                    <RecoveryActions
                        project={project}
                        label="Try again"
                        onPress={() => setIsUnavailable(false)}
                    />
                </CameraExplainer>
            );
        }
        return <LiveCamera project={project} onUnavailable={() => setIsUnavailable(true)} />;
    }

    return <Screen>{renderContent()}</Screen>;
}
