import { createURL } from 'expo-linking';

import { TABS_ROUTE_NAME } from './navigationRef';
import { getStackRoutes } from './routes';
import { TABS_BY_ROLE } from './tabs';

function mapNamesToPaths(routes) {
  const linkedRoutes = routes.filter((route) => route.path !== undefined);
  return Object.fromEntries(linkedRoutes.map((route) => [route.name, route.path]));
}

/** Maps the links that `audience` may open. Any other link opens its initial screen. */
export function createLinking(audience) {
  const stackRoutes = getStackRoutes(audience);
  const tabs = TABS_BY_ROLE[audience];

  return {
    prefixes: [createURL('/')],
    config: {
      // Puts a screen under the linked one, so that Back has a destination.
      initialRouteName: tabs ? TABS_ROUTE_NAME : stackRoutes[0].name,
      screens: {
        ...(tabs && { [TABS_ROUTE_NAME]: { screens: mapNamesToPaths(tabs) } }),
        ...mapNamesToPaths(stackRoutes),
      },
    },
  };
}
