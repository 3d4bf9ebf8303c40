import * as Clipboard from 'expo-clipboard';
import { useForm } from 'react-hook-form';

import { CodeField } from '../../components/auth/CodeField';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { WordmarkHeader } from '../../components/auth/WordmarkHeader';
import { FormScreen } from '../../components/forms';
import { ScreenTitle } from '../../components/layout';
import { Button, Column, ListRow, RowGroup, TextLink } from '../../components/ui';
import { applyServerError, useFormSubmit } from '../../hooks/useFormSubmit';
import { requestSignInCode, verifySignInCode } from '../../services/api/auth';
import { signIn } from '../../services/session';
import { showToast } from '../../stores/toast';
import { gradients } from '../../styles';
import { CODE_LENGTH, extractCode } from '../../utils/signInCode';

export default function SignInCodeScreen({ navigation, route }) {
  const { email, sentAt } = route.params;
  const form = useForm({ defaultValues: { code: '' } });

  async function verifyCode({ code }) {
    await signIn(await verifySignInCode({ email, code }));
  }

  const submit = useFormSubmit(form, verifyCode);

  async function pasteCode() {
    const code = extractCode(await Clipboard.getStringAsync());
    if (code.length < CODE_LENGTH) {
      form.setError('code', { message: 'Copy the 6-digit code from the email first.' });
      return;
    }
    form.setValue('code', code);
    await submit();
  }

  async function resendCode() {
    try {
      await requestSignInCode(email);
    } catch (error) {
      applyServerError(form, error);
      return;
    }
    form.reset();
    navigation.setParams({ sentAt: Date.now() });
    showToast('We sent you a new code');
  }

  return (
    <FormScreen
      header={<WordmarkHeader />}
      backdrop={gradients.playerHeader}
      form={form}
      onSubmit={verifyCode}
      submitLabel="Sign in"
      confirmDiscard={false}
      offlineMessage="Reconnect to sign in."
    >
      <ScreenTitle
        title="Check your email"
        subtitle="Your code works for 10 minutes. If you can't find it, look in spam."
      />
      <RowGroup>
        <ListRow
          title={email}
          trailing={
            <TextLink label="Change" aria-label="Change email" onPress={navigation.goBack} />
          }
        />
      </RowGroup>
      <CodeField control={form.control} onComplete={submit} />
      <Column gap="xs">
        <Button
          compact
          variant="secondary"
          icon="content-paste"
          label="Paste"
          onPress={pasteCode}
        />
        <ResendCodeButton sentAt={sentAt} onPress={resendCode} />
      </Column>
    </FormScreen>
  );
}
