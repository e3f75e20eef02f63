import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { tw } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useScreenSize';
import { openCamera, openExport, openSettings } from '@/utils/navigation';

function ToolButton({
    icon,
    label,
    ...touchableProps
}: TouchableProps & { icon: IconName; label: string }): ReactElement {
    return (
        <Touchable
            style={tw`min-h-11 min-w-15 items-center justify-center gap-0.5 px-1`}
            {...touchableProps}>
            <Icon name={icon} size={24} />
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.1}>
                {label}
            </AppText>
        </Touchable>
    );
}

interface ActionBarProps {
    projectId: string;
    isImporting: boolean;
    onImport: () => void;
}

export function ActionBar({ projectId, isImporting, onImport }: ActionBarProps): ReactElement {
    const isCompact = useIsCompact();
    return (
        <View style={tw.style('flex-row items-center pl-1.5 pr-4', !isCompact && 'pt-2')}>
            <ToolButton
                icon="images-outline"
                label="Import"
                disabled={isImporting}
                onPress={onImport}
            />
            <ToolButton
                icon="videocam-outline"
                label="Camera"
                disabled={isImporting}
                onPress={() => openCamera(projectId)}
            />
            <ToolButton icon="settings-outline" label="Settings" onPress={openSettings} />
            <Button
                label="Export"
                icon={isCompact ? undefined : 'arrow-up'}
                disabled={isImporting}
                onPress={() => openExport(projectId)}
                style={tw`ml-auto min-h-11 shrink`}
            />
        </View>
    );
}
