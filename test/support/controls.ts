import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

/** Drags a gesture's view by `distance` points. Every measured view is 300 points wide. */
export async function dragGesture(testId, distance) {
    const positions = [0, 0, distance / 2, distance, distance];
    const states = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.ACTIVE, State.END];
    const events = positions.map((x, index) => ({ x, absoluteX: x, state: states[index] }));
    act(() => fireGestureHandler(getByGestureTestId(testId), events));
    await advanceTime();
}

/** Drags the slider named `label` through `values`, and releases it at the last. */
export async function dragSlider(label, ...values) {
    const slider = screen.getByLabelText(label);
    fireEvent(slider, 'slidingStart');
    for (const value of values) fireEvent(slider, 'valueChange', value);
    fireEvent(slider, 'slidingComplete', values.at(-1));
    await advanceTime();
}

export function listCardLabels() {
    return screen
        .queryAllByRole('button', { name: /^Clip \d+,/ })
        .map((card) => card.props.accessibilityLabel);
}

/** Returns the mock player of the focused screen. */
export function getPlayer() {
    return screen.getAllByTestId('video', { includeHiddenElements: true }).at(-1).props.player;
}

export function playTo(currentTime) {
    const player = Object.assign(getPlayer(), { currentTime });
    act(() => player.emit('timeUpdate', { currentTime }));
}
