import AsyncStorage from '@react-native-async-storage/async-storage';

import type { User } from '@/stores/session';

const USER_KEY = 'cabriole.user';

export interface StoredUser {
  /** The signed-in user, cached so that the app starts offline. */
  user: User | null;
  /** The owner of the data on this device, which outlives an expired session. */
  lastUserId: string | null;
}

export async function readStoredUser(): Promise<StoredUser> {
  const json = await AsyncStorage.getItem(USER_KEY);
  return json ? JSON.parse(json) : { user: null, lastUserId: null };
}

export function writeStoredUser(storedUser: StoredUser): Promise<void> {
  return AsyncStorage.setItem(USER_KEY, JSON.stringify(storedUser));
}
