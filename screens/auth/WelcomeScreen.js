import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BracketArt } from '../../components/auth/BracketArt';
import { LegalLinks } from '../../components/auth/LegalLinks';
import { AppText, Button, Column, Gradient, Notice, Wordmark } from '../../components/ui';
import { useAppleSignIn } from '../../hooks/auth/useAppleSignIn';
import { useServices } from '../../hooks/useServices';
import { useSessionStore } from '../../stores/session';
import { gradients, spacing } from '../../styles';

export default function WelcomeScreen({ navigation }) {
  const { SignInButton: AppleButton } = useServices().appleSignIn;
  const apple = useAppleSignIn();
  const signOutReason = useSessionStore((session) => session.signOutReason);
  const insets = useSafeAreaInsets();

  return (
    <Gradient
      vertical
      colors={gradients.playerHeader}
      locations={[0, 0.62]}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Wordmark />
        {signOutReason && (
          <Notice accessible role="alert" tone="warning" message={signOutReason.message} />
        )}
        <BracketArt />
        <Column gap="sm" style={styles.pitch}>
          <AppText role="heading" variant="display" align="center">
            Get ranked.{'\n'}
            <AppText variant="display" color="accent">
              Get recruited.
            </AppText>
          </AppText>
          <AppText color="muted" align="center">
            Play tournaments, earn a national rank and hear from college coaches.
          </AppText>
        </Column>
      </ScrollView>
      <Column gap="sm" style={styles.actions}>
        {apple.errorMessage && (
          <Notice accessible role="alert" tone="danger" message={apple.errorMessage} />
        )}
        <Button
          label="Continue with email"
          icon="email-outline"
          disabled={apple.isRunning}
          onPress={() => navigation.navigate('SignInEmail')}
        />
        {apple.isRunning && <Button variant="secondary" label="Signing in with Apple" loading />}
        {apple.isAvailable && !apple.isRunning && <AppleButton onPress={apple.start} />}
        <LegalLinks color="dim" style={styles.links} />
      </Column>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
  pitch: { paddingBottom: spacing.sm },
  actions: { paddingHorizontal: spacing.gutter },
  links: { justifyContent: 'center', paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
