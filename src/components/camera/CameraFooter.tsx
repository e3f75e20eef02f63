import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MediaImage } from '@/components/ui/MediaImage';
import { tw } from '@/constants/theme';
import type { Clip, Project } from '@/domain/project';
import { useIsCompact } from '@/hooks/useScreenSize';
import { useSequence } from '@/hooks/useSequence';
import type { CameraLens } from '@/services/cameraTypes';

interface CameraFooterProps {
    project: Project;
    guideClip: Clip | undefined;
    lens: CameraLens;
    disabled: boolean;
    onFlipLens: () => void;
}

export function CameraFooter({
    project,
    guideClip,
    lens,
    disabled,
    onFlipLens,
}: CameraFooterProps): ReactElement {
    const thumbnailCount = useIsCompact() ? 2 : 3;
    const latestClips = useSequence(project).clips.slice(-thumbnailCount);
    const thumbnailStyle = tw`h-12 w-9 overflow-hidden rounded-lg`;

    function describeGuide(): string {
        if (guideClip) return `Line up with clip\u00A0${guideClip.order + 1}`;
        return latestClips.length > 0
            ? 'The guide isn’t ready'
            : 'Guides appear after your first clip';
    }

    return (
        <View style={tw`flex-row items-center gap-2 px-4`}>
            <View
                style={tw.style('flex-1 flex-row items-center gap-1.5', disabled && 'opacity-35')}>
                {latestClips.length === 0 && (
                    <View style={[thumbnailStyle, tw`border border-dashed border-textMuted/60`]} />
                )}
                {latestClips.map((clip) => (
                    <View key={clip.id} testID="latest-clip" style={thumbnailStyle}>
                        <MediaImage path={clip.lastFramePath} style={tw`flex-1`} />
                        {clip.id === guideClip?.id && (
                            <View style={tw`absolute inset-0 rounded-lg border-2 border-text`} />
                        )}
                    </View>
                ))}
                <AppText
                    accessibilityLiveRegion="polite"
                    variant="small"
                    color="textMuted"
                    style={tw`ml-1.5 flex-1`}>
                    {describeGuide()}
                </AppText>
            </View>
            <IconButton
                icon="camera-reverse-outline"
                label={lens === 'back' ? 'Switch to front camera' : 'Switch to back camera'}
                iconSize={22}
                disabled={disabled}
                onPress={onFlipLens}
                style={tw`bg-surfaceRaised`}
            />
        </View>
    );
}
