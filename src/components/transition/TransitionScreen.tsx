import type { TransitionSettings } from '@mosh-engine';
import type { ReactElement } from 'react';
import { toast } from 'sonner-native';

import type { ClipScreenProps } from '@/components/app/ClipRoute';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { AppText } from '@/components/ui/AppText';
import { EmptyState, IconTile } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { HeaderTitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { Touchable } from '@/components/ui/Touchable';
import { tw } from '@/constants/theme';
import { getTransitionSettings, setAllTransitions, updateTransition } from '@/domain/edits';
import { describeExcessDuration, isRenderable } from '@/domain/sequence';
import { findJoin } from '@/domain/transitionPreview';
import { useProjectEdits } from '@/hooks/useProjectEdits';
import { useSequence } from '@/hooks/useSequence';

import { TransitionControls } from './TransitionControls';
import { TransitionPlayer } from './TransitionPlayer';

export function TransitionScreen({ project, clip }: ClipScreenProps): ReactElement {
    const sequence = useSequence(project);
    const { editProject } = useProjectEdits(project.id);
    const settings = getTransitionSettings(project, clip.id);
    const join = findJoin(sequence, clip.id);
    const joinCount = project.clips.length - 1;

    function changeSettings(changes: Partial<TransitionSettings>): void {
        editProject((current) => updateTransition(current, clip.id, changes));
    }

    function applyToAll(): void {
        const isSaved = editProject((current) => setAllTransitions(current, settings));
        if (isSaved) toast.success(`Applied to all ${joinCount} transitions`, { duration: 2000 });
    }

    if (clip.order === 0) return <NotFoundScreen />;

    if (!join || !isRenderable(sequence)) {
        return (
            <Screen>
                <ScreenHeader>
                    <HeaderTitle title="Transition" />
                </ScreenHeader>
                <EmptyState
                    illustration={
                        <IconTile icon={join ? 'time-outline' : 'alert-circle-outline'} />
                    }
                    title={join ? 'Too long to melt' : 'Missing source'}
                    message={
                        join
                            ? describeExcessDuration(sequence)
                            : 'A transition needs a video on each side, and one of them is no longer on this phone.'
                    }
                />
            </Screen>
        );
    }

    return (
        <Screen>
            <ScreenHeader
                hasWideActions
                actions={
                    joinCount > 1 && (
                        <Touchable onPress={applyToAll} style={tw`min-h-11 justify-center pr-2.5`}>
                            <AppText variant="smallStrong" maxFontSizeMultiplier={1}>
                                Apply to all
                            </AppText>
                        </Touchable>
                    )
                }>
                <HeaderTitle
                    title="Transition"
                    subtitle={`Clip ${join.fromClip.order + 1} into clip ${clip.order + 1}`}
                />
            </ScreenHeader>
            <TransitionPlayer sequence={sequence} join={join}>
                <TransitionControls settings={settings} onChange={changeSettings} />
            </TransitionPlayer>
        </Screen>
    );
}
