import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { tw } from '@/constants/theme';

import { TRANSITION_MODES } from './transitionModes';

const MODE_EXPLANATIONS = [
    { ...TRANSITION_MODES.flow, text: 'The old colours move with the new clip.' },
    { ...TRANSITION_MODES.stutter, text: 'The first frames hit twice, for a jolt.' },
    { ...TRANSITION_MODES.repeat, text: 'A moment loops and smears further each time.' },
];

/** Fills the space of the controls that Cut does not have. */
export function ModeGuide(): ReactElement {
    return (
        <Panel style={tw`gap-3.5 p-4`}>
            {MODE_EXPLANATIONS.map(({ label, icon, text }) => (
                <View key={label} accessible style={tw`flex-row items-center gap-3.5`}>
                    <Icon name={icon} size={20} color="textMuted" />
                    <View style={tw`flex-1`}>
                        <AppText variant="bodyStrong">{label}</AppText>
                        <AppText variant="small" color="textMuted">
                            {text}
                        </AppText>
                    </View>
                </View>
            ))}
        </Panel>
    );
}
