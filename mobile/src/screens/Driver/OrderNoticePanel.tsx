import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { SheetHeading } from '@/components/order/SheetHeading';
import { RouteCard } from '@/components/RouteCard';
import type { Tone } from '@/components/tones';
import { type OrderNotice, removeOrderNotice } from '@/stores/orderNotices';
import { formatTime } from '@/utils/dates';

import { DetailLine } from './DetailLine';
import { OrderInstructions, OrderLoad, PickupTime } from './Order/OrderFacts';
import { OverlayPanel } from './OverlayPanel';
import { StatusIcon } from './StatusIcon';

const statusIcons: Record<OrderNotice['kind'], { name: IconName; tone: Tone }> = {
  cancelled: { name: 'close-circle-outline', tone: 'danger' },
  reassigned: { name: 'account-switch-outline', tone: 'warning' },
  unanswered: { name: 'timer-off-outline', tone: 'warning' },
  ended: { name: 'information-outline', tone: 'warning' },
  edited: { name: 'pencil-outline', tone: 'warning' },
  scheduled: { name: 'calendar-clock-outline', tone: 'accent' },
};

export function OrderNoticePanel({ notice }: { notice: OrderNotice }) {
  const { t } = useTranslation('driver');
  const { kind, order, editedFields = [] } = notice;
  const title = t(`notices.${kind}.title`);
  const message = t(`notices.${kind}.message`, {
    fields: editedFields.map((field) => t(`notices.fields.${field}`)).join(', '),
    time: formatTime(order.dispatchAt),
  });
  const acknowledgeNotice = () => removeOrderNotice(order.id);

  return (
    <OverlayPanel
      label={title}
      onClose={acknowledgeNotice}
      footer={<Button size="large" label={t('notices.acknowledge')} onPress={acknowledgeNotice} />}
    >
      <SheetHeading
        title={title}
        subtitle={message}
        trailing={<StatusIcon {...statusIcons[kind]} />}
      />
      <RouteCard pickup={order.pickup.address} dropoff={order.dropoff?.address} />
      {/* A driver has no further access to the names and the note of a removed order. */}
      {kind === 'edited' && <OrderInstructions order={order} />}
      <OrderLoad order={order} />
      <PickupTime scheduledAt={order.scheduledAt} />
      <DetailLine
        icon="receipt-text-outline"
        text={t('order.reference', { reference: order.orderReference })}
      />
    </OverlayPanel>
  );
}
