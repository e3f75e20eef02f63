import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { COLORS, MOTION_DURATION_MS, tw } from '@/constants/theme';
import { getTransitionSettings, moveClip } from '@/domain/edits';
import type { Project } from '@/domain/project';
import { useProjectEdits } from '@/hooks/useProjectEdits';
import { useIsCompact } from '@/hooks/useScreenSize';
import { playHaptic } from '@/services/haptics';
import type { SelectionStore } from '@/stores/selectionStore';

import { ClipCard, DRAG_DELAY_MS } from './ClipCard';
import { TransitionBadge } from './TransitionBadge';

const CARD_WIDTH = 92;
const CARD_GAP = 12;

interface ClipStripProps {
    project: Project;
    selection: SelectionStore;
    isImporting: boolean;
}

export function ClipStrip({ project, selection, isImporting }: ClipStripProps): ReactElement {
    const { editProject } = useProjectEdits(project.id);
    const scrollRef = useAnimatedRef<Animated.ScrollView>();
    const contentWidth = useRef(Infinity);
    const isFirstImport = useRef(isImporting);
    const [isDragging, setIsDragging] = useState(false);
    const [failedMoveCount, setFailedMoveCount] = useState(0);
    const cardSize = { width: CARD_WIDTH, height: useIsCompact() ? 84 : 100 };

    // The import that fills an empty project leaves the strip at its first card.
    useEffect(() => {
        if (!isImporting) isFirstImport.current = false;
    }, [isImporting]);

    function handleDragStart(): void {
        playHaptic('impact');
        setIsDragging(true);
    }

    function handleDragEnd({ key, toIndex }: { key: string; toIndex: number }): void {
        playHaptic('impact');
        setIsDragging(false);
        const isSaved = editProject((current) => moveClip(current, key, toIndex));
        // The grid keeps the dragged order; a new key resets it to the saved one.
        if (!isSaved) setFailedMoveCount((count) => count + 1);
    }

    function scrollToAddedCard(width: number): void {
        if (width === 0) return;
        if (width > contentWidth.current && !isFirstImport.current)
            scrollRef.current?.scrollToEnd();
        contentWidth.current = width;
    }

    return (
        <Animated.ScrollView
            ref={scrollRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            onContentSizeChange={scrollToAddedCard}
            style={tw`-mt-1.5 shrink-0 grow-0`}
            contentContainerStyle={[tw`px-4 py-1.5`, { gap: CARD_GAP }]}>
            <View
                style={{
                    width: project.clips.length * (CARD_WIDTH + CARD_GAP) - CARD_GAP,
                    height: cardSize.height,
                }}>
                <Sortable.Grid
                    key={failedMoveCount}
                    data={project.clips}
                    rows={1}
                    rowHeight={cardSize.height}
                    columnGap={CARD_GAP}
                    scrollableRef={scrollRef}
                    autoScrollDirection="horizontal"
                    overDrag="horizontal"
                    dragActivationDelay={DRAG_DELAY_MS}
                    activationAnimationDuration={MOTION_DURATION_MS}
                    dropAnimationDuration={MOTION_DURATION_MS}
                    onDragStart={handleDragStart}
                    onDragEnd={handleDragEnd}
                    renderItem={({ item: clip }) => (
                        <ClipCard clip={clip} size={cardSize} selection={selection} />
                    )}
                />
                {!isDragging &&
                    project.clips
                        .slice(1)
                        .map((clip) => (
                            <TransitionBadge
                                key={clip.id}
                                clip={clip}
                                mode={getTransitionSettings(project, clip.id).mode}
                                centerX={clip.order * (CARD_WIDTH + CARD_GAP) - CARD_GAP / 2}
                            />
                        ))}
            </View>
            {isImporting && (
                <View style={[tw`items-center justify-center rounded-card bg-surface`, cardSize]}>
                    <ActivityIndicator aria-label="Importing" color={COLORS.text} />
                </View>
            )}
        </Animated.ScrollView>
    );
}
