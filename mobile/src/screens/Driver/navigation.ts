import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type DriverParamList = {
  DriverHome: undefined;
  DriverUpcoming: undefined;
  DriverHistory: undefined;
  DriverProfile: undefined;
};

export function useDriverNavigation() {
  return useNavigation<NativeStackNavigationProp<DriverParamList>>();
}
