import { EventEmitter } from 'node:events';

import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

function createPlayer(source) {
    const emitter = new EventEmitter();
    return {
        source,
        currentTime: 0,
        playing: false,
        play() {
            this.playing = true;
        },
        pause() {
            this.playing = false;
        },
        addListener(eventName, listener) {
            emitter.on(eventName, listener);
            return { remove: () => emitter.off(eventName, listener) };
        },
        emit: (eventName, payload) => emitter.emit(eventName, payload),
    };
}

export function useVideoPlayer(source, configurePlayer) {
    const [player] = useState(() => {
        const createdPlayer = createPlayer(source);
        configurePlayer(createdPlayer);
        return createdPlayer;
    });
    return player;
}

export function VideoView({ player, onFirstFrameRender }) {
    const reportFirstFrame = useEffectEvent(onFirstFrameRender);
    useEffect(() => reportFirstFrame(), []);
    return <View testID="video" player={player} />;
}
