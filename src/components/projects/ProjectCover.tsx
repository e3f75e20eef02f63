import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MediaImage } from '@/components/ui/MediaImage';
import { MOTION_DURATION_MS, tw } from '@/constants/theme';
import { getCoverPath, type Project } from '@/domain/project';

interface CoverFrameProps {
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

export function CoverFrame({ style, children }: CoverFrameProps): ReactElement {
    return (
        <View
            style={[
                tw`aspect-4/5 items-center justify-center overflow-hidden rounded-panel bg-surface`,
                style,
            ]}>
            {children}
        </View>
    );
}

/** Fills a CoverFrame. */
export function ProjectCover({ project }: { project: Project }): ReactElement {
    const coverPath = getCoverPath(project);
    if (!coverPath) return <Icon name="film-outline" size={28} color="textMuted" />;
    return (
        <MediaImage
            path={coverPath}
            recyclingKey={project.id}
            transition={MOTION_DURATION_MS}
            style={tw`absolute inset-0`}
        />
    );
}
