import AsyncStorage from '@react-native-async-storage/async-storage';
import { HttpResponse } from 'msw';

import { useToastStore } from '@/components/Toast';
import { useOrderNoticesStore } from '@/stores/orderNotices';
import { endSession } from '@/stores/session';
import { useStepQueueStore } from '@/stores/stepQueue';
import {
  buildDriverOrder,
  buildErrorResponse,
  driverUser,
  mockStateChanges,
} from '@/testing/driverData';
import { setSignedInUser } from '@/testing/renderScreen';

import { enqueueStep, retryQueuedSteps, sendQueuedSteps, sendStep } from './stepSender';

const STORAGE_KEY = 'cabriole.stepQueue';
const order = buildDriverOrder({ type: 'pickup' });

async function enqueueWithoutSignal(...states: string[]) {
  mockStateChanges(() => HttpResponse.error());
  states.forEach((state) => enqueueStep(driverUser.id, order, { state }));
  await retryQueuedSteps();
}

function getQueuedStates() {
  return useStepQueueStore.getState().steps.map(({ change }) => change.state);
}

beforeEach(() => setSignedInUser(driverUser));

test('sends queued steps in order and once, also when triggered concurrently', async () => {
  await enqueueWithoutSignal('arrived', 'in_progress');
  const changes = mockStateChanges();

  await Promise.all([sendQueuedSteps(), sendQueuedSteps()]);
  await sendQueuedSteps();

  expect(changes).toEqual([{ state: 'arrived' }, { state: 'in_progress' }]);
});

test('restores the queue after a restart', async () => {
  await enqueueWithoutSignal('arrived');
  const storedQueue = await AsyncStorage.getItem(STORAGE_KEY);
  useStepQueueStore.setState({ steps: [] });
  await AsyncStorage.setItem(STORAGE_KEY, storedQueue);
  const changes = mockStateChanges();

  await useStepQueueStore.persist.rehydrate();
  await sendQueuedSteps();

  expect(changes).toEqual([{ state: 'arrived' }]);
});

test.each([
  [500, 'internal_error'],
  [429, 'rate_limited'],
  [401, 'unauthenticated'],
])('keeps a step, and holds back the next, after a %i', async (status, code) => {
  await enqueueWithoutSignal('arrived', 'in_progress');
  const changes = mockStateChanges(() => buildErrorResponse(status, code));

  await expect(sendQueuedSteps()).rejects.toMatchObject({ status });

  expect(changes).toEqual([{ state: 'arrived' }]);
  expect(getQueuedStates()).toEqual(['arrived', 'in_progress']);
});

test('drops a step that support has already made, and sends the next', async () => {
  await enqueueWithoutSignal('arrived', 'in_progress');
  const changes = mockStateChanges(({ state }) =>
    state === 'arrived' ? buildErrorResponse(409, 'invalid_transition') : undefined,
  );

  await sendQueuedSteps();

  expect(changes).toHaveLength(2);
  expect(getQueuedStates()).toEqual([]);
  expect(useToastStore.getState().toast).toBeNull();
});

test('withdraws a completion that the server refuses, and says so', async () => {
  await enqueueWithoutSignal('completed');
  mockStateChanges(() => buildErrorResponse(422, 'invalid_input'));

  await sendQueuedSteps();

  expect(useOrderNoticesStore.getState().completedOrder).toBeNull();
  expect(useToastStore.getState().toast?.message).toMatch(/^A step was not recorded/);
});

test('sends a step with a code after the queued ones', async () => {
  await enqueueWithoutSignal('arrived');
  const changes = mockStateChanges();

  await sendStep(order, { state: 'in_progress', pickupCode: '0472' });

  expect(changes).toEqual([{ state: 'arrived' }, { state: 'in_progress', pickupCode: '0472' }]);
});

test('never stores a step with a code', async () => {
  mockStateChanges(() => HttpResponse.error());
  await expect(sendStep(order, { state: 'in_progress', pickupCode: '0472' })).rejects.toThrow();
  expect(getQueuedStates()).toEqual([]);
});

test('does not send the steps of another driver', async () => {
  await enqueueWithoutSignal('arrived');
  setSignedInUser({ ...driverUser, id: 'other-driver' });
  const changes = mockStateChanges();

  await sendQueuedSteps();

  expect(changes).toEqual([]);
});

test('erases the queue on sign-out', async () => {
  await enqueueWithoutSignal('arrived');
  await endSession('signedOut');
  expect(await AsyncStorage.getItem(STORAGE_KEY)).not.toContain('arrived');
});
