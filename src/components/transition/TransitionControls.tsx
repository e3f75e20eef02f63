import { TRANSITION_RANGES, type TransitionMode, type TransitionSettings } from '@mosh-engine';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OptionTiles } from '@/components/ui/OptionTiles';
import { Panel } from '@/components/ui/Panel';
import { SliderRow } from '@/components/ui/SliderRow';
import { tw } from '@/constants/theme';
import { formatDuration } from '@/domain/format';

import { ColourControls } from './ColourControls';
import { ModeGuide } from './ModeGuide';
import { TRANSITION_MODES } from './transitionModes';

interface ModeSlider {
    field: keyof typeof TRANSITION_RANGES;
    label: string;
    step: number;
    formatValue: (value: number) => string;
}

const MODE_SLIDERS: Record<Exclude<TransitionMode, 'cut'>, ModeSlider[]> = {
    flow: [{ field: 'flowStrength', label: 'Strength', step: 1, formatValue: String }],
    stutter: [{ field: 'stutterFrames', label: 'Repeated frames', step: 1, formatValue: String }],
    repeat: [
        { field: 'repeatLengthMs', label: 'Length', step: 100, formatValue: formatDuration },
        {
            field: 'repeatCount',
            label: 'Repeats',
            step: 1,
            formatValue: (count) => `× ${count}`,
        },
    ],
};

export interface TransitionControlsProps {
    settings: TransitionSettings;
    onChange: (changes: Partial<TransitionSettings>) => void;
}

export function TransitionControls({ settings, onChange }: TransitionControlsProps): ReactElement {
    return (
        <ScrollView
            alwaysBounceVertical={false}
            indicatorStyle="white"
            style={tw`flex-1`}
            contentContainerStyle={tw`gap-2 px-4`}>
            <OptionTiles
                label="Mode"
                options={Object.values(TRANSITION_MODES)}
                value={settings.mode}
                onChange={(mode) => onChange({ mode })}
                renderIcon={(mode, color) => (
                    <Icon name={TRANSITION_MODES[mode].icon} size={20} color={color} />
                )}
            />
            {settings.mode === 'cut' ? (
                <ModeGuide />
            ) : (
                <>
                    <Panel style={tw`flex-row gap-4 px-4 pt-3`}>
                        {MODE_SLIDERS[settings.mode].map(({ field, ...sliderProps }) => (
                            <SliderRow
                                key={field}
                                {...sliderProps}
                                style={tw`flex-1`}
                                value={settings[field]}
                                range={TRANSITION_RANGES[field]}
                                onCommit={(value) => onChange({ [field]: value })}
                            />
                        ))}
                    </Panel>
                    <ColourControls settings={settings} onChange={onChange} />
                </>
            )}
        </ScrollView>
    );
}
