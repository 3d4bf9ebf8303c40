import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import Animated, { SlideInUp, SlideOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../../stores/toast';
import { colors, motion, radii, sizes, spacing, tones } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';

/** Renders the toast of `showToast`. App mounts it once. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, motion.toastDurationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const tone = tones[toast.tone];

  function handlePress() {
    hideToast();
    toast.onPress?.();
  }

  return (
    <Animated.View
      entering={SlideInUp}
      exiting={SlideOutUp}
      style={[styles.host, { top: insets.top + spacing.sm }]}
    >
      <Pressable
        role="alert"
        onPress={handlePress}
        style={[styles.toast, { borderColor: tone.border }]}
      >
        <Icon name={TONE_ICONS[toast.tone]} size={22} color={tone.color} />
        <AppText style={styles.message}>{toast.message}</AppText>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The side margins keep the header's back button and menu within reach.
  host: { position: 'absolute', left: sizes.touchTarget, right: sizes.touchTarget },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    backgroundColor: colors.raised,
    borderRadius: radii.row,
    borderWidth: 1,
    boxShadow: `0 8px 24px ${colors.overlay}`,
  },
  message: { flex: 1 },
});
