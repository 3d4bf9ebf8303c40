import { useMemo } from 'react';
import { View } from 'react-native';

function createPlayer(url) {
  const listeners = new Set();
  return {
    url,
    currentTime: 0,
    play: jest.fn(),
    pause: jest.fn(),
    addListener(eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus: (status) => listeners.forEach((listener) => listener({ status })),
  };
}

export function useVideoPlayer(url) {
  return useMemo(() => createPlayer(url), [url]);
}

/** A test reaches the player through `screen.getByTestId('video').props.player`. */
export function VideoView({ player }) {
  return <View testID="video" player={player} />;
}
