import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { OverlayScrollView } from '../../components/ui/OverlayScrollView';

const INPUT_HEIGHT = 54;

function resizeBody({ bodyHeight, inputTop, isKeyboardVisible = true }) {
  KeyboardController.isVisible.mockReturnValue(isKeyboardVisible);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (ancestor, onSuccess) => onSuccess(0, inputTop, 300, INPUT_HEIGHT),
  });
  render(<OverlayScrollView testID="body" />);
  fireEvent(screen.getByTestId('body'), 'layout', {
    nativeEvent: { layout: { height: bodyHeight } },
  });
}

it('scrolls to a focused input that the keyboard has pushed out of view', () => {
  resizeBody({ bodyHeight: 300, inputTop: 500 });

  const [[{ y: offset }]] = ScrollView.prototype.scrollTo.mock.calls;
  expect(offset).toBeLessThanOrEqual(500);
  expect(offset + 300).toBeGreaterThanOrEqual(500 + INPUT_HEIGHT);
});

it.each([
  ['the input is in view', { inputTop: 100 }],
  ['the keyboard is closed', { inputTop: 500, isKeyboardVisible: false }],
])('does not scroll when %s', (description, options) => {
  resizeBody({ bodyHeight: 300, ...options });

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
