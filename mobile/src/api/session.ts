import { usePreferencesStore } from '@/stores/preferences';
import { endSession, setAccessToken, setUser, type User, useSessionStore } from '@/stores/session';

import { formatBearer } from './client';
import { getProfile, revokeCurrentSession, updateProfile } from './generated';

function getBearerHeaders(accessToken: string | null) {
  return { Authorization: formatBearer(accessToken) };
}

/** Emails follow the language that the user signed in with. A failure must not fail the sign-in. */
async function saveDisplayedLanguage(user: User): Promise<void> {
  const { language } = usePreferencesStore.getState();
  if (language !== user.language) await updateProfile({ body: { language }, throwOnError: false });
}

export async function startSession(
  accessToken: string,
  { isNewAccount = false } = {},
): Promise<void> {
  const { data: user } = await getProfile({ headers: getBearerHeaders(accessToken) });
  await setAccessToken(accessToken);
  useSessionStore.setState({ lastTransition: isNewAccount ? 'signedUp' : 'signedIn' });
  await setUser(user);
  await saveDisplayedLanguage(user);
}

/** Fetches the user of the current token into the session store. */
export async function refreshUser(): Promise<User> {
  const { data: user, config } = await getProfile();
  const isSameSession =
    config.headers.Authorization === formatBearer(useSessionStore.getState().accessToken);
  if (isSameSession) await setUser(user);
  return user;
}

/** Ends the session on the device at once, also offline, and asks the server to revoke its token. */
export async function signOut(): Promise<void> {
  const headers = getBearerHeaders(useSessionStore.getState().accessToken);
  await endSession('signedOut');
  await revokeCurrentSession({ headers, throwOnError: false });
}
