import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  type LinkingOptions,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { type ComponentType, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { type User, useSessionStore } from '@/stores/session';
import { useTheme } from '@/theme';

import { authLinks, AuthNavigator } from './AuthNavigator';
import { customerLinks, CustomerNavigator } from './CustomerNavigator';
import { driverLinks, DriverNavigator } from './DriverNavigator';
import { getLaunchUrl, parseSignedInPath, parseSignedOutPath } from './pendingLink';
import { publicScreens } from './routes/orderingRoutes';
import { stackScreenOptions } from './screenOptions';
import { supportLinks, SupportNavigator } from './SupportNavigator';
import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

const areas = {
  signedOut: { navigator: AuthNavigator, links: authLinks },
  customer: { navigator: CustomerNavigator, links: customerLinks },
  driver: { navigator: DriverNavigator, links: driverLinks },
  support: { navigator: SupportNavigator, links: supportLinks },
  admin: { navigator: SupportNavigator, links: supportLinks },
} satisfies Record<User['role'] | 'signedOut', { navigator: ComponentType; links: object }>;

const newAccountState: InitialState = {
  routes: [{ name: 'Main', state: { routes: [{ name: 'Home' }, { name: 'Card' }] } }],
};

const expiredSessionState: InitialState = {
  routes: [{ name: 'Main', state: { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] } }],
};

/** Returns the state that a sign-up or a 401 leads to; otherwise the URL determines it. */
function getInitialState(): InitialState | undefined {
  const { user, lastTransition } = useSessionStore.getState();
  if (lastTransition === 'signedUp' && user) return newAccountState;
  return lastTransition === 'expired' && !user ? expiredSessionState : undefined;
}

/** The first route of `links` is placed under a linked screen, so that Back has a destination. */
function createLinking(links: object): LinkingOptions<ParamListBase> {
  const mainConfig = { path: '', initialRouteName: Object.keys(links)[0], screens: links };
  return {
    prefixes: [createURL('/')],
    ...(Platform.OS === 'web'
      ? { getStateFromPath: links === authLinks ? parseSignedOutPath : parseSignedInPath }
      : { getInitialURL: getLaunchUrl }),
    config: { screens: { Main: mainConfig, TrackingLink: 'track/:token' } },
  };
}

export function RootNavigator() {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const areaName = useSessionStore((state) => state.user?.role ?? 'signedOut');
  const { navigator, links } = areas[areaName];
  const linking = useMemo(() => createLinking(links), [links]);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      key={areaName}
      linking={linking}
      initialState={getInitialState()}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.sheet } }}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator screenOptions={stackScreenOptions}>
        <Stack.Screen name="Main" component={navigator} />
        <Stack.Screen name="TrackingLink" component={publicScreens.TrackingLink as ComponentType} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
