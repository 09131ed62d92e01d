import { WebConsoleScreen } from '@/screens/Account/WebConsoleScreen';

// The console is laid out for a desk: `SupportNavigator.web.tsx` keeps it out of the phone bundles.

export const supportLinks = {};

export function SupportNavigator() {
  return <WebConsoleScreen />;
}
