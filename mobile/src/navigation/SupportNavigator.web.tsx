import { adminPages } from '@/screens/Support/Admin/adminRoutes';
import { supportPages } from '@/screens/Support/supportRoutes';

export { ConsoleNavigator as SupportNavigator } from '@/screens/Support/shell/ConsoleNavigator';

export const supportLinks = Object.fromEntries(
  [...supportPages, ...adminPages].map(({ name, path }) => [name, path]),
);
