import NativeSlider from '@react-native-community/slider';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

/** Presses at x = 0, moves through `positions` and releases at the last. */
async function firePan(testId, positions) {
    const createEvent = (state, x) => ({ state, x, absoluteX: x });
    const events = [
        createEvent(State.BEGAN, 0),
        ...[0, ...positions].map((x) => createEvent(State.ACTIVE, x)),
        createEvent(State.END, positions.at(-1)),
    ];
    act(() => fireGestureHandler(getByGestureTestId(testId), events));
    await advanceTime();
}

/** Drags a gesture's view by `distance` points. Every measured view is 300 points wide. */
export function dragGesture(testId, distance) {
    return firePan(testId, [distance / 2, distance]);
}

/** Drags the slider named `label` through `values`, and releases it at the last. */
export function dragSlider(label, ...values) {
    const { minimumValue, maximumValue, thumbSize } = screen
        .getByLabelText(label)
        .findByType(NativeSlider).props;
    const pointsPerUnit = (300 - thumbSize) / (maximumValue - minimumValue);
    return firePan(
        label,
        values.map((value) => thumbSize / 2 + (value - minimumValue) * pointsPerUnit),
    );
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
