import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenClip } from '../../hooks/clips/useOpenClip';
import { colors, radii, spacing, tones } from '../../styles';
import { formatDateTime } from '../../utils/dates';
import { ClipVideo } from '../clips/ClipVideo';
import { REMOVED_MESSAGE_TEXT } from '../messages/MessageBubble';
import { AppText, Badge, Button, Card, Column } from '../ui';

function EvidenceMessage({ message, senderName }) {
  return (
    <View style={[styles.message, message.is_from_reporter && styles.reporterMessage]}>
      {message.is_reported && <Badge label="Reported" tone="danger" icon="flag" />}
      <View
        style={[
          styles.bubble,
          message.is_from_reporter && styles.reporterBubble,
          message.is_reported && styles.reportedBubble,
        ]}
      >
        <AppText>{message.body || REMOVED_MESSAGE_TEXT}</AppText>
      </View>
      <AppText variant="small" color="dim" align={message.is_from_reporter ? 'right' : 'left'}>
        {senderName} · {formatDateTime(message.sent_at)}
      </AppText>
    </View>
  );
}

/** Plays here, because the clip's own screen refuses the clip of a suspended or deleted player. */
function EvidenceClip({ clip, fetchUrl }) {
  const openClip = useOpenClip();
  const [isPlaying, setIsPlaying] = useState(false);

  if (!clip) return <AppText color="dim">This clip has been deleted.</AppText>;
  if (isPlaying) {
    return (
      <View style={styles.video}>
        <ClipVideo initialUrl={clip.url} fetchUrl={fetchUrl} />
      </View>
    );
  }
  return (
    <Button
      variant="selected"
      icon="play"
      label="Watch the clip"
      onPress={() => (clip.source === 'link' ? openClip(clip) : setIsPlaying(true))}
    />
  );
}

/** `fetchClipUrl()` resolves to a newly signed URL of the reported clip. */
export function ReportEvidence({ report, fetchClipUrl }) {
  const navigation = useNavigation();
  const { title, subtitle, text, messages } = report.evidence;

  if (report.target_type === 'message') {
    return (
      <Column>
        {messages.map((message, index) => (
          <EvidenceMessage
            key={index}
            message={message}
            senderName={message.is_from_reporter ? report.reporter.name : title}
          />
        ))}
      </Column>
    );
  }

  return (
    <Card>
      <View>
        <AppText variant="subheading">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="label" color="accent">
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(text) && <AppText color="muted">{text}</AppText>}
      {report.target_type === 'clip' && <EvidenceClip clip={report.clip} fetchUrl={fetchClipUrl} />}
      {report.target_type === 'match' && (
        <Button
          variant="selected"
          label="Open the match"
          onPress={() => navigation.navigate('MatchDetail', { matchId: report.target_id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: spacing.xs },
  reporterMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '84%',
    padding: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  reporterBubble: { backgroundColor: colors.selected },
  reportedBubble: { backgroundColor: tones.danger.background, borderColor: tones.danger.color },
  video: { height: 320, borderRadius: radii.row, overflow: 'hidden' },
});
