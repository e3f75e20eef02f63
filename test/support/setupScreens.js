// Replaces the native side of libraries; the app's own services are handed in by renderApp.
require('react-native-gesture-handler/jestSetup');
require('@shopify/react-native-skia/jestSetup');

const { AppState } = require('react-native');

jest.mock('expo-video', () => require('./videoPlayerMock'));
jest.mock('expo-font', () => ({
    ...jest.requireActual('expo-font'),
    useFonts: () => [true, null],
    isLoaded: () => true,
}));
jest.mock('expo-keep-awake');
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// expo-router's testing library installs this mock. Its shared values do not survive a render.
jest.mock('react-native-reanimated/mock', () => {
    const { useState } = require('react');
    const mock = jest.requireActual('react-native-reanimated/mock');
    const createSharedValue = mock.useSharedValue;
    return {
        ...mock,
        clamp: require('es-toolkit').clamp,
        useReducedMotion: () => false,
        useSharedValue: (value) => useState(() => createSharedValue(value))[0],
    };
});
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

// Its drag runs on measurements that Jest lacks; e2e/editor.spec.ts drags the real one.
jest.mock('react-native-sortables', () => {
    const { createElement, Fragment } = require('react');
    return {
        Grid: jest.fn(({ data, renderItem }) =>
            data.map((item) => createElement(Fragment, { key: item.id }, renderItem({ item }))),
        ),
    };
});

// React Native's mock lacks onDismiss, which iOS calls once a modal is gone.
jest.mock('react-native/Libraries/Modal/Modal', () => {
    const { useEffect, useEffectEvent } = require('react');
    function Modal({ visible, onDismiss, children }) {
        const reportDismissal = useEffectEvent(() => onDismiss?.());
        useEffect(() => (visible ? () => reportDismissal() : undefined), [visible]);
        return visible ? children : null;
    }
    return { __esModule: true, default: Modal };
});

// Jest runs no layout, so every measured view is 300 points square.
jest.mock('@/hooks/useLayoutSize', () => {
    const result = [{ width: 300, height: 300 }, () => {}];
    return { useLayoutSize: () => result };
});

beforeEach(() => {
    const listeners = new Set();
    AppState.currentState = 'active';
    AppState.addEventListener = (_type, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    };
    AppState.emitChange = (state) => {
        AppState.currentState = state;
        for (const listener of [...listeners]) listener(state);
    };
    require('sonner-native').toast.dismiss();
});
