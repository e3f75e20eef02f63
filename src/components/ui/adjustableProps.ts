import type { ViewProps } from 'react-native';

/** Returns the props that let a screen reader adjust a control that is otherwise dragged. */
export function getAdjustableProps(
    label: string,
    valueText: string,
    onStep: (direction: -1 | 1) => void,
): ViewProps {
    return {
        accessible: true,
        accessibilityRole: 'adjustable',
        'aria-label': label,
        'aria-valuetext': valueText,
        accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
        onAccessibilityAction: ({ nativeEvent }) =>
            onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    };
}
