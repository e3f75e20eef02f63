import { FilterMode, Image, type SkImage } from '@shopify/react-native-skia';
import { mapValues } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';

import { type DeviceRotationDeg, getGuideSize } from '@/domain/cameraGeometry';
import type { Size } from '@/domain/geometry';

import { createEdgeMap, MAX_ANALYSIS_SIZE } from './edgeMap';

export interface GuideOptions {
    mode: 'outline' | 'ghost';
    ghostOpacity: number;
    exportRatio: number;
    rotationDeg: DeviceRotationDeg;
}

interface GuideDrawingProps extends GuideOptions {
    frame: SkImage;
    viewfinderSize: Size;
}

/** The content of the guide's Skia canvas. */
export function GuideDrawing({
    frame,
    viewfinderSize,
    mode,
    ghostOpacity,
    exportRatio,
    rotationDeg,
}: GuideDrawingProps): ReactElement {
    const image = useMemo(() => {
        if (mode === 'ghost') return frame;
        const analysisSize = getGuideSize(MAX_ANALYSIS_SIZE, exportRatio, rotationDeg);
        return createEdgeMap(frame, mapValues(analysisSize, Math.round));
    }, [exportRatio, frame, mode, rotationDeg]);
    const { width, height } = getGuideSize(viewfinderSize, exportRatio, rotationDeg);
    return (
        <Image
            image={image}
            fit="cover"
            rect={{ x: -width / 2, y: -height / 2, width, height }}
            transform={[
                { translateX: viewfinderSize.width / 2 },
                { translateY: viewfinderSize.height / 2 },
                { rotate: (rotationDeg * Math.PI) / 180 },
            ]}
            opacity={mode === 'ghost' ? ghostOpacity : 1}
            sampling={{ filter: FilterMode.Linear }}
        />
    );
}
