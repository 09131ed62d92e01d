import type { CustomerOrder, OrderState, OrderType } from '@/api/generated';
import { i18n } from '@/i18n';
import { formatRelativeDateTime, formatTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';

/** An order's state as its customer experiences it. */
export type OrderStage = Exclude<OrderState, 'quoted'> | 'scheduled' | 'cardUpdate';

/** The fields that a tracking link exposes; the optional ones are the customer's only. */
export type TrackedOrder = Pick<
  CustomerOrder,
  | 'type'
  | 'state'
  | 'pickup'
  | 'dropoff'
  | 'scheduledAt'
  | 'tourMinutes'
  | 'startedAt'
  | 'endedAt'
  | 'routeGeometry'
  | 'approachGeometry'
> &
  Partial<Pick<CustomerOrder, 'childName' | 'needsCardUpdate' | 'cancellationFeeCents'>> & {
    driver: { firstName: string } | null;
  };

const typeGroups = {
  ride: 'ride',
  child: 'child',
  delivery: 'parcel',
  pickup: 'parcel',
  tour: 'tour',
} as const satisfies Record<OrderType, string>;

/** `isAwaitingDispatch` is true for a scheduled order until its dispatch time. */
export function getOrderStage(order: TrackedOrder, isAwaitingDispatch: boolean): OrderStage {
  const state = order.state === 'quoted' ? 'requested' : order.state;
  if (state !== 'requested' && state !== 'assigned') return state;
  if (order.needsCardUpdate) return 'cardUpdate';
  return isAwaitingDispatch ? 'scheduled' : state;
}

export function getStageTitle(order: TrackedOrder, stage: OrderStage): string {
  if (stage === 'in_progress' || stage === 'completed') {
    return i18n.t(`tracking:status.${stage}.${typeGroups[order.type]}`, {
      childName: order.childName ?? i18n.t('tracking:status.unnamedChild'),
    });
  }
  return i18n.t(`tracking:status.${stage}`, {
    driverName: order.driver?.firstName ?? i18n.t('tracking:status.unnamedDriver'),
  });
}

function describeDestination({ dropoff, startedAt, tourMinutes }: TrackedOrder) {
  if (dropoff) return i18n.t('tracking:subtitle.destination', { address: dropoff.address });
  if (!startedAt || !tourMinutes) return undefined;
  const time = formatTime(Date.parse(startedAt) + tourMinutes * 60_000);
  return i18n.t('tracking:subtitle.tourEnd', { time });
}

export function getStageSubtitle(order: TrackedOrder, stage: OrderStage): string | undefined {
  switch (stage) {
    case 'scheduled':
      return order.scheduledAt ? formatRelativeDateTime(order.scheduledAt) : undefined;
    case 'cardUpdate':
      return i18n.t('tracking:subtitle.cardUpdate');
    case 'requested':
      return i18n.t('tracking:subtitle.searching');
    case 'assigned':
    case 'driver_en_route':
    case 'arrived':
      return i18n.t('tracking:subtitle.meetingPoint', { address: order.pickup.address });
    case 'in_progress':
      return describeDestination(order);
    case 'completed':
      return order.endedAt ? formatRelativeDateTime(order.endedAt) : undefined;
    case 'cancelled':
    case 'no_driver':
      return order.cancellationFeeCents
        ? i18n.t('tracking:subtitle.cancellationFee', {
            amount: formatCents(order.cancellationFeeCents),
          })
        : i18n.t('tracking:subtitle.notCharged');
  }
}
