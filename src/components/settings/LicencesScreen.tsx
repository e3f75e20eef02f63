import licences from '@assets/licences.json';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Divider, Panel } from '@/components/ui/Panel';
import { Screen, useBottomInset } from '@/components/ui/Screen';
import { HeaderTitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { Touchable } from '@/components/ui/Touchable';
import { tw } from '@/constants/theme';

type PackageLicence = (typeof licences)[number];

/** Joins the lines of each paragraph, which licence files wrap wider than a phone. */
function unwrapLines(text: string): string {
    return text.replace(/(\S) *\n *(?=\S)/g, '$1 ');
}

interface LicenceRowProps {
    entry: PackageLicence;
    isExpanded: boolean;
    onToggle: () => void;
}

function LicenceRow({ entry, isExpanded, onToggle }: LicenceRowProps): ReactElement {
    return (
        <View>
            <Touchable
                aria-expanded={isExpanded}
                onPress={onToggle}
                style={tw`flex-row items-center gap-3 py-3`}>
                <View style={tw`flex-1`}>
                    <AppText>{entry.name}</AppText>
                    <AppText variant="monoCaption" color="textMuted">
                        {entry.version} · {entry.licence}
                    </AppText>
                </View>
                <Icon
                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                    size={18}
                    color="textMuted"
                />
            </Touchable>
            {isExpanded && (
                <Panel style={tw`mb-3 p-4`}>
                    <AppText selectable variant="small" color="textMuted">
                        {unwrapLines(entry.text)}
                    </AppText>
                </Panel>
            )}
        </View>
    );
}

export function LicencesScreen(): ReactElement {
    const [expandedEntry, setExpandedEntry] = useState<PackageLicence | null>(null);
    const paddingBottom = useBottomInset();
    return (
        <Screen hasBottomInset={false}>
            <ScreenHeader>
                <HeaderTitle title="Licences" />
            </ScreenHeader>
            <FlashList
                data={licences}
                keyExtractor={({ name, version }) => `${name}@${version}`}
                ItemSeparatorComponent={Divider}
                indicatorStyle="white"
                contentContainerStyle={tw.style('px-4', { paddingBottom })}
                renderItem={({ item }) => (
                    <LicenceRow
                        entry={item}
                        isExpanded={item === expandedEntry}
                        onToggle={() => setExpandedEntry(item === expandedEntry ? null : item)}
                    />
                )}
            />
        </Screen>
    );
}
