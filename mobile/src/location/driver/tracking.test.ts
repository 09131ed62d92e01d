import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { executeTask } from 'expo-task-manager';
import { http, HttpResponse } from 'msw';
import { AppState, Platform } from 'react-native';

import { client } from '@/api/client';
import { writeToken } from '@/storage/tokenStorage';
import { writeStoredUser } from '@/storage/userStorage';
import { useOrderNoticesStore } from '@/stores/orderNotices';
import { useSessionStore } from '@/stores/session';
import { useStepQueueStore } from '@/stores/stepQueue';
import { driverUser, getFutureTime, mockStateChanges } from '@/testing/driverData';
import { setSignedInUser } from '@/testing/renderScreen';
import { apiUrl, mockError, mockNetworkError, mockRequest, server } from '@/testing/server';

import { startTracking, stopTracking, TRACKING_TASK_NAME } from './tracking';

jest.mock('expo-location');

const idleReply = {
  nextPingInS: 30,
  activeOrderId: null,
  activeOrderState: null,
  offeredOrderId: null,
  offerExpiresAt: null,
};
const activeReply = {
  ...idleReply,
  nextPingInS: 5,
  activeOrderId: 'order-1',
  activeOrderState: 'driver_en_route',
};
const offerReply = { ...idleReply, offeredOrderId: 'order-1', offerExpiresAt: getFutureTime(60) };

function mockPings(reply: object) {
  return mockRequest('post', '/driver/pings', reply);
}

function deliverFix(latitudes = [45.76]) {
  const locations = latitudes.map((latitude) => ({ coords: { latitude, longitude: 4.83 } }));
  return executeTask(TRACKING_TASK_NAME, { data: { locations } });
}

async function deliverFixes(fixCount: number, intervalMs: number) {
  for (let index = 0; index < fixCount; index += 1) {
    await deliverFix();
    jest.setSystemTime(Date.now() + intervalMs);
  }
}

function getNotificationTitles() {
  return jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mock.calls.map(([request]) => request.content.title);
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(true);
  AppState.currentState = 'background';
  setSignedInUser(driverUser);
});

afterEach(async () => {
  await stopTracking();
  jest.useRealTimers();
});

