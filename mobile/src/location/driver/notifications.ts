import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

export type ShiftNotificationKind = 'offer' | 'assignment' | 'removal';

const CHANNEL_ID = 'orders';
/** Bundled by the expo-notifications config plugin. */
const SOUND_FILE_NAME = 'offer.wav';
/** Shared by every notification, so that the newest replaces the previous one. */
const NOTIFICATION_ID = 'shift';

export function getNotificationPermission(): Promise<{ granted: boolean; canAskAgain: boolean }> {
  return Notifications.getPermissionsAsync();
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('driver:notifications.channel'),
    importance: Notifications.AndroidImportance.MAX,
    sound: SOUND_FILE_NAME,
    vibrationPattern: [0, 400, 200, 400, 200, 400],
    // The alarm stream stays audible when the ringer is muted.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
}

export async function requestNotificationPermission(): Promise<void> {
  // Android 13 shows the permission dialog only once a channel exists.
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

/** The text names no address or person, since a lock screen is public. */
export async function presentNotification(kind: ShiftNotificationKind): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: {
      title: i18n.t(`driver:notifications.${kind}.title`),
      body: i18n.t(`driver:notifications.${kind}.body`),
      sound: SOUND_FILE_NAME,
    },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

export function dismissNotification(): Promise<void> {
  return Notifications.dismissNotificationAsync(NOTIFICATION_ID);
}
