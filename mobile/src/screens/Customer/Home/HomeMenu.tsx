import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { type DrawerItem, SideDrawer } from '@/components/SideDrawer';
import { useConfig } from '@/hooks/useConfig';
import { useCustomerNavigation } from '@/navigation/types';
import { useCurrentUser } from '@/stores/session';
import { callPhone } from '@/utils/callPhone';
import { formatPhone } from '@/utils/phone';

export function HomeMenu() {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useCustomerNavigation();
  const { firstName, lastName, phone } = useCurrentUser();
  const supportPhone = useConfig()?.supportPhone;
  const [isOpen, setIsOpen] = useState(false);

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

  return (
    <>
      <IconButton
        variant="floating"
        icon="menu"
        label={t('common:actions.openMenu')}
        onPress={() => setIsOpen(true)}
      />
      <SideDrawer
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`${firstName} ${lastName}`}
        subtitle={formatPhone(phone)}
        items={items}
      />
    </>
  );
}
