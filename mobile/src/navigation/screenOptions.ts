import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Screens draw their own header (`Screen`) or floating controls. */
export const stackScreenOptions: NativeStackNavigationOptions = { headerShown: false };
