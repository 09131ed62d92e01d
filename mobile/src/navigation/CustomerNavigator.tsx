import type { PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { PanelLayout } from '@/components/PanelLayout';
import { useOrderUpdates } from '@/screens/Customer/Tracking/useOrderUpdates';

import { homeLinks, homeScreens } from './routes/homeRoutes';
import { orderingLinks, orderingScreens } from './routes/orderingRoutes';
import { profileLinks, profileScreens } from './routes/profileRoutes';
import { stackScreenOptions } from './screenOptions';
import type { CustomerParamList } from './types';

const Stack = createNativeStackNavigator<CustomerParamList>();

const screenEntries = Object.entries({ ...homeScreens, ...orderingScreens, ...profileScreens }) as [
  keyof CustomerParamList,
  ComponentType,
][];

/** These screens fill the window at any width. */
const MAP_ROUTE_NAMES: (keyof CustomerParamList)[] = ['Home', 'PickOnMap', 'Quote', 'Tracking'];

export const customerLinks: PathConfigMap<CustomerParamList> = {
  ...homeLinks,
  ...orderingLinks,
  ...profileLinks,
};

export function CustomerNavigator() {
  useOrderUpdates();
  return (
    <Stack.Navigator
      initialRouteName="Home"
      screenOptions={stackScreenOptions}
      screenLayout={({ route, children }) =>
        MAP_ROUTE_NAMES.includes(route.name) ? children : <PanelLayout>{children}</PanelLayout>
      }
    >
      {screenEntries.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
