import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BAR_MAX_FONT_SCALE, colors, radii, spacing } from '../../styles';
import { formatDuration } from '../../utils/clips';
import { AppText, Icon, IconButton, ProgressBar, Touchable } from '../ui';
import { ClipArt } from './ClipArt';

function getStatusLabel({ status, progress, source, site_name, duration_s }) {
  if (status === 'failed') return 'Upload failed';
  if (status === 'ready') return source === 'link' ? site_name : formatDuration(duration_s);
  return progress === undefined ? 'Processing' : `Uploading ${Math.round(progress * 100)}%`;
}

function ReadyOverlay({ clip }) {
  return (
    <>
      <View style={styles.playButton}>
        <Icon name="play" size={18} color="page" />
      </View>
      <View style={styles.durationBadge}>
        {clip.source === 'link' && <Icon name="open-in-new" size={12} />}
        <AppText variant="label" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {getStatusLabel(clip)}
        </AppText>
      </View>
    </>
  );
}

function StatusIndicator({ clip }) {
  if (clip.status === 'failed') return <Icon name="alert-circle" size={24} color="error" />;
  if (clip.progress === undefined) return <ActivityIndicator aria-hidden color={colors.text} />;
  return <ProgressBar progress={clip.progress} label="Upload progress" style={styles.progress} />;
}

function StatusOverlay({ clip }) {
  return (
    <View style={styles.status}>
      <StatusIndicator clip={clip} />
      <AppText variant="label" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {getStatusLabel(clip)}
      </AppText>
    </View>
  );
}

/** `clip` is a Clip or a ClipUpload. Without `onOpenMenu` the tile has no menu button. */
export function ClipTile({ clip, onPress, onOpenMenu }) {
  const isReady = clip.status === 'ready';

  return (
    <View>
      <Touchable
        aria-label={`${isReady ? 'Play ' : ''}${clip.title}, ${getStatusLabel(clip)}`}
        onPress={onPress}
        style={styles.tile}
      >
        <ClipArt clip={clip} dimmed={!isReady}>
          {isReady ? <ReadyOverlay clip={clip} /> : <StatusOverlay clip={clip} />}
        </ClipArt>
        <View>
          <AppText variant="label" numberOfLines={2}>
            {clip.title}
          </AppText>
          <AppText variant="small" color="dim" numberOfLines={1}>
            {clip.game_name}
          </AppText>
        </View>
      </Touchable>
      {onOpenMenu && (
        <View style={styles.menu}>
          <View style={styles.menuBackground} />
          <IconButton
            icon="dots-horizontal"
            size={18}
            label={`Options for ${clip.title}`}
            onPress={onOpenMenu}
          />
        </View>
      )}
    </View>
  );
}

const CIRCLE = {
  position: 'absolute',
  top: spacing.sm,
  width: 28,
  height: 28,
  borderRadius: radii.round,
};

const styles = StyleSheet.create({
  tile: { gap: 6 },
  playButton: {
    ...CIRCLE,
    left: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  durationBadge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    backgroundColor: colors.overlay,
    borderRadius: radii.badge,
  },
  status: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  progress: { width: '60%', marginTop: spacing.lg, marginBottom: spacing.xxs },
  menu: { position: 'absolute', top: 0, right: 0 },
  menuBackground: { ...CIRCLE, right: spacing.sm, backgroundColor: colors.overlay },
});
