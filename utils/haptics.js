import * as Haptics from 'expo-haptics';

// A device without a vibration motor rejects, which must not fail the user's action.
const ignoreError = () => {};

export function playImpactHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError);
}

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(ignoreError);
}

export function playErrorHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreError);
}
