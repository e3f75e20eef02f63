import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { tw } from '@/constants/theme';
import { useServices } from '@/hooks/useApp';
import type { VideoImport } from '@/hooks/useVideoImport';

export function PhotoAccessSheet({ videoImport }: { videoImport: VideoImport }): ReactElement {
    const { permissions } = useServices();
    const { isPermissionDenied, dismissDenial } = videoImport;

    function openSystemSettings(): void {
        dismissDenial();
        void permissions.openSettings();
    }

    return (
        <Sheet isVisible={isPermissionDenied} onClose={dismissDenial}>
            <EmptyState
                illustration={<Icon name="images-outline" size={44} />}
                title="Photo access is off"
                message="Turn it on to import videos. Meltframe only copies the ones you pick, and they stay on this phone."
            />
            <View style={tw`gap-2 px-4 pt-2`}>
                <Button label="Open settings" onPress={openSystemSettings} />
                <Button label="Not now" variant="secondary" onPress={dismissDenial} />
            </View>
        </Sheet>
    );
}
