import { useTranslation } from 'react-i18next';

import { useConfig } from '@/hooks/useConfig';

import type { Contact } from './contacts';

/** Returns support as a list of one contact, which is empty until its phone is known. */
export function useSupportContacts(): Contact[] {
  const { t } = useTranslation('driver');
  const phone = useConfig()?.supportPhone;
  return phone ? [{ role: 'support', name: t('contacts.support'), phone }] : [];
}
