import { createStackNavigator } from '@react-navigation/stack';
import { Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenHeader } from '../components/layout';
import { TABS_ROUTE_NAME } from './navigationRef';
import { getStackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { TABS_BY_ROLE } from './tabs';

const Stack = createStackNavigator();

/** Holds only the screens that `audience` may open, above its tabs if it has any. */
export function StackNavigator({ audience }) {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        headerMode: 'screen',
        header: ({ options }) => <ScreenHeader title={options.title} />,
        cardStyle: styles.card,
        // The default drops the swipe back along with the animation.
        gestureEnabled: Platform.OS === 'ios',
        ...(isMotionReduced && { animation: 'none' }),
      }}
    >
      {audience in TABS_BY_ROLE && (
        <Stack.Screen name={TABS_ROUTE_NAME}>{() => <TabNavigator role={audience} />}</Stack.Screen>
      )}
      {getStackRoutes(audience).map(({ name, getComponent, options }) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
