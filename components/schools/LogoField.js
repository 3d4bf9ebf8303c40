import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSchoolMutation } from '../../hooks/schools/useSchoolMutation';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../services/api/errors';
import { deleteSchoolLogo, uploadSchoolLogo } from '../../services/api/schools';
import { showToast } from '../../stores/toast';
import { Field } from '../forms';
import { Avatar, Button, Row } from '../ui';

const MAX_LOGO_SIZE_BYTES = 5 * 1024 * 1024;

/** Uploads or removes the logo at once, apart from the form around it. */
export function LogoField({ school }) {
  const { mediaPicker, fileUploader } = useServices();
  const [errorMessage, setErrorMessage] = useState(null);
  const mutation = useSchoolMutation({
    mutationFn: (file) =>
      file ? uploadSchoolLogo(fileUploader, school.id, file) : deleteSchoolLogo(school.id),
    onMutate: () => setErrorMessage(null),
    onSuccess: (_, file) => showToast(file ? 'Logo updated' : 'Logo removed'),
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  async function pickLogo() {
    const { status, file } = await mediaPicker.pickImage().catch(() => ({ status: 'failed' }));
    if (status === 'cancelled') return;
    if (status === 'failed') {
      setErrorMessage("We couldn't open that image. Try again or pick another.");
    } else if (status === 'denied') {
      setErrorMessage("Allow photo access in your phone's settings to pick a logo.");
    } else if (file.sizeBytes > MAX_LOGO_SIZE_BYTES) {
      setErrorMessage('That image is too big. Pick one under 5 MB.');
    } else {
      mutation.mutate(file);
    }
  }

  return (
    <Field label="Logo" hint="PNG, JPEG or WebP, up to 5 MB." error={errorMessage}>
      <Row gap="md">
        <Avatar square size={72} name={school.name} imageUrl={school.logo_url} />
        <Row wrap style={styles.actions}>
          <Button
            compact
            variant="secondary"
            icon="image-outline"
            label={school.logo_url ? 'Change logo' : 'Add logo'}
            loading={mutation.isPending}
            onPress={pickLogo}
          />
          {school.logo_url && (
            <Button
              variant="text"
              label="Remove"
              aria-label="Remove logo"
              disabled={mutation.isPending}
              onPress={() => mutation.mutate(null)}
            />
          )}
        </Row>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1 },
});
