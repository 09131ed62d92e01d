import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { stackScreenOptions } from '@/navigation/screenOptions';
import { useCurrentUser } from '@/stores/session';

import { adminPages } from '../Admin/adminRoutes';
import { supportPages } from '../supportRoutes';
import { SideNavigation } from './SideNavigation';

const Stack = createNativeStackNavigator();

/** Unmounts a page that is only in the history, which stops its polling and its shortcuts. */
function FocusedPage({ children }: { children: ReactNode }) {
  return useIsFocused() ? children : null;
}

export function ConsoleNavigator() {
  const isAdmin = useCurrentUser().role === 'admin';
  const pages = isAdmin ? [...supportPages, ...adminPages] : supportPages;
  return (
    <Stack.Navigator
      screenOptions={stackScreenOptions}
      screenLayout={({ children }) => <FocusedPage>{children}</FocusedPage>}
      layout={({ state, children }) => (
        <View style={styles.console}>
          <SideNavigation pages={pages} currentPageName={state.routes[state.index]?.name} />
          <View role="main" style={styles.page}>
            {children}
          </View>
        </View>
      )}
    >
      {pages.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  console: { flex: 1, flexDirection: 'row' },
  page: { flex: 1 },
});
