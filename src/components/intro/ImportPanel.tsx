import dahliaImage from '@assets/images/dahlia.jpg';
import marbleImage from '@assets/images/marble.jpg';
import ridgesImage from '@assets/images/ridges.jpg';
import sunsetImage from '@assets/images/sunset.jpg';
import { Image } from 'expo-image';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';

import { tw } from '@/constants/theme';

import { IntroPanel, type PanelProps } from './IntroPanel';

const SLIDE_TIMING = { duration: 2400, easing: Easing.out(Easing.cubic) };

/** Offsets are in card widths. */
const COLUMNS = [
    {
        images: [dahliaImage, marbleImage, ridgesImage, dahliaImage],
        startOffset: -1.3,
        endOffset: -0.6,
    },
    {
        images: [ridgesImage, sunsetImage, marbleImage, sunsetImage],
        startOffset: 0.1,
        endOffset: -0.5,
    },
    {
        images: [marbleImage, dahliaImage, ridgesImage, marbleImage],
        startOffset: -1.9,
        endOffset: -1.1,
    },
];

type CardColumnProps = (typeof COLUMNS)[number] & { cardWidth: number; isAnimated: boolean };

function CardColumn({
    images,
    startOffset,
    endOffset,
    cardWidth,
    isAnimated,
}: CardColumnProps): ReactElement {
    const offset = useSharedValue(startOffset);
    const slideStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: offset.get() * cardWidth }],
    }));

    useEffect(() => {
        offset.set(withTiming(isAnimated ? endOffset : startOffset, SLIDE_TIMING));
    }, [endOffset, isAnimated, offset, startOffset]);

    return (
        <Animated.View style={[tw`gap-2.5`, slideStyle]}>
            {images.map((image, index) => (
                <Image
                    key={index}
                    source={image}
                    style={[tw`rounded-panel`, { width: cardWidth, height: cardWidth * 1.5 }]}
                />
            ))}
        </Animated.View>
    );
}

export function ImportPanel({ size, isAnimated }: PanelProps): ReactElement {
    const artwork = (
        <View
            style={[
                tw`flex-1 flex-row items-start justify-center gap-2.5`,
                { transform: [{ rotate: '9deg' }] },
            ]}>
            {COLUMNS.map((column, index) => (
                <CardColumn
                    key={index}
                    {...column}
                    cardWidth={size.width * 0.42}
                    isAnimated={isAnimated}
                />
            ))}
        </View>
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
