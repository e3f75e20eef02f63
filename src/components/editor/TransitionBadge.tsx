import type { TransitionMode } from '@mosh-engine';
import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { TRANSITION_MODES } from '@/components/transition/transitionModes';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MOTION_DURATION_MS, tw } from '@/constants/theme';
import type { Clip } from '@/domain/project';
import { openTransition } from '@/utils/navigation';

const BADGE_WIDTH = 50;

interface TransitionBadgeProps {
    /** The incoming clip. */
    clip: Clip;
    mode: TransitionMode;
    centerX: number;
}

export function TransitionBadge({ clip, mode, centerX }: TransitionBadgeProps): ReactElement {
    const { label, icon } = TRANSITION_MODES[mode];
    const color = mode === 'cut' ? 'text' : 'background';
    return (
        <Animated.View
            entering={FadeIn.duration(MOTION_DURATION_MS)}
            style={[
                tw`absolute top-1/2 -mt-6.5`,
                { left: centerX - BADGE_WIDTH / 2, width: BADGE_WIDTH },
            ]}>
            <Touchable
                aria-label={`Transition into clip ${clip.order + 1}: ${label}`}
                onPress={() => openTransition(clip.projectId, clip.id)}
                style={tw.style(
                    'h-11 items-center justify-center rounded-[14px] border-[3px] border-background',
                    mode === 'cut' ? 'bg-border' : 'bg-accent',
                )}>
                <Icon name={icon} size={15} color={color} />
                <AppText
                    variant="captionStrong"
                    color={color}
                    maxFontSizeMultiplier={1}
                    style={tw`text-[11px] leading-[14px]`}>
                    {label}
                </AppText>
            </Touchable>
        </Animated.View>
    );
}
