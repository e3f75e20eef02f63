import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { tw } from '@/constants/theme';
import { useServices } from '@/hooks/useApp';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function ShareActions({ outputPath }: { outputPath: string }): ReactElement {
    const { gallery, permissions, sharing } = useServices();
    const [saveState, setSaveState] = useState<'unsaved' | 'saved' | 'denied'>('unsaved');
    const isSaved = saveState === 'saved';

    const shareAction = useAsyncAction('The video wasn’t shared', () =>
        sharing.shareVideo(outputPath),
    );
    const saveAction = useAsyncAction('The video wasn’t saved', async () => {
        if (isSaved) return;
        const isGranted = await permissions.requestPermission('writeGallery');
        if (isGranted) await gallery.saveVideo(outputPath);
        setSaveState(isGranted ? 'saved' : 'denied');
    });

    return (
        <View style={tw`gap-2 px-4`}>
            {saveState === 'denied' && (
                <Notice isWarning text="Gallery access is off. You can still share.">
                    <Button
                        label="Open settings"
                        variant="secondary"
                        isSmall
                        onPress={() => void permissions.openSettings()}
                    />
                </Notice>
            )}
            <Button label="Share" icon="share-outline" onPress={shareAction.run} />
            <Button
                label={isSaved ? 'Saved to gallery' : 'Save to gallery'}
                icon={isSaved ? 'checkmark' : 'download-outline'}
                variant="secondary"
                aria-disabled={isSaved}
                isBusy={saveAction.isRunning}
                onPress={saveAction.run}
            />
        </View>
    );
}
