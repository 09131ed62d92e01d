import { getErrorCode, getErrorMessage, getErrorStatus, isConnectionError } from '@/api/errors';
import {
  changeOrderState,
  type DriverOrder,
  type IncidentReport,
  reportIncident,
  type StateChange,
} from '@/api/generated';
import { showToast } from '@/components/Toast';
import { i18n } from '@/i18n';
import { announceCompletion, useOrderNoticesStore } from '@/stores/orderNotices';
import { useSessionStore } from '@/stores/session';
import { type QueuedStep, useStepQueueStore } from '@/stores/stepQueue';

import { refreshShift, updateCachedShift } from './shiftCache';
import { applyStep } from './steps';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Refusals that mean the order has moved on, which the refetched shift reports by itself. */
const SUPERSEDED_STEP_CODES = ['invalid_transition', 'not_found'];

let pendingDrain: Promise<void> | null = null;

function isRetryable(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 500;
  return status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
}

function getFirstStep(): QueuedStep | undefined {
  const driverId = useSessionStore.getState().user?.id;
  return useStepQueueStore.getState().steps.find((step) => step.driverId === driverId);
}

function reportRefusal(step: QueuedStep, error: unknown): void {
  if (step.change.state === 'completed') {
    useOrderNoticesStore.setState({ completedOrder: null, completedOrderId: null });
  }
  if (!SUPERSEDED_STEP_CODES.includes(getErrorCode(error))) {
    showToast(i18n.t('driver:queue.refused', { reason: getErrorMessage(error) }), 'error');
  }
}

/** The server ignores a repeat of the last step, so a step whose response was lost is resent. */
async function sendQueuedStep(step: QueuedStep): Promise<void> {
  try {
    await changeOrderState({ path: { order_id: step.orderId }, body: step.change });
    if (step.change.state === 'completed') {
      useOrderNoticesStore.setState({ completedOrderId: step.orderId });
    }
    await updateCachedShift((shift) => applyStep(shift, step));
  } catch (error) {
    if (isRetryable(error)) {
      useStepQueueStore.setState({ isDelayed: true });
      throw error;
    }
    reportRefusal(step, error);
  }
  useStepQueueStore.setState(({ steps }) => ({
    steps: steps.filter((queuedStep) => queuedStep !== step),
    isDelayed: false,
  }));
  void refreshShift();
}

async function drainQueue(): Promise<void> {
  if (!useStepQueueStore.persist.hasHydrated()) await useStepQueueStore.persist.rehydrate();
  for (let step = getFirstStep(); step; step = getFirstStep()) await sendQueuedStep(step);
}

/** Sends the queue in order, one request at a time. Rejects if a step must be sent again. */
export function sendQueuedSteps(): Promise<void> {
  pendingDrain ??= drainQueue().finally(() => {
    pendingDrain = null;
  });
  return pendingDrain;
}

/** `sendQueuedSteps` for callers that try again later. Never rejects. */
export async function retryQueuedSteps(): Promise<void> {
  try {
    await sendQueuedSteps();
  } catch (error) {
    if (!isConnectionError(error)) console.warn('A queued step failed', getErrorCode(error));
  }
}

/** Stores a step that does not need the server's answer, and sends it as soon as possible. */
export function enqueueStep(driverId: string, order: DriverOrder, change: StateChange): void {
  const step = { driverId, orderId: order.id, change };
  useStepQueueStore.setState(({ steps }) => ({ steps: [...steps, step] }));
  if (change.state === 'completed') announceCompletion(order);
  void retryQueuedSteps();
}

/** Sends a step that needs the server's answer, after the queued ones. It is never stored. */
export async function sendStep(order: DriverOrder, change: StateChange): Promise<void> {
  try {
    await sendQueuedSteps();
    await changeOrderState({ path: { order_id: order.id }, body: change });
    if (change.state === 'completed') announceCompletion(order);
    await updateCachedShift((shift) => applyStep(shift, { orderId: order.id, change }));
  } finally {
    void refreshShift();
  }
}

/** Reports an incident on the order's current step, so after the queued ones. */
export async function sendIncident(order: DriverOrder, report: IncidentReport): Promise<void> {
  await sendQueuedSteps();
  await reportIncident({ path: { order_id: order.id }, body: report });
  await refreshShift();
}

/** Returns the message for a failure of a request that cannot be queued. */
export function getStepErrorMessage(error: unknown): string {
  return isConnectionError(error) ? i18n.t('driver:queue.needsConnection') : getErrorMessage(error);
}
