import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { SheetProvider } from '../components/ui/SheetProvider';
import { useCurrentUserQuery } from '../hooks/useCurrentUser';
import { useServices } from '../hooks/useServices';
import { LaunchScreen } from '../screens/LaunchScreen';
import { useSessionStore } from '../stores/session';
import { colors } from '../styles';
import { ALL_ROLES, ONBOARDING, SIGNED_OUT } from './audiences';
import { createLinking } from './linking';
import { navigationRef } from './navigationRef';
import { SignedInEffects } from './SignedInEffects';
import { StackNavigator } from './StackNavigator';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.bar },
};
const DOCUMENT_TITLE = { formatter: () => 'FirstPick' };

function AudienceNavigator({ audience }) {
  const linking = useMemo(() => createLinking(audience), [audience]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
    >
      <SheetProvider>
        <StackNavigator audience={audience} />
        {ALL_ROLES.includes(audience) && <SignedInEffects />}
      </SheetProvider>
    </NavigationContainer>
  );
}

/** Each `key` unmounts every screen of the previous user or role at once, with no transition. */
export function RootNavigator() {
  const { crashReporter } = useServices();
  const isCacheRestoring = useIsRestoring();
  const isSignedIn = useSessionStore((session) => session.status === 'signedIn');
  const userQuery = useCurrentUserQuery();
  const user = isSignedIn ? userQuery.data : undefined;
  const userId = user?.id ?? null;

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);

  if (isCacheRestoring) return null;
  if (!isSignedIn) return <AudienceNavigator key={SIGNED_OUT} audience={SIGNED_OUT} />;
  if (!user) return <LaunchScreen userQuery={userQuery} />;

  const audience = user.role ?? ONBOARDING;
  return <AudienceNavigator key={`${userId}:${audience}`} audience={audience} />;
}
