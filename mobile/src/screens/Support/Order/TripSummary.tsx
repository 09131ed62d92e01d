import { useTranslation } from 'react-i18next';

import type { SupportOrder } from '@/api/generated';
import { describeTrip } from '@/components/order/describeTrip';
import { RouteCard } from '@/components/RouteCard';
import { Text } from '@/components/Text';
import { formatRelativeDateTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';

import { DetailRow } from './Section';

export function TripSummary({ order }: { order: SupportOrder }) {
  const { t } = useTranslation(['support', 'common']);
  const time = formatRelativeDateTime(order.serviceAt);
  return (
    <>
      <RouteCard
        pickup={order.pickup.address || null}
        dropoff={order.dropoff ? order.dropoff.address || null : undefined}
        pickupPlaceholder={t('order.erasedAddress')}
        dropoffPlaceholder={t('order.erasedAddress')}
      />
      <DetailRow
        title={`${t(`common:orderTypeShort.${order.type}`)} · ${time}`}
        caption={`${t(order.scheduledAt ? 'order.scheduled' : 'order.immediate')} · ${describeTrip(order)}`}
      >
        <Text weight="semibold" isTabular>
          {formatCents(order.totalCents)}
        </Text>
      </DetailRow>
    </>
  );
}
