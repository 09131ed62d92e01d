import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { HomeParamList } from './routes/homeRoutes';
import type { OrderingParamList } from './routes/orderingRoutes';
import type { ProfileParamList } from './routes/profileRoutes';

export type CustomerParamList = HomeParamList & OrderingParamList & ProfileParamList;

export type CustomerScreenProps<Name extends keyof CustomerParamList> = NativeStackScreenProps<
  CustomerParamList,
  Name
>;

export function useCustomerNavigation() {
  return useNavigation<NativeStackNavigationProp<CustomerParamList>>();
}

/** Prefills the email field with what was typed on the previous screen. */
type EmailParams = { email?: string } | undefined;

export type AuthParamList = {
  Welcome: undefined;
  SignIn: EmailParams;
  SignUp: undefined;
  CodeSignIn: EmailParams;
  ResetPassword: EmailParams;
  AcceptInvitation: EmailParams;
};

export type AuthScreenProps<Name extends keyof AuthParamList> = NativeStackScreenProps<
  AuthParamList,
  Name
>;

export type RootParamList = {
  Main: undefined;
  TrackingLink: { token: string };
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;
