import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { useOpenSheetsStore } from '../../stores/openSheets';

/** Hosts the sheets of `children`, and hides `children` from TalkBack while one is open. */
export function SheetProvider({ children }) {
  const isCovered = useOpenSheetsStore(({ sheetIds }) => sheetIds.length > 0);

  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
