import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { type ColorName, COLORS } from '@/constants/theme';

const LOGO_PATH =
    'M12 4h24a8 8 0 0 1 8 8v24a4 4 0 0 1-8 0V28a4 4 0 0 0-8 0v14a4 4 0 0 1-8 0V24a4 4 0 0 0-8 0v8a4 4 0 0 1-8 0V12a8 8 0 0 1 8-8z';

export function Logo({ size, color }: { size: number; color: ColorName }): ReactElement {
    return (
        <Svg width={size} height={size} viewBox="0 0 48 48">
            <Path d={LOGO_PATH} fill={COLORS[color]} />
        </Svg>
    );
}
