import { create } from 'zustand';

import type { Profile } from '@/api/generated';
import { deleteToken, readToken, writeToken } from '@/storage/tokenStorage';
import { readStoredUser, type StoredUser, writeStoredUser } from '@/storage/userStorage';

export type User = Profile;

/** `expired` follows a 401; `userChanged` precedes the session of a different user. */
export type SessionEndReason = 'signedOut' | 'expired' | 'userChanged';

interface SessionState extends StoredUser {
  accessToken: string | null;
  /** How the session last began or ended in this process, which determines the first screen. */
  lastTransition: 'signedIn' | 'signedUp' | 'signedOut' | 'expired' | null;
}

export const useSessionStore = create<SessionState>(() => ({
  user: null,
  lastUserId: null,
  accessToken: null,
  lastTransition: null,
}));

const sessionEndListeners = new Set<(reason: SessionEndReason) => void>();

/** Registers `listener` to clear user data when a session ends; returns the unsubscriber. */
export function onSessionEnd(listener: (reason: SessionEndReason) => void): () => void {
  sessionEndListeners.add(listener);
  return () => sessionEndListeners.delete(listener);
}

function notifySessionEnd(reason: SessionEndReason): void {
  sessionEndListeners.forEach((listener) => listener(reason));
}

export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useCurrentUser was called without a signed-in user');
  return user;
}

/** Loads the stored session into memory. An unreadable keychain leaves the user signed in. */
export async function restoreSession(): Promise<void> {
  const { user, lastTransition } = useSessionStore.getState();
  // A background fix can arrive after a sign-out, before the stored session has been deleted.
  if (user || lastTransition) return;
  useSessionStore.setState(await readStoredUser());
  try {
    useSessionStore.setState({ accessToken: await readToken() });
  } catch (error) {
    console.warn('The access token is unreadable; the next request reads it again', error);
  }
}

/** Returns the bearer token, or null when signed out. Rejects while the keychain is unreadable. */
export async function getAccessToken(): Promise<string | null> {
  const { accessToken, user } = useSessionStore.getState();
  if (accessToken || !user) return accessToken;
  useSessionStore.setState({ accessToken: await readToken() });
  return useSessionStore.getState().accessToken;
}

export function setUser(user: User): Promise<void> {
  const { lastUserId } = useSessionStore.getState();
  if (lastUserId !== null && lastUserId !== user.id) notifySessionEnd('userChanged');
  const storedUser = { user, lastUserId: user.id };
  useSessionStore.setState(storedUser);
  return writeStoredUser(storedUser);
}

/** Stores `user` unless its session ended while it was being fetched. */
export async function updateUser(user: User): Promise<void> {
  if (useSessionStore.getState().user?.id === user.id) await setUser(user);
}

export function setAccessToken(accessToken: string): Promise<void> {
  useSessionStore.setState({ accessToken });
  return writeToken(accessToken);
}

export async function endSession(reason: 'signedOut' | 'expired'): Promise<void> {
  const lastUserId = reason === 'expired' ? useSessionStore.getState().lastUserId : null;
  useSessionStore.setState({ user: null, lastUserId, accessToken: null, lastTransition: reason });
  notifySessionEnd(reason);
  await Promise.all([deleteToken(), writeStoredUser({ user: null, lastUserId })]);
}
