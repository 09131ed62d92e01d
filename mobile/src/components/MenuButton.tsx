import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/stores/session';

import { IconButton } from './IconButton';
import { SideDrawer, type SideDrawerProps } from './SideDrawer';

/** The floating button that opens the signed-in user's drawer. */
export function MenuButton(props: Pick<SideDrawerProps, 'subtitle' | 'items' | 'onSignOut'>) {
  const { t } = useTranslation();
  const { firstName, lastName } = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="floating"
        icon="menu"
        label={t('actions.openMenu')}
        onPress={() => setIsOpen(true)}
      />
      <SideDrawer
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`${firstName} ${lastName}`}
        {...props}
      />
    </>
  );
}
