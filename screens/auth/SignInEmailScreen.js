import { useForm } from 'react-hook-form';

import { WordmarkHeader } from '../../components/auth/WordmarkHeader';
import { FormScreen, TextField } from '../../components/forms';
import { ScreenTitle } from '../../components/layout';
import { Button } from '../../components/ui';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { requestSignInCode } from '../../services/api/auth';
import { gradients } from '../../styles';

const EMAIL_RULES = {
  required: 'Enter your email.',
  pattern: { value: /^\s*\S+@\S+\.\S+\s*$/, message: "That doesn't look like an email address." },
};

export default function SignInEmailScreen({ navigation }) {
  const form = useForm({ defaultValues: { email: '' } });

  function openCodeScreen({ email }, sentAt = 0) {
    navigation.navigate('SignInCode', { email: email.trim(), sentAt });
  }

  async function sendCode(values) {
    await requestSignInCode(values.email);
    openCodeScreen(values, Date.now());
  }

  const submitFromKeyboard = useFormSubmit(form, sendCode);
  const enterExistingCode = useFormSubmit(form, (values) => openCodeScreen(values));

  return (
    <FormScreen
      header={<WordmarkHeader />}
      backdrop={gradients.playerHeader}
      form={form}
      onSubmit={sendCode}
      submitLabel="Send code"
      confirmDiscard={false}
      offlineMessage="Reconnect to sign in."
    >
      <ScreenTitle
        title="What's your email?"
        subtitle="We'll send you a 6-digit code to sign in or create your account. No password needed."
      />
      <TextField
        control={form.control}
        name="email"
        label="Email"
        rules={EMAIL_RULES}
        hint="Never shown on your profile. Coaches: use your school address."
        placeholder="you@example.com"
        icon="email-outline"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={submitFromKeyboard}
      />
      <Button variant="text" label="I already have a code" onPress={enterExistingCode} />
    </FormScreen>
  );
}
