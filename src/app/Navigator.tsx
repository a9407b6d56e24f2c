import { NavigationContainer } from '@react-navigation/native';
import type { InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { needsSetUp } from '../features/settings';
import { createQueryClient } from '../shared/api/queryClient';
import { SessionContext } from '../shared/api/session';
import type { Session } from '../shared/api/session';
import { toast } from '../shared/components';
import { navigationTheme } from '../shared/constants/libraryThemes';
import { rootNavigation } from '../shared/services/rootNavigation';
import type { Routes } from '../shared/types/navigation';
import { useCurrentSite } from '../store/instances';
import { AppFrame } from './AppFrame';
import { linkingFor, stateOfUrl } from './linking';
import { screensFor, SIGNED_IN } from './screens';
import { withSheetHistory } from './sheetHistory';
import { startUrl } from './startUp';

const Stack = createNativeStackNavigator<Routes>();

// A native modal would cover the strips, so forms only slide in like one.
const MODAL: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

function signedOutState(): InitialState {
  const instanceId = useCurrentSite.getState().id;
  const signIn = instanceId ? [{ name: 'SignIn', params: { instanceId } }] : [];
  return { routes: [{ name: 'Instances' }, ...signIn] };
}

function signedInState(session: Session): InitialState {
  const setUp = needsSetUp(session) ? [{ name: 'SiteSettings' }] : [];
  return { routes: [{ name: 'SiteMap' }, ...setUp] };
}

/** Lives for one session, or for the time between two. */
export function Navigator({
  session,
}: {
  session: Session | null;
}): ReactElement {
  const { t } = useTranslation();
  const [{ screens, linking, initialState, queryClient, linked }] = useState(
    () => {
      const entries = screensFor(session?.user.role);
      const options = linkingFor(entries, session?.instance);
      const wanted = stateOfUrl(startUrl.current, options);
      return {
        screens: entries,
        linking: options,
        linked: wanted !== undefined,
        initialState:
          wanted ?? (session ? signedInState(session) : signedOutState()),
        queryClient: session?.queryClient ?? createQueryClient(),
      };
    },
  );

  // A link to a signed-in screen waits for the sign-in.
  useEffect(() => {
    if (!linked && !session) return;
    if (!linked && stateOfUrl(startUrl.current, linkingFor(SIGNED_IN)))
      toast(t('notForRole'));
    startUrl.current = null;
  }, [linked, session, t]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer
          ref={rootNavigation}
          theme={navigationTheme}
          linking={linking}
          initialState={initialState}
          documentTitle={{
            formatter: options =>
              [options?.title, session?.instance.name ?? t('appName')]
                .filter(Boolean)
                .join(' · '),
          }}
        >
          <AppFrame signedIn={session !== null}>
            <Stack.Navigator
              screenOptions={{ headerShown: false }}
              UNSTABLE_router={stack => withSheetHistory(stack, screens)}
            >
              {screens.map(({ name, component, modal }) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={component as ComponentType<object>}
                  options={modal ? MODAL : undefined}
                  getId={({ params }) =>
                    params && 'id' in params ? params.id : undefined
                  }
                />
              ))}
            </Stack.Navigator>
          </AppFrame>
        </NavigationContainer>
      </QueryClientProvider>
    </SessionContext>
  );
}
