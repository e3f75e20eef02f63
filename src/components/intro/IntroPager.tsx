import { type ReactElement, useRef, useState } from 'react';
import { Pressable, ScrollView } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, tw } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { ExportPanel } from './ExportPanel';
import { ImportPanel } from './ImportPanel';
import { MoshPanel } from './MoshPanel';

const PANELS = [ImportPanel, MoshPanel, ExportPanel];

function PageDot({ isCurrent }: { isCurrent: boolean }): ReactElement {
    const dotStyle = useAnimatedStyle(() => ({
        width: withTiming(isCurrent ? 24 : 8, { duration: MOTION_DURATION_MS }),
        opacity: withTiming(isCurrent ? 1 : 0.3, { duration: MOTION_DURATION_MS }),
    }));
    return <Animated.View style={[tw`h-2 rounded-full bg-text`, dotStyle]} />;
}

export function IntroPager(): ReactElement {
    const [size, handleLayout] = useLayoutSize();
    const [pageIndex, setPageIndex] = useState(0);
    const scrollRef = useRef<ScrollView>(null);
    const isMotionReduced = useReducedMotion();

    function showNextPage(): void {
        const x = ((pageIndex + 1) % PANELS.length) * size.width;
        scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
    }

    return (
        <>
            <ScrollView
                ref={scrollRef}
                horizontal
                pagingEnabled
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={32}
                onLayout={handleLayout}
                onScroll={({ nativeEvent }) =>
                    setPageIndex(Math.round(nativeEvent.contentOffset.x / size.width))
                }
                style={tw`flex-1`}>
                {size.width > 0 &&
                    PANELS.map((Panel, index) => (
                        <Panel
                            key={index}
                            size={size}
                            isAnimated={index === pageIndex && !isMotionReduced}
                        />
                    ))}
            </ScrollView>
            <Pressable
                role="button"
                aria-label={`Page ${pageIndex + 1} of ${PANELS.length}. Next page`}
                onPress={showNextPage}
                style={tw`h-11 flex-row items-center gap-1.5 self-start px-6`}>
                {PANELS.map((_, index) => (
                    <PageDot key={index} isCurrent={index === pageIndex} />
                ))}
            </Pressable>
        </>
    );
}
