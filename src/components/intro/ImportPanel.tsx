import dahliaImage from '@assets/images/dahlia.jpg';
import marbleImage from '@assets/images/marble.jpg';
import ridgesImage from '@assets/images/ridges.jpg';
import sunsetImage from '@assets/images/sunset.jpg';
import {
    Canvas,
    Group,
    ImageShader,
    RoundedRect,
    type SkImage,
    useImage,
} from '@shopify/react-native-skia';
import { compact, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { useLoopProgress } from '@/hooks/useLoopProgress';

import { IntroPanel, type PanelProps } from './IntroPanel';

const COLUMN_COUNT = 4;
const IMAGE_COUNT = 4;
/** Enough cards to cover the panel while a column travels by IMAGE_COUNT cards. */
const ROW_INDICES = range(-1, IMAGE_COUNT + 4);
const CARD_GAP = 10;
const TILT_RADIANS = 0.17;
const LOOP_DURATION_MS = 36_000;

interface CardColumnProps {
    images: SkImage[];
    columnIndex: number;
    cardWidth: number;
    progress: SharedValue<number>;
}

function CardColumn({ images, columnIndex, cardWidth, progress }: CardColumnProps): ReactElement {
    const cardHeight = cardWidth * 1.5;
    const rowHeight = cardHeight + CARD_GAP;
    const x = (columnIndex - 0.3) * (cardWidth + CARD_GAP);
    const transform = useDerivedValue(() => {
        const fraction = columnIndex % 2 === 0 ? progress.get() : 1 - progress.get();
        return [{ translateY: -(fraction * IMAGE_COUNT + (columnIndex % 2) / 2) * rowHeight }];
    });
    return (
        <Group transform={transform}>
            {ROW_INDICES.map((rowIndex) => {
                const rect = { x, y: rowIndex * rowHeight, width: cardWidth, height: cardHeight };
                const image = images.at((rowIndex + 2 * columnIndex) % IMAGE_COUNT) ?? null;
                return (
                    <RoundedRect key={rowIndex} {...rect} r={16}>
                        <ImageShader image={image} rect={rect} fit="cover" />
                    </RoundedRect>
                );
            })}
        </Group>
    );
}

export function ImportPanel({ size, isAnimated }: PanelProps): ReactElement {
    const progress = useLoopProgress(LOOP_DURATION_MS, isAnimated);
    const images = compact([
        useImage(sunsetImage),
        useImage(marbleImage),
        useImage(dahliaImage),
        useImage(ridgesImage),
    ]);
    const artwork = (
        <Canvas style={size}>
            <Group transform={[{ rotate: TILT_RADIANS }]}>
                {images.length === IMAGE_COUNT &&
                    range(COLUMN_COUNT).map((columnIndex) => (
                        <CardColumn
                            key={columnIndex}
                            images={images}
                            columnIndex={columnIndex}
                            cardWidth={size.width * 0.38}
                            progress={progress}
                        />
                    ))}
            </Group>
        </Canvas>
    );
    return (
        <IntroPanel
            size={size}
            artwork={artwork}
            title={'Start with\nyour own clips'}
            message="Import videos from your gallery, or shoot and line them up right here."
        />
    );
}
