import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';
import { onSessionEnd, restoreSession, useSessionStore } from '@/stores/session';
import { lightColors } from '@/theme/colors';

import type { Coordinates } from '../coordinates';
import { FIX_INTERVAL_MS, reportFix, resetPings } from './pings';

export const TRACKING_TASK_NAME = 'cabriole.driverTracking';

let repeatTimeout: ReturnType<typeof setTimeout> | undefined;
let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs starts and stops one at a time: stopping a task that is not registered throws. */
function runSerially(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

/** Android refuses this call while the app is in the background. Repeating it is harmless. */
export function startTracking(): Promise<void> {
  return runSerially(() =>
    Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: FIX_INTERVAL_MS,
      // Both defaults stop the fixes of a stationary driver: 50 m on Android, and true on iOS.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.OtherNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18n.t('driver:notifications.service.title'),
        notificationBody: i18n.t('driver:notifications.service.body'),
        notificationColor: lightColors.accent,
      },
    }),
  );
}

export function stopTracking(): Promise<void> {
  return runSerially(async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
    }
    clearTimeout(repeatTimeout);
    resetPings();
  });
}

function logFailure(error: unknown): void {
  console.warn('Driver tracking failed', error);
}

async function handleFix(position: Coordinates): Promise<void> {
  clearTimeout(repeatTimeout);
  // iOS may deliver nothing while the device is still, and delivers an error when it has no fix.
  // Android delivers at `timeInterval`, so there a silence means that the position is unknown.
  if (Platform.OS === 'ios') {
    repeatTimeout = setTimeout(() => handleFix(position).catch(logFailure), FIX_INTERVAL_MS);
  }
  // The system can start the process for this task alone, with no screen to load the session.
  await restoreSession();
  const isDriver = useSessionStore.getState().user?.role === 'driver';
  if (!isDriver || !(await reportFix(position))) await stopTracking();
}

defineTask<{ locations: Location.LocationObject[] } | null>(
  TRACKING_TASK_NAME,
  async ({ data, error }) => {
    const coords = data?.locations?.at(-1)?.coords;
    if (error) clearTimeout(repeatTimeout);
    else if (coords) await handleFix({ lat: coords.latitude, lon: coords.longitude });
  },
);

onSessionEnd(() => void stopTracking().catch(logFailure));
