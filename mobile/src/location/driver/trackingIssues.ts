import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { create } from 'zustand';

import { getNotificationPermission, requestNotificationPermission } from './notifications';
import { startTracking } from './tracking';

/** Why customers may not see a driver who is on duty, or why the driver may miss an offer. */
type TrackingIssue = 'denied' | 'unavailable' | 'approximate' | 'notificationsDenied';

export const useTrackingIssueStore = create<{ issue: TrackingIssue | null }>(() => ({
  issue: null,
}));

async function tryStartTracking(): Promise<TrackingIssue | null> {
  try {
    const { granted, ios, android } = await Location.getForegroundPermissionsAsync();
    if (!granted) return 'denied';
    await startTracking();
    if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
    return (await getNotificationPermission()).granted ? null : 'notificationsDenied';
  } catch (error) {
    console.warn('Driver tracking could not start', error);
    return 'unavailable';
  }
}

/** Starts tracking if it is permitted, and stores what limits it. Never rejects. */
export async function resumeTracking(): Promise<void> {
  useTrackingIssueStore.setState({ issue: await tryStartTracking() });
}

/** Tells whether going on duty would show a system permission dialog. */
export async function needsPermissionDialog(): Promise<boolean> {
  const permissions = [
    await Location.getForegroundPermissionsAsync(),
    await getNotificationPermission(),
  ];
  return permissions.some(({ granted, canAskAgain }) => !granted && canAskAgain);
}

/** Asks for the missing permission, or opens the settings when the system no longer asks. */
export async function resolveTrackingIssue(issue: TrackingIssue): Promise<void> {
  const canAsk = issue !== 'approximate' && (await needsPermissionDialog());
  if (canAsk || Platform.OS === 'web') {
    await Location.requestForegroundPermissionsAsync();
    await requestNotificationPermission();
  } else if (issue !== 'unavailable') {
    await Linking.openSettings();
  }
  await resumeTracking();
}
