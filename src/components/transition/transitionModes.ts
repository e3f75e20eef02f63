import type { TransitionMode } from '@mosh-engine';

import type { IconName } from '@/components/ui/Icon';

export const TRANSITION_MODES: Record<
    TransitionMode,
    { value: TransitionMode; label: string; icon: IconName }
> = {
    cut: { value: 'cut', label: 'Cut', icon: 'cut-outline' },
    flow: { value: 'flow', label: 'Flow', icon: 'water' },
    stutter: { value: 'stutter', label: 'Stutter', icon: 'pulse' },
    repeat: { value: 'repeat', label: 'Repeat', icon: 'repeat' },
};
