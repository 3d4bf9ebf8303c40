import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, spacing } from '../../styles';
import { AppText } from './AppText';
import { Column } from './Column';
import { OverlayScrollView } from './OverlayScrollView';

const ENTERING = FadeIn.duration(motion.fadeDurationMs);

/** `actions` are buttons, main one first. The backdrop and Android's back button call `onClose`. */
export function Dialog({ visible, title, message, actions, onClose, children }) {
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View entering={ENTERING} style={styles.backdrop}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.centered, { marginTop: insets.top, marginBottom: insets.bottom }]}>
            <View onAccessibilityEscape={onClose} style={styles.dialog}>
              <OverlayScrollView contentContainerStyle={styles.body}>
                <Column gap="sm">
                  <AppText role="heading" variant="heading">
                    {title}
                  </AppText>
                  {Boolean(message) && <AppText color="muted">{message}</AppText>}
                </Column>
                {children}
                <Column gap="sm">{actions}</Column>
              </OverlayScrollView>
            </View>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.dismissArea} />
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.overlay },
  fill: { flex: 1 },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
  dismissArea: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  dialog: {
    zIndex: 1,
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderColor: colors.heroBorder,
    borderRadius: radii.hero,
    borderWidth: 1,
  },
  body: { gap: 20, padding: 20 },
});
