import * as Haptics from 'expo-haptics';

const HAPTICS = {
    press: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    impact: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    success: (): Promise<void> =>
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
    void HAPTICS[kind]();
}
