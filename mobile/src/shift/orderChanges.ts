import { getErrorCode } from '@/api/errors';
import { type DriverOrder, listDriverOrders, type Shift } from '@/api/generated';
import {
  addOrderNotice,
  announceCompletion,
  type EditedField,
  type OrderNotice,
  useOrderNoticesStore,
} from '@/stores/orderNotices';
import { useSessionStore } from '@/stores/session';
import { isSameJson } from '@/utils/isSameJson';
import { getServerTime } from '@/utils/serverClock';

const RECENT_ORDER_COUNT = 10;

/** The server's clock is known to this precision. */
const CLOCK_TOLERANCE_MS = 2000;

const fieldSelectors: [EditedField, (order: DriverOrder) => unknown][] = [
  ['type', (order) => order.type],
  ['time', (order) => order.scheduledAt],
  ['pickup', (order) => order.pickup],
  ['dropoff', (order) => order.dropoff],
  ['passengers', (order) => order.passengers],
  ['parcel', (order) => order.parcelSize],
  ['duration', (order) => order.tourMinutes],
  ['contacts', (order) => ({ ...order.contacts, note: null })],
  ['note', (order) => order.contacts?.note],
];

function listEditedFields(previous: DriverOrder, current: DriverOrder): EditedField[] {
  return fieldSelectors
    .filter(([, select]) => !isSameJson(select(previous), select(current)))
    .map(([field]) => field);
}

function listOpenOrders({ activeOrder, upcomingOrders }: Shift): DriverOrder[] {
  return activeOrder ? [activeOrder, ...upcomingOrders] : upcomingOrders;
}

/** The shift omits an order that has left it; the history holds it unless it changed driver. */
async function findRemovalCause(order: DriverOrder): Promise<OrderNotice['kind'] | 'completed'> {
  try {
    const { data } = await listDriverOrders({ query: { limit: RECENT_ORDER_COUNT } });
    const endedOrder = data.items.find(({ id }) => id === order.id);
    if (endedOrder) return endedOrder.state === 'completed' ? 'completed' : 'cancelled';
  } catch (error) {
    console.warn('The cause of an order removal could not be read', getErrorCode(error));
    return 'ended';
  }
  const isOverdue =
    order.acceptBy !== null && Date.parse(order.acceptBy) <= getServerTime() + CLOCK_TOLERANCE_MS;
  return isOverdue ? 'unanswered' : 'reassigned';
}

async function reportRemoval(order: DriverOrder): Promise<void> {
  if (useOrderNoticesStore.getState().declinedOrderId === order.id) {
    useOrderNoticesStore.setState({ declinedOrderId: null });
    return;
  }
  const driverId = useSessionStore.getState().user?.id;
  const cause = await findRemovalCause(order);
  if (useSessionStore.getState().user?.id !== driverId) return;
  if (cause === 'completed') announceCompletion(order);
  else if (cause !== 'ended' || useOrderNoticesStore.getState().completedOrderId !== order.id) {
    addOrderNotice({ kind: cause, order });
  }
}

/** Adds a notice for each order that was scheduled, edited or removed between two shifts. */
export function reportOrderChanges(previous: Shift, current: Shift): void {
  const previousOrders = listOpenOrders(previous);
  const currentOrders = listOpenOrders(current);
  for (const order of currentOrders) {
    const previousOrder = previousOrders.find(({ id }) => id === order.id);
    const editedFields = previousOrder ? listEditedFields(previousOrder, order) : [];
    if (editedFields.length > 0) addOrderNotice({ kind: 'edited', order, editedFields });
    if (!previousOrder && !order.isActive) addOrderNotice({ kind: 'scheduled', order });
  }
  for (const order of previousOrders) {
    if (!currentOrders.some(({ id }) => id === order.id)) void reportRemoval(order);
  }
}
