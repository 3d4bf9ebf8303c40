import { BottomSheetBackdrop, BottomSheetModal, BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useId, useRef } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { registerOpenSheet, useOpenSheetsStore } from '../../stores/openSheets';
import { colors, radii, spacing } from '../../styles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { OverlayScrollView } from './OverlayScrollView';
import { Row } from './Row';

const HANDLE_HEIGHT = 20;
const MIN_TOP_GAP = 48;

// The library's own parts announce themselves as sliders named "Bottom Sheet".
function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

/** VoiceOver skips only the siblings of a modal view, and this one is the navigator's sibling. */
function Container({ children }) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
    </View>
  );
}

function SheetContent({ sheetId, title, footer, onClose, children }) {
  const isTopmost = useOpenSheetsStore(({ sheetIds }) => sheetIds.at(-1) === sheetId);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const bounds = {
    maxHeight: windowHeight - insets.top - MIN_TOP_GAP - HANDLE_HEIGHT,
    paddingBottom: Math.max(insets.bottom, keyboardHeight),
  };

  return (
    <View
      // A flattened view would lose onAccessibilityEscape.
      collapsable={false}
      role="dialog"
      aria-modal
      aria-label={title}
      importantForAccessibility={isTopmost ? 'auto' : 'no-hide-descendants'}
      onAccessibilityEscape={onClose}
      style={bounds}
    >
      <Row spread style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
      </Row>
      <OverlayScrollView contentContainerStyle={styles.body}>{children}</OverlayScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/** A bottom sheet as tall as its content. `footer` stays below the content and above the keyboard. */
export function Sheet({ visible, onClose, ...contentProps }) {
  const sheetId = useId();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    // Dismissing a modal that is not presented would block its next presentation.
    if (visible === isPresentedRef.current) return;
    isPresentedRef.current = visible;
    Keyboard.dismiss();
    if (visible) modalRef.current.present();
    else modalRef.current.dismiss();
  }, [visible]);

  useEffect(() => (visible ? registerOpenSheet(sheetId) : undefined), [visible, sheetId]);

  useEffect(() => {
    if (!visible || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [visible]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableContentPanningGesture={false}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetView>
        <SheetContent sheetId={sheetId} onClose={onClose} {...contentProps} />
      </BottomSheetView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.overlay },
  background: {
    backgroundColor: colors.bar,
    borderColor: colors.heroBorder,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    borderTopWidth: 1,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grabber: {
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.xs, paddingBottom: spacing.sm },
  title: { flex: 1, minWidth: 0 },
  body: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});
