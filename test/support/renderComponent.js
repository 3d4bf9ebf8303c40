import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';

import { ConfirmHost } from '../../components/ui/ConfirmHost';
import { SheetProvider } from '../../components/ui/SheetProvider';
import { ToastHost } from '../../components/ui/ToastHost';
import { ServicesContext } from '../../hooks/useServices';
import { navigationRef } from '../../navigation/navigationRef';
import { queryClient } from '../../services/queryClient';
import { createFakeServices } from '../fakes';
import { flushUpdates } from './actions';

const Stack = createStackNavigator();
const INITIAL_STATE = { index: 1, routes: [{ name: 'Previous' }, { name: 'Subject' }] };

/** Renders `element` with the app's providers, as the screen "Subject" above a screen "Previous". */
export async function renderComponent(element) {
  const services = createFakeServices();

  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer ref={navigationRef} initialState={INITIAL_STATE}>
          <SheetProvider>
            <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
              <Stack.Screen name="Previous">{() => null}</Stack.Screen>
              <Stack.Screen name="Subject">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </SheetProvider>
        </NavigationContainer>
        <ConfirmHost />
        <ToastHost />
      </QueryClientProvider>
    </ServicesContext>,
  );
  await flushUpdates();
  return { services };
}
