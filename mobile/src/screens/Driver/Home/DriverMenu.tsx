import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/MenuButton';
import type { DrawerItem } from '@/components/SideDrawer';
import { useCurrentUser } from '@/stores/session';
import { callPhone } from '@/utils/callPhone';

import { useDriverNavigation } from '../navigation';
import { useSupportContacts } from '../Order/useSupportContacts';
import { useDriverSignOut } from './useDriverSignOut';

const DESTINATIONS = [
  { name: 'upcoming', icon: 'calendar-clock-outline', route: 'DriverUpcoming' },
  { name: 'history', icon: 'chart-bar', route: 'DriverHistory' },
  { name: 'profile', icon: 'account-outline', route: 'DriverProfile' },
] as const;

export function DriverMenu() {
  const { t } = useTranslation(['driver', 'common']);
  const navigation = useDriverNavigation();
  const { driver } = useCurrentUser();
  const signOut = useDriverSignOut();

  const items: DrawerItem[] = [
    ...DESTINATIONS.map(({ name, icon, route }) => ({
      icon,
      label: t(`menu.${name}`),
      onPress: () => navigation.navigate(route),
    })),
    ...useSupportContacts().map(({ phone }) => ({
      icon: 'headset' as const,
      label: t('common:actions.callSupport'),
      onPress: () => callPhone(phone),
    })),
  ];

  return <MenuButton subtitle={driver?.vehicleLabel} items={items} onSignOut={signOut} />;
}
