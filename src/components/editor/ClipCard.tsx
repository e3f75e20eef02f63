import { getTrimmedDurationMs } from '@mosh-engine';
import { compact, noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { DurationTag } from '@/components/ui/DurationTag';
import { Icon } from '@/components/ui/Icon';
import { MediaImage } from '@/components/ui/MediaImage';
import { Touchable } from '@/components/ui/Touchable';
import { tw } from '@/constants/theme';
import { moveClip } from '@/domain/edits';
import { formatDuration } from '@/domain/format';
import type { Size } from '@/domain/geometry';
import type { Clip } from '@/domain/project';
import { useProjectEdits } from '@/hooks/useProjectEdits';
import { useIsClipMissing } from '@/hooks/useSequence';
import type { SelectionStore } from '@/stores/selectionStore';
import { openClipDetail } from '@/utils/navigation';

export const DRAG_DELAY_MS = 250;

const MOVE_ACTIONS = [
    { name: 'moveEarlier', label: 'Move earlier' },
    { name: 'moveLater', label: 'Move later' },
];

interface ClipCardProps {
    clip: Clip;
    size: Size;
    selection: SelectionStore;
}

export function ClipCard({ clip, size, selection }: ClipCardProps): ReactElement {
    const { editProject } = useProjectEdits(clip.projectId);
    const isMissing = useIsClipMissing(clip);
    const isSelected = useStore(selection, ({ clipId }) =>
        clipId === null ? clip.order === 0 : clipId === clip.id,
    );
    const duration = formatDuration(getTrimmedDurationMs(clip));
    const labelParts = [
        `Clip ${clip.order + 1}`,
        isMissing ? 'Missing source' : duration,
        clip.isHdr && 'HDR converted',
    ];

    function openClip(): void {
        selection.setState({ clipId: clip.id });
        openClipDetail(clip.projectId, clip.id);
    }

    function handleMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
        const toIndex = clip.order + (nativeEvent.actionName === 'moveLater' ? 1 : -1);
        editProject((project) => moveClip(project, clip.id, toIndex));
    }

    return (
        <Touchable
            aria-label={compact(labelParts).join(', ')}
            aria-selected={isSelected}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={handleMoveAction}
            onPress={openClip}
            // A hold starts a drag, and must not also open the clip on release.
            onLongPress={noop}
            delayLongPress={DRAG_DELAY_MS}
            // A dimmed card would be translucent as it lifts.
            pressedStyle={tw`scale-95`}
            style={size}>
            {isSelected && (
                <View style={tw`absolute -inset-1 rounded-panel border-2 border-text`} />
            )}
            {isMissing ? (
                <View
                    style={tw`flex-1 items-center justify-center gap-0.5 rounded-card border border-border bg-surface px-4`}>
                    <Icon name="alert-circle" size={18} color="danger" />
                    <AppText variant="caption" maxFontSizeMultiplier={1.1} style={tw`text-center`}>
                        Missing source
                    </AppText>
                </View>
            ) : (
                <View style={tw`flex-1 overflow-hidden rounded-card`}>
                    <MediaImage path={clip.thumbnailPath} style={tw`absolute inset-0`} />
                    {clip.isHdr && (
                        <AppText
                            variant="caption"
                            maxFontSizeMultiplier={1}
                            style={tw`bg-background/70 py-px text-center text-[11px]`}>
                            HDR converted
                        </AppText>
                    )}
                    <DurationTag text={duration.replace(' ', '')} style={tw`bottom-1 right-1`} />
                </View>
            )}
        </Touchable>
    );
}
