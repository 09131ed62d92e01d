import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { queryClient } from '@/api/queryClient';
import { ConfirmDialogHost } from '@/components/ConfirmDialog';
import { ToastHost } from '@/components/Toast';
import { stackScreenOptions } from '@/navigation/screenOptions';
import { type User, useSessionStore } from '@/stores/session';

import { buildUser } from './users';

const Stack = createNativeStackNavigator();

interface RenderOptions {
  /** Defaults to a customer with a card; null renders signed out. */
  user?: User | null;
}

interface RenderScreenOptions extends RenderOptions {
  params?: object;
  routeName?: string;
  /** Routes that the screen may open: names render nothing, a map renders its components. */
  otherRoutes?: string[] | Record<string, ComponentType>;
  /** A route placed under the screen, so that it can go back. */
  previousRoute?: string;
}

export function setSignedInUser(user: User | null = buildUser()) {
  useSessionStore.setState({
    user,
    lastUserId: user?.id ?? null,
    accessToken: user && 'test-token',
  });
}

export function TestProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        {children}
        <ConfirmDialogHost />
        <ToastHost />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

/** Unmounts a signed-in screen when the session ends, as the root navigator does. */
function SessionGate({ children }: { children: ReactNode }) {
  return useSessionStore((state) => state.user) ? children : null;
}

function EmptyScreen() {
  return null;
}

export function renderWithProviders(element: ReactElement, { user }: RenderOptions = {}) {
  setSignedInUser(user);
  return render(element, { wrapper: TestProviders });
}

export function renderScreen(
  component: ComponentType,
  { params, user, routeName = 'Tested', otherRoutes = [], previousRoute }: RenderScreenOptions = {},
) {
  const navigation = createNavigationContainerRef();
  const screens = {
    ...(previousRoute && { [previousRoute]: EmptyScreen }),
    ...(Array.isArray(otherRoutes)
      ? Object.fromEntries(otherRoutes.map((name) => [name, EmptyScreen]))
      : otherRoutes),
    [routeName]: component,
  };
  const routes = [...(previousRoute ? [{ name: previousRoute }] : []), { name: routeName, params }];
  const navigator = (
    <NavigationContainer ref={navigation} initialState={{ routes }}>
      <Stack.Navigator screenOptions={stackScreenOptions}>
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
  const element = user === null ? navigator : <SessionGate>{navigator}</SessionGate>;
  return { ...renderWithProviders(element, { user }), navigation };
}
