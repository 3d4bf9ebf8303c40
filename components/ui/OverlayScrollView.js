import { useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { spacing } from '../../styles';

/**
 * The body of a sheet or dialog, which shrinks as the keyboard opens. It then scrolls the focused
 * input back into view, which iOS does not do by itself.
 */
export function OverlayScrollView(props) {
  const scrollRef = useRef(null);

  function revealFocusedInput({ nativeEvent: { layout } }) {
    if (!KeyboardController.isVisible()) return;

    const scrollView = scrollRef.current;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(scrollView.getInnerViewRef(), (left, top, width, height) => {
      const offset = top + height + spacing.xl - layout.height;
      if (offset > 0) scrollView.scrollTo({ y: offset });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
      {...props}
    />
  );
}
