import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { toast } from 'sonner-native';

import { MOTION_DURATION_MS, tw } from '@/constants/theme';
import type { Project, UnreadableProject } from '@/domain/project';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { DuplicatingTile, ProjectTile, UnreadableTile } from './ProjectTile';

const STAGGER_MS = 40;
const STAGGERED_TILE_COUNT = 6;

const UNREADABLE_DESCRIPTIONS: Record<UnreadableProject['reason'], string> = {
    newerVersion: 'It was saved by a newer Meltframe. Update the app to open it.',
    corrupt: 'Its saved edits are damaged. Its clips stay on this phone, untouched.',
};

export type GridItem =
    | { kind: 'duplicating' }
    | { kind: 'project'; project: Project }
    | { kind: 'unreadable'; project: UnreadableProject };

function explainUnreadable({ id, reason }: UnreadableProject): void {
    toast('This project can’t be opened', { id, description: UNREADABLE_DESCRIPTIONS[reason] });
}

interface ProjectGridProps {
    items: GridItem[];
    paddingBottom: number;
    onShowActions: (project: Project) => void;
}

export function ProjectGrid({
    items,
    paddingBottom,
    onShowActions,
}: ProjectGridProps): ReactElement {
    const now = useCurrentTime();

    function renderTile(item: GridItem): ReactElement {
        switch (item.kind) {
            case 'duplicating':
                return <DuplicatingTile />;
            case 'project':
                return (
                    <ProjectTile project={item.project} now={now} onShowActions={onShowActions} />
                );
            case 'unreadable':
                return (
                    <UnreadableTile
                        project={item.project}
                        onPress={() => explainUnreadable(item.project)}
                    />
                );
        }
    }

    return (
        <FlashList
            data={items}
            numColumns={2}
            keyExtractor={(item) => (item.kind === 'duplicating' ? item.kind : item.project.id)}
            getItemType={(item) => item.kind}
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={tw.style('px-2.5', { paddingBottom })}
            renderItem={({ item, index }) => (
                <Animated.View
                    entering={
                        index < STAGGERED_TILE_COUNT
                            ? FadeInDown.duration(MOTION_DURATION_MS).delay(index * STAGGER_MS)
                            : undefined
                    }
                    style={tw`px-1.5 pb-5`}>
                    {renderTile(item)}
                </Animated.View>
            )}
        />
    );
}
