import { createNavigationContainerRef } from '@react-navigation/native';

export const TABS_ROUTE_NAME = 'Tabs';

export const navigationRef = createNavigationContainerRef();

/** Opens a stack screen or a tab by name from anywhere, such as from a tapped notice. */
export function openScreen(name, params) {
  if (!navigationRef.isReady()) return;

  if (navigationRef.getRootState().routeNames.includes(name)) {
    navigationRef.navigate(name, params);
  } else {
    navigationRef.navigate(TABS_ROUTE_NAME, { screen: name, params }, { pop: true });
  }
}
