import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { PhotoAccessSheet } from '@/components/editor/PhotoAccessSheet';
import { Button } from '@/components/ui/Button';
import { tw } from '@/constants/theme';
import type { Project } from '@/domain/project';
import { useVideoImport } from '@/hooks/useVideoImport';
import { goBack } from '@/utils/navigation';

interface RecoveryActionsProps {
    project: Project;
    label: string;
    onPress: () => void;
}

/** A button that can bring the camera back, and an import that continues in the Editor. */
export function RecoveryActions({ project, label, onPress }: RecoveryActionsProps): ReactElement {
    const videoImport = useVideoImport(project);
    const [initialClipCount] = useState(project.clips.length);
    const hasImportedClip = project.clips.length > initialClipCount;

    useEffect(() => {
        if (hasImportedClip) goBack();
    }, [hasImportedClip]);

    return (
        <>
            <View style={tw`gap-2 px-4`}>
                <Button label={label} disabled={videoImport.isRunning} onPress={onPress} />
                <Button
                    label="Import from gallery"
                    variant="secondary"
                    isBusy={videoImport.isRunning}
                    onPress={videoImport.startImport}
                />
            </View>
            <PhotoAccessSheet videoImport={videoImport} />
        </>
    );
}
