import { StyleSheet, View } from 'react-native';

import { useUnreadMessageCount } from '../../hooks/messages/useUnreadMessageCount';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing } from '../../styles';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText, CountBadge, Icon, Touchable } from '../ui';

function TabButton({ name, icon, isSelected, unreadCount = 0, onPress }) {
  const color = isSelected ? 'text' : 'dim';

  return (
    <Touchable
      role="tab"
      aria-label={unreadCount > 0 ? `${name}, ${unreadCount} unread` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={25} color={color} />
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <AppText
        variant="tab"
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.label}
      >
        {name}
      </AppText>
      <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
    </Touchable>
  );
}

function InboxTabButton(props) {
  return <TabButton unreadCount={useUnreadMessageCount()} {...props} />;
}

/** Takes the `tabBar` props of the tab navigator, and its `tabs` in the same order. */
export function TabBar({ tabs, state, navigation, insets }) {
  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (isSelected || event.defaultPrevented) return;
    playSelectionHaptic();
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const Button = route.name === 'Inbox' ? InboxTabButton : TabButton;
        const isSelected = index === state.index;
        return (
          <Button
            key={route.key}
            name={route.name}
            icon={tabs[index].icon}
            isSelected={isSelected}
            onPress={() => selectTab(route, isSelected)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.bar,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  // A long label widens its tab, so that "Tournaments" stays whole on a narrow phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 1,
    paddingTop: spacing.sm,
  },
  label: { minWidth: 54 },
  // In a column, Yoga would limit the badge to the icon's width and wrap "99+".
  icon: { flexDirection: 'row' },
  badge: { position: 'absolute', top: -4, right: -10 },
  underline: { width: 36, height: 3, marginTop: 5, borderRadius: radii.round },
  selectedUnderline: { backgroundColor: colors.text },
});
