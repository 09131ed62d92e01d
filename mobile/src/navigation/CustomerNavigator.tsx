import type { PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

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

export const customerLinks: PathConfigMap<CustomerParamList> = {
  ...homeLinks,
  ...orderingLinks,
  ...profileLinks,
};

export function CustomerNavigator() {
  useOrderUpdates();
  return (
    <Stack.Navigator initialRouteName="Home" screenOptions={stackScreenOptions}>
      {screenEntries.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
