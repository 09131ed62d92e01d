import { useTranslation } from 'react-i18next';

import type { DriverOrder } from '@/api/generated';
import { Notice } from '@/components/Notice';
import { describeTrip } from '@/components/order/describeTrip';
import { PARCEL_WEIGHTS_KG } from '@/components/order/ParcelSizeField';
import { formatRelativeDateTime } from '@/utils/dates';

import { DetailLine } from '../DetailLine';

/** The child and the helmet reminder, and the customer's note. */
export function OrderInstructions({ order: { contacts } }: { order: DriverOrder }) {
  const { t } = useTranslation('driver');
  return (
    <>
      {contacts?.childName ? (
        <Notice
          tone="accent"
          icon="racing-helmet"
          title={t('order.child', { name: contacts.childName })}
          message={t('order.helmet')}
        />
      ) : null}
      {contacts?.note ? (
        <Notice icon="note-text-outline" title={t('order.note')} message={contacts.note} />
      ) : null}
    </>
  );
}

/** The order's type, and what the driver carries. */
export function OrderLoad({ order }: { order: DriverOrder }) {
  const { t } = useTranslation(['driver', 'common']);
  const { type, parcelSize, passengers, tourMinutes } = order;
  const load = parcelSize
    ? t('order.parcel', { size: parcelSize, weightKg: PARCEL_WEIGHTS_KG[parcelSize] })
    : describeTrip({ passengers, tourMinutes });
  return (
    <DetailLine
      icon={parcelSize ? 'package-variant-closed' : 'account-outline'}
      text={`${t(`common:orderType.${type}`)} · ${load}`}
    />
  );
}

/** Renders nothing for an immediate order. */
export function PickupTime({ scheduledAt }: { scheduledAt: string | null }) {
  const { t } = useTranslation('driver');
  if (scheduledAt === null) return null;
  const time = formatRelativeDateTime(scheduledAt);
  return <DetailLine icon="clock-outline" text={t('proposal.scheduled', { time })} />;
}
