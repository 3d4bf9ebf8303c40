import { createNavigationContainerRef } from '@react-navigation/native';

export const TABS_ROUTE_NAME = 'Tabs';

export const navigationRef = createNavigationContainerRef();

/** Opens a tab from any screen, or any screen from a toast. Otherwise use `navigation.navigate`. */
export function openScreen(name, params) {
  if (!navigationRef.isReady()) return;

  if (navigationRef.getRootState().routeNames.includes(name)) {
    navigationRef.navigate(name, params);
  } else {
    navigationRef.navigate(TABS_ROUTE_NAME, { screen: name, params }, { pop: true });
  }
}
