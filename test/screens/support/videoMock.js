// expo-video with a player that loads at once. A VideoView exposes it as its `player` prop.
import { useState } from 'react';
import { View } from 'react-native';

function createPlayer(uri) {
  const subscriptions = new Set();
  let isMuted = false;
  return {
    uri,
    status: 'readyToPlay',
    playing: false,
    get muted() {
      return isMuted;
    },
    set muted(muted) {
      isMuted = muted;
      this.emit('mutedChange', { muted });
    },
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    addListener(eventName, listener) {
      const subscription = {
        eventName,
        listener,
        remove: () => subscriptions.delete(subscription),
      };
      subscriptions.add(subscription);
      return subscription;
    },
    emit(eventName, payload) {
      for (const subscription of subscriptions) {
        if (subscription.eventName === eventName) subscription.listener(payload);
      }
    },
  };
}

export function useVideoPlayer(uri, setUpPlayer) {
  const [player] = useState(() => {
    const newPlayer = createPlayer(uri);
    setUpPlayer?.(newPlayer);
    return newPlayer;
  });
  return player;
}

export function VideoView(props) {
  return <View testID="video" {...props} />;
}
