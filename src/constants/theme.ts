import { create } from 'twrnc';

export const COLORS = {
    background: '#000000',
    surface: '#141417',
    surfaceRaised: '#232328',
    border: '#34343B',
    text: '#FFFFFF',
    textMuted: '#A1A1AA',
    accent: '#D6FF3D',
    danger: '#FF5A5F',
} as const;

export type ColorName = keyof typeof COLORS;

export const FONTS = {
    heading: 'BricolageGrotesque_700Bold',
    regular: 'Geist_400Regular',
    strong: 'Geist_600SemiBold',
    mono: 'GeistMono_500Medium',
} as const;

export const MOTION_DURATION_MS = 240;
export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET_SIZE = 44;
export const MAX_FONT_SCALE = 1.3;

export const tw = create({
    theme: {
        colors: { ...COLORS, transparent: 'transparent' },
        fontFamily: FONTS,
        fontSize: {
            display: ['34px', '38px'],
            title: ['22px', '28px'],
            large: ['17px', '22px'],
            body: ['15px', '20px'],
            small: ['13px', '18px'],
            caption: ['12px', '16px'],
        },
        extend: { borderRadius: { card: '12px', panel: '16px', sheet: '24px' } },
    },
});
