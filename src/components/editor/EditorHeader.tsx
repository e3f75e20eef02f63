import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { HeaderTitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { Touchable } from '@/components/ui/Touchable';
import { tw } from '@/constants/theme';
import { ASPECTS } from '@/domain/exportSettings';
import { formatCount } from '@/domain/format';
import type { Project } from '@/domain/project';
import { useStores } from '@/hooks/useApp';
import { useProjectEdits } from '@/hooks/useProjectEdits';

import { FormatSheet } from './FormatSheet';

export function EditorHeader({ project }: { project: Project }): ReactElement {
    const history = useStore(useStores().editor, (state) => state.histories[project.id]);
    const { undoEdit, redoEdit } = useProjectEdits(project.id);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const subtitle = `${formatCount(project.clips.length, 'clip')} · ${ASPECTS[project.exportAspect].ratioLabel}`;

    return (
        <>
            <ScreenHeader
                hasWideActions
                actions={
                    <>
                        <IconButton
                            icon="arrow-undo-outline"
                            label="Undo"
                            disabled={!history?.undoStack.length}
                            onPress={undoEdit}
                        />
                        <IconButton
                            icon="arrow-redo-outline"
                            label="Redo"
                            disabled={!history?.redoStack.length}
                            onPress={redoEdit}
                        />
                    </>
                }>
                <Touchable
                    aria-label={`${project.name}, ${subtitle}. Aspect and quality`}
                    onPress={() => setIsSheetOpen(true)}
                    style={tw`min-h-11 justify-center`}>
                    <HeaderTitle title={project.name} />
                    <View style={tw`flex-row items-center justify-center gap-1`}>
                        <AppText variant="caption" color="textMuted" numberOfLines={1}>
                            {subtitle}
                        </AppText>
                        <Icon name="chevron-down" size={12} color="textMuted" />
                    </View>
                </Touchable>
            </ScreenHeader>
            {isSheetOpen && (
                <FormatSheet project={project} onFinished={() => setIsSheetOpen(false)} />
            )}
        </>
    );
}
