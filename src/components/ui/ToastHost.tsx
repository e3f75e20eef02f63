import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { MAX_FONT_SCALE, tw } from '@/constants/theme';

import { TEXT_STYLES } from './AppText';
import { Icon } from './Icon';

/** Toasts appear below the header, where they cover the picture and no control. */
const HEADER_CLEARANCE = 60;

export function ToastHost(): ReactElement {
    return (
        <Toaster
            theme="dark"
            // The full-window overlay hides the rest of the app from VoiceOver.
            fullWindowOverlay={false}
            position="top-center"
            offset={useSafeAreaInsets().top + HEADER_CLEARANCE}
            duration={5000}
            gap={8}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            icons={{
                info: <Icon name="information-circle" size={20} color="textMuted" />,
                success: <Icon name="checkmark-circle" size={20} color="accent" />,
                error: <Icon name="alert-circle" size={20} color="danger" />,
            }}
            toastOptions={{
                style: tw`rounded-panel border border-border bg-surfaceRaised px-4 py-3`,
                toastContentStyle: tw`items-center gap-3`,
                titleStyle: tw.style(TEXT_STYLES.bodyStrong, 'font-normal text-text'),
                descriptionStyle: tw.style(TEXT_STYLES.small, 'text-textMuted'),
                buttonsStyle: tw`absolute -right-4 -top-3 mt-0`,
                actionButtonStyle: tw`h-11 justify-center border-0 bg-transparent px-4`,
                actionButtonTextStyle: tw.style(TEXT_STYLES.bodyStrong, 'font-normal text-accent'),
            }}
        />
    );
}
