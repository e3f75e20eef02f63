import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { tw } from '@/constants/theme';
import { formatBytes } from '@/domain/format';
import { useServices } from '@/hooks/useApp';
import { clearCache, getCacheBytes } from '@/storage/cache';
import { reportErrors } from '@/utils/reportErrors';

export function CacheRow(): ReactElement {
    const services = useServices();
    const [cacheBytes, setCacheBytes] = useState(() => getCacheBytes(services));

    function handleClear(): void {
        reportErrors('The cache wasn’t cleared', () => clearCache(services));
        setCacheBytes(getCacheBytes(services));
    }

    return (
        <View style={tw`flex-row items-center gap-3 px-4 py-3.5`}>
            <Icon name="albums-outline" />
            <View accessible style={tw`flex-1`}>
                <AppText>Cache</AppText>
                <AppText variant="monoSmall" color="textMuted">
                    {cacheBytes === 0 ? 'Empty' : formatBytes(cacheBytes)}
                </AppText>
            </View>
            <Button
                label="Clear cache"
                variant="secondary"
                isSmall
                disabled={cacheBytes === 0}
                onPress={handleClear}
            />
        </View>
    );
}
