export interface SafeAreaInsets {
    top: number;
    bottom: number;
}

export const NOTCH_INSETS: SafeAreaInsets = { top: 47, bottom: 34 };

/** Sets the variables that public/index.html substitutes for env(safe-area-inset-*). */
export function setSafeAreaInsets({ top, bottom }: SafeAreaInsets): void {
    document.documentElement.style.setProperty('--inset-top', `${top}px`);
    document.documentElement.style.setProperty('--inset-bottom', `${bottom}px`);
}
