import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Divider } from '@/components/ui/Panel';
import { Screen, useBottomInset } from '@/components/ui/Screen';
import { HeaderTitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { APP_VERSION } from '@/constants/app';
import { tw } from '@/constants/theme';
import { PRESET_BITRATES_MBPS, QUALITY_OPTIONS } from '@/domain/exportSettings';
import { useSettings } from '@/hooks/useSettings';

import { CacheRow } from './CacheRow';
import { SettingsSection } from './SettingsSection';

function LinkRow({
    icon,
    label,
    href,
}: {
    icon: IconName;
    label: string;
    href: Href;
}): ReactElement {
    return (
        <Touchable
            onPress={() => router.navigate(href)}
            style={tw`min-h-14 flex-row items-center gap-3 px-4 py-2`}>
            <Icon name={icon} />
            <AppText style={tw`flex-1`}>{label}</AppText>
            <Icon name="chevron-forward" size={18} color="textMuted" />
        </Touchable>
    );
}

export function SettingsScreen(): ReactElement {
    const [{ defaultQuality }, updateSettings] = useSettings();
    const paddingBottom = useBottomInset();
    return (
        <Screen hasBottomInset={false}>
            <ScreenHeader>
                <HeaderTitle title="Settings" />
            </ScreenHeader>
            <ScrollView
                indicatorStyle="white"
                contentContainerStyle={[tw`grow gap-5 px-4 pt-3`, { paddingBottom }]}>
                <SettingsSection title="Default export quality">
                    <View style={tw`gap-2 px-4 py-3`}>
                        <SegmentedControl
                            label="Default export quality"
                            options={QUALITY_OPTIONS}
                            value={defaultQuality}
                            onChange={(quality) => updateSettings({ defaultQuality: quality })}
                            style={tw`bg-background`}
                        />
                        <AppText variant="small" color="textMuted">
                            New projects start at {PRESET_BITRATES_MBPS[defaultQuality]} Mbps.
                        </AppText>
                    </View>
                </SettingsSection>
                <SettingsSection title="Storage" footer="Your projects and clips are kept.">
                    <CacheRow />
                </SettingsSection>
                <SettingsSection title="About">
                    <LinkRow icon="play-circle-outline" label="Replay intro" href="/intro" />
                    <Divider />
                    <LinkRow
                        icon="document-text-outline"
                        label="Open-source licences"
                        href="/settings/licences"
                    />
                </SettingsSection>
                <SettingsSection title="Privacy">
                    <View accessible style={tw`flex-row gap-3 p-4`}>
                        <Icon name="lock-closed-outline" />
                        <View style={tw`flex-1 gap-1`}>
                            <AppText variant="bodyStrong">Everything stays on this phone</AppText>
                            <AppText variant="small" color="textMuted">
                                Meltframe has no account and collects nothing. A video leaves only
                                when you share it. Projects aren’t in your phone’s backup, so export
                                what you want to keep.
                            </AppText>
                        </View>
                    </View>
                </SettingsSection>
                <View style={tw`mt-auto items-center gap-1.5`}>
                    <Logo size={28} color="accent" />
                    <AppText variant="caption" color="textMuted">
                        Meltframe {APP_VERSION}
                    </AppText>
                </View>
            </ScrollView>
        </Screen>
    );
}
