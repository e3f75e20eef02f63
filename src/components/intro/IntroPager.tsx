import { type ReactElement, useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { MOTION_DURATION_MS, tw } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { ExportPanel } from './ExportPanel';
import { ImportPanel } from './ImportPanel';
import { MoshPanel } from './MoshPanel';

const PAGES = [ImportPanel, MoshPanel, ExportPanel];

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
        const x = ((pageIndex + 1) % PAGES.length) * size.width;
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
                    PAGES.map((Page, index) => (
                        <Page
                            key={index}
                            size={size}
                            isAnimated={index === pageIndex && !isMotionReduced}
                        />
                    ))}
            </ScrollView>
            <Pressable
                role="button"
                aria-label={`Page ${pageIndex + 1} of ${PAGES.length}. Next page`}
                onPress={showNextPage}
                style={tw`h-11 flex-row items-center gap-1.5 px-6`}>
                {PAGES.map((_, index) => (
                    <PageDot key={index} isCurrent={index === pageIndex} />
                ))}
                {pageIndex < PAGES.length - 1 && (
                    <View style={tw`ml-auto`}>
                        <Icon name="arrow-forward" />
                    </View>
                )}
            </Pressable>
        </>
    );
}
