import dahliaImage from '@assets/images/dahlia.jpg';
import meltImage from '@assets/images/melt.jpg';
import sunsetImage from '@assets/images/sunset.jpg';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { tw } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useScreenSize';

const COMPACT_FAN_STYLE = { marginVertical: -24, transform: [{ scale: 0.75 }] };

function CardFan(): ReactElement {
    const isCompact = useIsCompact();
    const sideStyle = tw`absolute top-6 h-38 w-24 rounded-panel opacity-60`;
    return (
        <View aria-hidden style={[tw`h-46 w-60 items-center`, isCompact && COMPACT_FAN_STYLE]}>
            <Image
                source={sunsetImage}
                style={[sideStyle, { left: 0, transform: [{ rotate: '-10deg' }] }]}
            />
            <Image
                source={dahliaImage}
                style={[sideStyle, { right: 0, transform: [{ rotate: '10deg' }] }]}
            />
            <View style={tw`rounded-[20px] bg-background p-1`}>
                <Image source={meltImage} style={tw`h-44 w-30 rounded-panel`} />
            </View>
        </View>
    );
}

export function NoProjects({ children }: { children: ReactNode }): ReactElement {
    return (
        <View style={tw`flex-1 pb-10`}>
            <EmptyState
                illustration={<CardFan />}
                title="No projects yet"
                message="Two clips are all it takes. Start with your own, or pull the demo apart.">
                {children}
            </EmptyState>
        </View>
    );
}
