import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { useBottomInset } from '@/components/ui/Screen';
import { tw } from '@/constants/theme';
import { useStores } from '@/hooks/useApp';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSettings } from '@/hooks/useSettings';
import { openEditor, openProjects } from '@/utils/navigation';

import { IntroPager } from './IntroPager';

export function IntroScreen(): ReactElement {
    const { projects } = useStores();
    const navigation = useNavigation();
    const [, updateSettings] = useSettings();
    const topInset = useSafeAreaInsets().top;
    const paddingBottom = useBottomInset();

    function finishIntro(): void {
        updateSettings({ introSeen: true });
        openProjects();
    }

    const demoCreation = useAsyncAction('The demo wasn’t copied', async () => {
        const project = await projects.createDemoProject();
        if (!navigation.isFocused()) return;
        finishIntro();
        openEditor(project.id);
    });

    return (
        <View style={[tw`flex-1 bg-background`, { paddingBottom }]}>
            <IntroPager />
            <View style={[tw`absolute left-6 flex-row items-center gap-2`, { top: topInset + 12 }]}>
                <Logo size={24} color="text" />
                <AppText variant="title">Meltframe</AppText>
            </View>
            <View style={tw`px-6`}>
                <Button
                    label={demoCreation.isRunning ? 'Copying demo…' : 'Try a demo'}
                    isBusy={demoCreation.isRunning}
                    onPress={demoCreation.run}
                />
                <Button
                    label="Skip"
                    variant="plain"
                    disabled={demoCreation.isRunning}
                    onPress={finishIntro}
                    style={tw`mt-1 min-h-11`}
                />
            </View>
        </View>
    );
}
