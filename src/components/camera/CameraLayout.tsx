import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { tw } from '@/constants/theme';
import { VIEWFINDER_ASPECT_RATIO } from '@/domain/cameraGeometry';
import { getCenterCrop } from '@/domain/geometry';
import { useLayoutSize } from '@/hooks/useLayoutSize';

const MIN_FOOTER_HEIGHT = 60;

interface CameraLayoutProps {
    header: ReactNode;
    controls: ReactNode;
    footer: ReactNode;
    /** The layers of the picture, from back to front. */
    children: ReactNode;
}

/** Shows the whole 9:16 picture. The footer lies below it, or over it on a short screen. */
export function CameraLayout({
    header,
    controls,
    footer,
    children,
}: CameraLayoutProps): ReactElement {
    const [size, handleLayout] = useLayoutSize();
    const { width, height } = getCenterCrop(size, VIEWFINDER_ASPECT_RATIO);
    const footerHeight = Math.max(MIN_FOOTER_HEIGHT, size.height - height);
    return (
        <View onLayout={handleLayout} style={tw`flex-1 items-center`}>
            {width > 0 && (
                <View style={[tw`flex-1 justify-between`, { width }]}>
                    <View
                        style={[
                            tw`absolute top-0 overflow-hidden rounded-panel bg-surface`,
                            { width, height },
                        ]}>
                        {children}
                    </View>
                    {header}
                    <View>
                        <View style={tw`items-center gap-4 pb-5`}>{controls}</View>
                        <View
                            style={[
                                tw`justify-center bg-background/80`,
                                { minHeight: footerHeight },
                            ]}>
                            {footer}
                        </View>
                    </View>
                </View>
            )}
        </View>
    );
}
