import type { CodeKind, DriverOrder, OrderState, OrderType, Shift } from '@/api/generated';
import { hasHandover } from '@/components/order/handover';
import type { QueuedStep } from '@/stores/stepQueue';
import { getServerTime } from '@/utils/serverClock';

/** The states of an accepted order, in sequence. */
const STEP_STATES: OrderState[] = ['driver_en_route', 'arrived', 'in_progress', 'completed'];

export const MAX_CODE_ATTEMPTS = 5;

/** The server's rule, repeated for the states that the device reaches without a connection. */
function getRequiredCodeKind(type: OrderType, state: OrderState): CodeKind | null {
  if (state === (type === 'pickup' ? 'in_progress' : 'arrived')) return 'pickup';
  return state === 'in_progress' && hasHandover(type) ? 'handover' : null;
}

function advanceOrder(order: DriverOrder, state: OrderState): DriverOrder {
  const codeKind = getRequiredCodeKind(order.type, state);
  return {
    ...order,
    state,
    acceptBy: null,
    startedAt: state === 'in_progress' ? new Date(getServerTime()).toISOString() : null,
    requiredCode: codeKind && { kind: codeKind, remainingAttempts: MAX_CODE_ATTEMPTS },
  };
}

/** Returns `shift` as it will be once the server has applied the step. Never moves backwards. */
export function applyStep(
  shift: Shift,
  { orderId, change: { state } }: Omit<QueuedStep, 'driverId'>,
): Shift {
  const order = shift.activeOrder;
  if (order?.id !== orderId) return shift;
  if (STEP_STATES.indexOf(state) <= STEP_STATES.indexOf(order.state)) return shift;
  return { ...shift, activeOrder: state === 'completed' ? null : advanceOrder(order, state) };
}

/** Tells whether a child could not be handed over, after which only support may complete. */
export function isAwaitingSupport({ type, incident }: DriverOrder): boolean {
  return type === 'child' && incident?.kind === 'handover_failed';
}
