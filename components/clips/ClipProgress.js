import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useOpenClip } from '../../hooks/clips/useOpenClip';
import { removeClipUpload } from '../../stores/clipUploads';
import { colors, radii, spacing } from '../../styles';
import { formatMegabytes } from '../../utils/clips';
import { formatNumber, formatSignedNumber } from '../../utils/numbers';
import { Screen } from '../layout';
import { AppText, Button, Card, HeroCard, Icon, ProgressBar, Row, Touchable } from '../ui';
import { ClipArt } from './ClipArt';

function StatusCard({ indicator, title, message, children }) {
  return (
    <Card>
      <Row gap="md">
        {indicator}
        <View aria-live="polite" style={styles.fill}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          <AppText variant="caption" color="muted">
            {message}
          </AppText>
        </View>
      </Row>
      {children}
    </Card>
  );
}

function UploadingStatus({ upload }) {
  const { progress, file } = upload;
  return (
    <>
      <ClipArt clip={upload} dimmed>
        <View style={styles.centered}>
          <AppText variant="hero">{Math.round(progress * 100)}%</AppText>
          <AppText variant="caption" color="muted">
            {formatMegabytes(progress * file.sizeBytes)} of {formatMegabytes(file.sizeBytes)}
          </AppText>
        </View>
      </ClipArt>
      <StatusCard
        indicator={<Icon name="tray-arrow-up" size={28} color="accent" />}
        title="Uploading"
        message="You can use the rest of the app. Keep FirstPick open until it's done."
      >
        <ProgressBar progress={progress} label="Upload progress" />
      </StatusCard>
    </>
  );
}

function ProcessingStatus({ clip }) {
  return (
    <>
      <ClipArt clip={clip} dimmed>
        <View style={styles.centered}>
          <ActivityIndicator aria-hidden size="large" color={colors.text} />
        </View>
      </ClipArt>
      <StatusCard
        indicator={<Icon name="shield-check" size={28} color="teal" />}
        title="Processing"
        message="We're removing location data and making a thumbnail. You don't have to wait here."
      />
    </>
  );
}

function ReadyStatus({ clip, score, scoreGain }) {
  const openClip = useOpenClip();
  return (
    <>
      <Touchable aria-label={`Play ${clip.title}`} onPress={() => openClip(clip)}>
        <ClipArt clip={clip}>
          <View style={styles.centered}>
            <View style={styles.playButton}>
              <Icon name="play" size={34} color="page" />
            </View>
          </View>
        </ClipArt>
      </Touchable>
      <StatusCard
        indicator={<Icon name="check-circle" size={28} color="success" />}
        title="Your clip is ready"
        message="It's on your profile now."
      />
      {scoreGain > 0 && (
        <HeroCard>
          <Row spread>
            <View style={styles.fill}>
              <AppText variant="overline" color="muted">
                Varsity Score
              </AppText>
              <AppText variant="display">{formatNumber(score)}</AppText>
            </View>
            <AppText variant="title" color="success">
              {formatSignedNumber(scoreGain)}
            </AppText>
          </Row>
        </HeroCard>
      )}
    </>
  );
}

/** Follows a submitted `clip`, first a ClipUpload and then a Clip, until it is ready. */
export function ClipProgress({ clip, score, scoreGain }) {
  const navigation = useNavigation();
  const isUploading = Boolean(clip.file);
  const isReady = clip.status === 'ready';
  const footer = isUploading ? (
    <Button
      label="Cancel upload"
      variant="secondary"
      onPress={() => removeClipUpload(clip.client_id)}
    />
  ) : (
    <Button
      label="Done"
      variant={isReady ? 'primary' : 'secondary'}
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <Screen title="Add a highlight" footer={footer}>
      <View>
        <AppText variant="overline" color="teal">
          {clip.game_name}
        </AppText>
        <AppText variant="heading">{clip.title}</AppText>
      </View>
      {isUploading && <UploadingStatus upload={clip} />}
      {!isUploading && !isReady && <ProcessingStatus clip={clip} />}
      {isReady && <ReadyStatus clip={clip} score={score} scoreGain={scoreGain} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, gap: spacing.xxs },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playButton: { padding: spacing.md, backgroundColor: colors.text, borderRadius: radii.round },
});
