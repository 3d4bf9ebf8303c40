// The library's own mock renders a modal's children even while it is closed.
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);

  function dismiss() {
    setIsPresented(false);
    onDismiss();
  }

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss }));

  if (!isPresented) return null;
  return (
    <View testID="sheet" onSwipeDown={dismiss}>
      {children}
    </View>
  );
}

export const BottomSheetModalProvider = ({ children }) => children;
export const BottomSheetView = View;
export const BottomSheetBackdrop = View;
