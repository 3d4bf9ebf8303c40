// The library's own mock renders a modal's children in place, even while it is closed.
import { createContext, use, useId, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

const SetSheetsContext = createContext(null);

/** Renders the presented sheets after `children`, as the library's portal does. */
export function BottomSheetModalProvider({ children }) {
  const [sheetsById, setSheetsById] = useState({});

  return (
    <SetSheetsContext value={setSheetsById}>
      {children}
      {Object.values(sheetsById)}
    </SetSheetsContext>
  );
}

function Portal({ children }) {
  const id = useId();
  const setSheetsById = use(SetSheetsContext);

  useLayoutEffect(() => {
    setSheetsById((sheets) => ({ ...sheets, [id]: <View key={id}>{children}</View> }));
    return () => setSheetsById((sheets) => ({ ...sheets, [id]: null }));
  }, [children, id, setSheetsById]);

  return null;
}

export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);

  function dismiss() {
    setIsPresented(false);
    onDismiss();
  }

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss }));

  if (!isPresented) return null;
  return (
    <Portal>
      <View testID="sheet" onSwipeDown={dismiss}>
        {children}
      </View>
    </Portal>
  );
}

export const BottomSheetView = View;
export const BottomSheetBackdrop = View;
