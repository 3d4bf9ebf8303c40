import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_MAX_FONT_SCALE, sizes, spacing } from '../../styles';
import { AppText, IconButton } from '../ui';
import { HeroScrollContext } from './HeroScrollContext';

/**
 * The bar of a stack screen. `children` replace the centred `title`, and `right` holds icon buttons.
 * `scrolledTitle` shows once the Screen's `hero` has scrolled away.
 */
export function ScreenHeader({ title, scrolledTitle, right, backgroundColor, children }) {
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState((state) => state.routes[0].key === route.key);
  const insets = useSafeAreaInsets();
  const visibleTitle = title ?? (use(HeroScrollContext) && scrolledTitle);

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs, backgroundColor }]}>
      <View style={styles.side}>
        {!isFirstScreen && (
          <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
        )}
      </View>
      <View style={styles.center}>
        {children}
        {!children && Boolean(visibleTitle) && (
          <AppText
            role="heading"
            variant="subheading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {visibleTitle}
          </AppText>
        )}
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  center: { flex: 1 },
});
