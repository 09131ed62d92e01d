import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/MenuButton';
import type { DrawerItem } from '@/components/SideDrawer';
import { useConfig } from '@/hooks/useConfig';
import { useCustomerNavigation } from '@/navigation/types';
import { useCurrentUser } from '@/stores/session';
import { callPhone } from '@/utils/callPhone';
import { formatPhone } from '@/utils/phone';

export function HomeMenu() {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useCustomerNavigation();
  const { phone } = useCurrentUser();
  const supportPhone = useConfig()?.supportPhone;

  const items: DrawerItem[] = [
    { icon: 'history', label: t('menu.orders'), onPress: () => navigation.navigate('Orders') },
    {
      icon: 'map-marker-star-outline',
      label: t('saved.title'),
      onPress: () => navigation.navigate('SavedAddresses'),
    },
    {
      icon: 'account-outline',
      label: t('menu.profile'),
      onPress: () => navigation.navigate('Profile'),
    },
  ];
  if (supportPhone) {
    items.push({
      icon: 'headset',
      label: t('common:actions.callSupport'),
      onPress: () => void callPhone(supportPhone),
    });
  }

  return <MenuButton subtitle={formatPhone(phone)} items={items} />;
}
