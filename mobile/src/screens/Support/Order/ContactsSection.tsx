import { useTranslation } from 'react-i18next';

import type { SupportOrder } from '@/api/generated';

import { PhoneLink } from '../components/PhoneLink';
import { DetailRow, Section } from './Section';

export function ContactsSection({ order }: { order: SupportOrder }) {
  const { t } = useTranslation('support');
  const rows = [
    { title: order.childName, caption: t('contacts.child'), phone: null },
    {
      title: order.meetContactName,
      caption: t('contacts.meetContact'),
      phone: order.meetContactPhone,
    },
    { title: order.recipientName, caption: t('contacts.recipient'), phone: order.recipientPhone },
    { title: order.note, caption: t('contacts.note'), phone: null },
  ];
  if (rows.every(({ title }) => !title)) return null;
  return (
    <Section title={t('contacts.title')}>
      {rows.map(({ title, caption, phone }) =>
        title ? (
          <DetailRow key={caption} title={title} caption={caption}>
            <PhoneLink phone={phone} />
          </DetailRow>
        ) : null,
      )}
    </Section>
  );
}
