import { type PathConfigMap, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DriverProfileScreen } from '@/screens/Driver/DriverProfileScreen';
import { HistoryScreen } from '@/screens/Driver/History/HistoryScreen';
import { DriverHomeScreen } from '@/screens/Driver/Home/DriverHomeScreen';
import type { DriverParamList } from '@/screens/Driver/navigation';
import { ShiftLayout } from '@/screens/Driver/ShiftLayout';
import { UpcomingScreen } from '@/screens/Driver/UpcomingScreen';

import { stackScreenOptions } from './screenOptions';

const Stack = createNativeStackNavigator<DriverParamList>();

export const driverLinks: PathConfigMap<DriverParamList> = {
  DriverHome: '',
  DriverUpcoming: 'driver/upcoming',
  DriverHistory: 'driver/history',
  DriverProfile: 'driver/profile',
};

export function DriverNavigator() {
  return (
    <Stack.Navigator
      screenOptions={stackScreenOptions}
      layout={({ state, navigation, children }) => (
        <ShiftLayout
          isHomeFocused={state.routes[state.index]?.name === 'DriverHome'}
          onOrderAccepted={() => navigation.dispatch(StackActions.popTo('DriverHome'))}
        >
          {children}
        </ShiftLayout>
      )}
    >
      <Stack.Screen name="DriverHome" component={DriverHomeScreen} />
      <Stack.Screen name="DriverUpcoming" component={UpcomingScreen} />
      <Stack.Screen name="DriverHistory" component={HistoryScreen} />
      <Stack.Screen name="DriverProfile" component={DriverProfileScreen} />
    </Stack.Navigator>
  );
}
