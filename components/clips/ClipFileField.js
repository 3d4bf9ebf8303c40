import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { colors, radii, spacing, tones } from '../../styles';
import { formatDuration, formatMegabytes, getClipFileError } from '../../utils/clips';
import { Field } from '../forms';
import { AppText, Button, Card, Icon, Notice, Row, Touchable } from '../ui';

const RULES = { validate: (file) => (file ? getClipFileError(file) : 'Choose a video to upload.') };

function VideoIcon({ name, isBusy, tone = 'accent' }) {
  const { color, background } = tones[tone];
  return (
    <View style={[styles.icon, { backgroundColor: background }]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={name} size={28} color={color} />
      )}
    </View>
  );
}

function EmptyPicker({ isPicking, isInvalid, onPress }) {
  return (
    <Touchable
      aria-label="Choose a video"
      aria-busy={isPicking}
      onPress={onPress}
      style={[styles.emptyPicker, isInvalid && styles.invalid]}
    >
      <VideoIcon name="tray-arrow-up" isBusy={isPicking} />
      <AppText variant="subheading" align="center" style={styles.emptyTitle}>
        {isPicking ? 'Getting your video…' : 'Choose a video'}
      </AppText>
      <AppText variant="caption" color="muted" align="center">
        MP4 or MOV, up to 200 MB and 3 minutes
      </AppText>
    </Touchable>
  );
}

function PickedFile({ file, isPicking, isInvalid, onChange }) {
  const facts = [
    file.durationSeconds && formatDuration(file.durationSeconds),
    formatMegabytes(file.sizeBytes),
  ];

  return (
    <Card tone={isInvalid ? 'danger' : 'accent'}>
      <Row gap="md">
        <VideoIcon name="movie-open" isBusy={isPicking} tone={isInvalid ? 'danger' : 'accent'} />
        <View style={styles.fill}>
          <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </AppText>
          <AppText variant="caption" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <Button label="Change" aria-label="Change video" variant="text" onPress={onChange} />
      </Row>
    </Card>
  );
}

/** Picks the form's `file`. `onUseLink` is offered when library access is denied. */
export function ClipFileField({ form, onUseLink }) {
  const { mediaPicker } = useServices();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'file',
    rules: RULES,
  });
  const [isDenied, setIsDenied] = useState(false);

  const { run: pickVideo, isRunning: isPicking } = useSingleFlight(async () => {
    try {
      const { status, file } = await mediaPicker.pickVideo();
      setIsDenied(status === 'denied');
      if (file) form.setValue('file', file, { shouldDirty: true, shouldValidate: true });
    } catch {
      // For example, a video in iCloud could not be downloaded.
      form.setError('file', { message: "We couldn't open that video. Try again or pick another." });
    }
  });
  const pickerProps = { isPicking, isInvalid: fieldState.invalid };

  return (
    <>
      <Field
        error={fieldState.error?.message}
        hint="We remove the location and camera details before anyone sees it."
      >
        {field.value ? (
          <PickedFile file={field.value} onChange={pickVideo} {...pickerProps} />
        ) : (
          <EmptyPicker onPress={pickVideo} {...pickerProps} />
        )}
      </Field>
      {isDenied && (
        <Notice
          tone="warning"
          title="FirstPick can't open your videos"
          message="Paste a link to your clip instead, or allow access in your phone's settings."
        >
          <Button label="Paste a link instead" compact onPress={onUseLink} />
          <Button label="Open settings" variant="text" onPress={() => Linking.openSettings()} />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyPicker: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    backgroundColor: colors.card,
    borderColor: colors.focus,
    borderRadius: radii.card,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
  emptyTitle: { marginTop: spacing.sm },
  invalid: { borderColor: colors.error },
  icon: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
  },
  fill: { flex: 1 },
});
