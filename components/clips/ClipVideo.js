import { useNavigation } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../../styles';
import { createRetryAction, EmptyState } from '../ui';

// The app is locked to portrait, and most gameplay is landscape.
const FULLSCREEN_OPTIONS = { enable: true, orientation: 'landscape' };

function startPlayback(player, positionSeconds) {
  if (positionSeconds > 0) player.currentTime = positionSeconds;
  player.play();
}

function VideoSurface({ url, startSeconds, onError }) {
  const navigation = useNavigation();
  const player = useVideoPlayer(url);
  const [isLoading, setIsLoading] = useState(true);
  const hasStartedRef = useRef(false);

  useEventListener(player, 'statusChange', ({ status }) => {
    setIsLoading(status === 'loading');
    if (status === 'error') onError(hasStartedRef.current ? player.currentTime : startSeconds);
    if (status !== 'readyToPlay' || hasStartedRef.current) return;
    hasStartedRef.current = true;
    startPlayback(player, startSeconds);
  });

  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);

  return (
    <View style={styles.fill}>
      <VideoView
        player={player}
        nativeControls
        playsInline
        contentFit="contain"
        fullscreenOptions={FULLSCREEN_OPTIONS}
        style={styles.video}
      />
      {isLoading && (
        <ActivityIndicator
          aria-label="Loading video"
          size="large"
          color={colors.text}
          style={[StyleSheet.absoluteFill, styles.spinner]}
        />
      )}
    </View>
  );
}

/**
 * Plays `initialUrl` with the platform's controls. A signed URL can expire during a pause, so after
 * an error it resumes from the URL that `fetchUrl()` resolves to, if that one is new.
 */
export function ClipVideo({ initialUrl, fetchUrl }) {
  const [playback, setPlayback] = useState({ url: initialUrl, startSeconds: 0, hasFailed: false });

  async function recover(positionSeconds) {
    const url = await fetchUrl();
    setPlayback({ url, startSeconds: positionSeconds, hasFailed: url === playback.url });
  }

  if (playback.hasFailed) {
    return (
      <EmptyState
        icon="movie-open-off"
        tone="danger"
        title="This clip won't play"
        message="Check your connection and try again."
        action={createRetryAction(() => setPlayback({ ...playback, hasFailed: false }))}
      />
    );
  }
  return (
    <VideoSurface
      key={playback.url}
      url={playback.url}
      startSeconds={playback.startSeconds}
      onError={recover}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.letterbox },
  video: { position: 'absolute', width: '100%', height: '100%' },
  spinner: { pointerEvents: 'none' },
});
