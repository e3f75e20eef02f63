import { TRANSITION_RANGES } from '@mosh-engine';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider, Panel } from '@/components/ui/Panel';
import { SliderRow } from '@/components/ui/SliderRow';
import { Touchable } from '@/components/ui/Touchable';
import { tw } from '@/constants/theme';
import { formatDuration } from '@/domain/format';

import type { TransitionControlsProps } from './TransitionControls';

interface RadioRowProps {
    label: string;
    isSelected: boolean;
    onPress: () => void;
}

function RadioRow({ label, isSelected, onPress }: RadioRowProps): ReactElement {
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            style={tw`min-h-11 shrink flex-row items-center gap-3`}>
            <View
                style={tw.style(
                    'size-5.5 rounded-full',
                    isSelected ? 'border-[7px] border-accent' : 'border border-textMuted',
                )}
            />
            <AppText style={tw`shrink`}>{label}</AppText>
        </Touchable>
    );
}

export function ColourControls({ settings, onChange }: TransitionControlsProps): ReactElement {
    const isReturning = settings.colourMode === 'returnPicture';
    const returnOption = (
        <RadioRow
            label="Let picture return"
            isSelected={isReturning}
            onPress={() => onChange({ colourMode: 'returnPicture' })}
        />
    );
    return (
        <Panel role="radiogroup" aria-label="Colour">
            <View style={tw`px-4`}>
                <RadioRow
                    label="Keep previous colours"
                    isSelected={!isReturning}
                    onPress={() => onChange({ colourMode: 'keepPrevious' })}
                />
            </View>
            <Divider />
            <View style={tw`px-4`}>
                {isReturning ? (
                    <SliderRow
                        heading={returnOption}
                        label="Return after"
                        value={settings.returnAfterMs}
                        range={TRANSITION_RANGES.returnAfterMs}
                        step={100}
                        formatValue={(returnAfterMs) => `after ${formatDuration(returnAfterMs)}`}
                        onCommit={(returnAfterMs) => onChange({ returnAfterMs })}
                    />
                ) : (
                    returnOption
                )}
            </View>
        </Panel>
    );
}