describe('registration', () => {
  test('asks for fixes that continue while the driver is still and the phone locked', async () => {
    await startTracking();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      TRACKING_TASK_NAME,
      expect.objectContaining({
        timeInterval: 5000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: expect.objectContaining({ notificationTitle: 'You are on duty' }),
      }),
    );
  });

  test('does not stop a task that is not registered', async () => {
    jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(false);
    await stopTracking();
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('can stop after a failed start', async () => {
    jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValueOnce(new Error('Refused'));
    await expect(startTracking()).rejects.toThrow('Refused');
    await stopTracking();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });
});

describe('pings', () => {
  test('sends the newest fix of a batch', async () => {
    const pings = mockPings(activeReply);
    await deliverFix([45.7, 45.8]);
    expect(pings).toEqual([{ lat: 45.8, lon: 4.83, at: new Date().toISOString() }]);
  });

  test('sends 12 pings for 60 fixes in a minute on an order', async () => {
    const pings = mockPings(activeReply);
    await deliverFixes(60, 1000);
    expect(pings).toHaveLength(12);
  });

  test('sends a ping every 30 seconds without an order', async () => {
    const pings = mockPings(idleReply);
    await deliverFixes(120, 1000);
    expect(pings).toHaveLength(4);
  });

  test('sends every fix that arrives slightly early', async () => {
    const pings = mockPings(activeReply);
    await deliverFixes(10, 4900);
    expect(pings).toHaveLength(10);
  });

  test('continues after the clock is set back', async () => {
    const pings = mockPings(activeReply);
    await deliverFixes(2, -3_600_000);
    expect(pings).toHaveLength(2);
  });

  test('continues for 20 minutes while the driver is still and the phone locked', async () => {
    // An in-memory adapter answers within the simulated time, which a socket would not.
    const adapter = jest.fn(async (config) => ({
      data: idleReply,
      status: 200,
      headers: {},
      config,
    }));
    client.setConfig({ adapter });

    await deliverFix();
    for (let elapsedS = 5; elapsedS < 20 * 60; elapsedS += 5) {
      await jest.advanceTimersByTimeAsync(5000);
      // iOS delivers nothing to a still device.
      if (Platform.OS === 'android') await deliverFix();
    }

    client.setConfig({ adapter: 'http' });
    expect(adapter).toHaveBeenCalledTimes(40);
  });

  test('sends nothing once the position is unknown', async () => {
    const pings = mockPings(activeReply);
    await deliverFix();

    await executeTask(TRACKING_TASK_NAME, { error: { code: 0, message: 'Location unknown' } });
    await executeTask(TRACKING_TASK_NAME, { data: { locations: [] } });

    expect(jest.getTimerCount()).toBe(0);
    expect(pings).toHaveLength(1);
  });

  test('keeps tracking through 90 seconds without signal', async () => {
    mockNetworkError('post', '/driver/pings');
    await deliverFixes(18, 5000);
    const pings = mockPings(idleReply);

    await deliverFix();

    expect(pings).toHaveLength(1);
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('sends the queued steps after a ping', async () => {
    mockPings(activeReply);
    const changes = mockStateChanges();
    const step = { driverId: driverUser.id, orderId: 'order-1', change: { state: 'arrived' } };
    useStepQueueStore.setState({ steps: [step] });

    await deliverFix();

    expect(changes).toEqual([{ state: 'arrived' }]);
  });
});

describe('session', () => {
  test('reads the token from storage in a headless start', async () => {
    setSignedInUser(null);
    await writeStoredUser({ user: driverUser, lastUserId: driverUser.id });
    await writeToken('stored-token');
    const authorizations: unknown[] = [];
    server.use(
      http.post(apiUrl('/driver/pings'), ({ request }) => {
        authorizations.push(request.headers.get('Authorization'));
        return HttpResponse.json(idleReply);
      }),
    );

    await deliverFix();

    expect(authorizations).toEqual(['Bearer stored-token']);
  });

  test('stops without a ping when nobody is signed in', async () => {
    setSignedInUser(null);
    const pings = mockPings(idleReply);
    await deliverFix();
    expect(pings).toEqual([]);
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(TRACKING_TASK_NAME);
  });

  test('stops when the server says that the driver is off duty', async () => {
    mockError('post', '/driver/pings', 409, 'driver_off_duty');
    await deliverFix();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(TRACKING_TASK_NAME);
  });

  test('stops on a 401', async () => {
    mockError('post', '/driver/pings', 401, 'unauthenticated');
    await deliverFix();
    expect(useSessionStore.getState().user).toBeNull();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(TRACKING_TASK_NAME);
  });
});

describe('notifications', () => {
  test('notifies once of an offer while locked, with the sound', async () => {
    mockPings(offerReply);
    await deliverFixes(2, 30_000);

    expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toEqual([
      [
        expect.objectContaining({
          content: expect.objectContaining({ title: 'New order', sound: 'offer.wav' }),
          trigger: Platform.OS === 'android' ? { channelId: 'orders' } : null,
        }),
      ],
    ]);
  });

  test('notifies again when the same order is offered again', async () => {
    mockPings(offerReply);
    await deliverFixes(1, 30_000);
    mockPings({ ...offerReply, offerExpiresAt: getFutureTime(600) });
    await deliverFix();
    expect(getNotificationTitles()).toEqual(['New order', 'New order']);
  });

  test('does not notify in the foreground', async () => {
    AppState.currentState = 'active';
    mockPings(offerReply);
    await deliverFix();
    expect(getNotificationTitles()).toEqual([]);
  });

  test('dismisses the notification of an offer that has closed', async () => {
    mockPings(offerReply);
    await deliverFixes(1, 30_000);
    mockPings(idleReply);
    await deliverFix();
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('notifies of an order assigned by support', async () => {
    mockPings({ ...activeReply, activeOrderState: 'assigned' });
    await deliverFixes(3, 5000);
    expect(getNotificationTitles()).toEqual(['An order is assigned to you']);
  });

  test('notifies when the accepted order is removed', async () => {
    mockPings(activeReply);
    await deliverFixes(1, 5000);
    mockPings(idleReply);
    await deliverFixes(2, 30_000);
    expect(getNotificationTitles()).toEqual(['Your order has ended']);
  });

  test('does not notify of an order that the driver completed', async () => {
    mockPings(activeReply);
    await deliverFixes(1, 5000);
    useOrderNoticesStore.setState({ completedOrderId: 'order-1' });
    mockPings(idleReply);
    await deliverFix();
    expect(getNotificationTitles()).toEqual([]);
  });
});
