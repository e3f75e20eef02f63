import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { tw } from '@/constants/theme';

export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
    return <View style={[tw`rounded-panel bg-surface`, style]} {...viewProps} />;
}

export function Divider(): ReactElement {
    return <View style={tw`h-px bg-surfaceRaised`} />;
}
