import type { PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AuthLayout } from '@/screens/Auth/AuthLayout';
import { CodeSignInScreen } from '@/screens/Auth/CodeSignInScreen';
import { ResetPasswordScreen } from '@/screens/Auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/Auth/SignInScreen';
import { SignUpScreen } from '@/screens/Auth/SignUpScreen';
import { WelcomeScreen } from '@/screens/Auth/WelcomeScreen';

import { stackScreenOptions } from './screenOptions';
import type { AuthParamList } from './types';

const Stack = createNativeStackNavigator<AuthParamList>();

export const authLinks: PathConfigMap<AuthParamList> = {
  Welcome: '',
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  CodeSignIn: 'sign-in/code',
  ResetPassword: 'reset-password',
  AcceptInvitation: 'invitation',
};

export function AuthNavigator() {
  return (
    <AuthLayout>
      <Stack.Navigator screenOptions={stackScreenOptions}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="AcceptInvitation" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </AuthLayout>
  );
}
