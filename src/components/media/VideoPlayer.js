// A video that starts muted. Android's native controls have no sound button, so it adds one.
import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { spacing } from '@/theme';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';

function setMuted(player, isMuted) {
  player.muted = isMuted;
}

function Playback({ uri, onRetry }) {
  const { t } = useTranslation('schedule');
  const player = useVideoPlayer(uri, (newPlayer) => setMuted(newPlayer, true));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { muted: isMuted } = useEvent(player, 'mutedChange', { muted: player.muted });
  const isFocused = useIsFocused();
  const hasStartedRef = useRef(false);

  // The status returns to "readyToPlay" after each seek, which must not resume a paused video.
  useEffect(() => {
    if (!isFocused || status !== 'readyToPlay' || hasStartedRef.current) return;
    hasStartedRef.current = true;
    player.play();
  }, [isFocused, player, status]);

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  if (status === 'error') {
    return (
      <View style={styles.error}>
        <AppText role="alert" color="onImage" align="center">
          {t('video.failed')}
        </AppText>
        <Button variant="onGradient" isCompact label={t('common:retry')} onPress={onRetry} />
      </View>
    );
  }
  return (
    <>
      <VideoView player={player} contentFit="contain" playsInline style={styles.video} />
      <IconButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        label={t(isMuted ? 'video.unmute' : 'video.mute')}
        color="onImage"
        background="imageScrim"
        style={styles.soundButton}
        onPress={() => setMuted(player, !isMuted)}
      />
    </>
  );
}

/** `style` sets the size. The default is the full width at 16:9. */
export function VideoPlayer({ uri, style = styles.widescreen }) {
  const { colors } = useTheme();
  const [retryCount, setRetryCount] = useState(0);
  return (
    <View style={[styles.frame, { backgroundColor: colors.mediaBackground }, style]}>
      <Playback
        key={`${retryCount}:${uri}`}
        uri={uri}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  widescreen: { width: '100%', aspectRatio: 16 / 9 },
  video: { position: 'absolute', width: '100%', height: '100%' },
  soundButton: { position: 'absolute', top: spacing.sm, right: spacing.gutter },
  error: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
