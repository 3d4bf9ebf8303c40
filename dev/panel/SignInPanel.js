import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { useSessionStore } from '../../stores/session';
import { colors, motion, radii, sizes, spacing, typography } from '../../styles';
import demoAccounts from '../demo/accounts.json';
import { signInByEmail, useLatestCode } from './signInCodes';

const PANEL_WIDTH = 260;

function PanelButton({ title, detail, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      {...pressableProps}
    >
      <Text style={styles.title}>{title}</Text>
      {detail && <Text style={styles.detail}>{detail}</Text>}
    </Pressable>
  );
}

function DemoAccountList({ mailUrl }) {
  const [pendingEmail, setPendingEmail] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  async function signInAs(email) {
    setPendingEmail(email);
    setErrorMessage(null);
    try {
      await signInByEmail(mailUrl, email);
    } catch (error) {
      setErrorMessage(error.message);
      setPendingEmail(null);
    }
  }

  return (
    <ScrollView style={styles.list} keyboardShouldPersistTaps="handled">
      {errorMessage && <Text style={styles.error}>{errorMessage}</Text>}
      {Object.values(demoAccounts).map(({ email, label }) => (
        <PanelButton
          key={email}
          title={label}
          detail={email === pendingEmail ? 'Signing in…' : email}
          disabled={pendingEmail !== null}
          onPress={() => signInAs(email)}
        />
      ))}
    </ScrollView>
  );
}

function SignedOutPanel({ mailUrl }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const latestCode = useLatestCode(mailUrl);

  return (
    <View style={styles.panel}>
      <PanelButton
        title={latestCode ? `Code ${latestCode.code}` : 'Demo accounts'}
        detail={latestCode?.to}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <DemoAccountList mailUrl={mailUrl} />}
    </View>
  );
}

/** Floats over the signed-out screens, with the demo accounts and the latest sign-in code. */
export function SignInPanel({ mailUrl }) {
  const isSignedOut = useSessionStore((session) => session.status === 'signedOut');
  return isSignedOut ? <SignedOutPanel mailUrl={mailUrl} /> : null;
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + spacing.sm,
    right: spacing.sm,
    maxWidth: PANEL_WIDTH,
    maxHeight: '80%',
    backgroundColor: colors.raised,
    borderColor: colors.gold,
    borderRadius: radii.row,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
  list: { borderTopColor: colors.borderStrong, borderTopWidth: 1 },
  button: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  pressed: { opacity: motion.pressedOpacity },
  title: { ...typography.label, color: colors.text },
  detail: { ...typography.small, color: colors.muted },
  error: { ...typography.small, color: colors.error, padding: spacing.md },
});
