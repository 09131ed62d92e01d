import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';

import { onSessionEnd, useSessionStore } from '@/stores/session';

type PathParser = NonNullable<LinkingOptions<ParamListBase>['getStateFromPath']>;

let pendingPath: string | null = null;
let hasSessionEnded = false;

onSessionEnd(() => {
  hasSessionEnded = true;
});

/**
 * A phone returns its launch URL to every navigation container. That carries a link over a
 * sign-in, but it must not reopen one user's screen for the next user.
 */
export function getLaunchUrl(): string | null {
  return hasSessionEnded ? null : getLinkingURL();
}

/** Parses a link while signed out, and keeps one that needs a session for after sign-in. */
export const parseSignedOutPath: PathParser = (path, config) => {
  const state = getStateFromPath(path, config);
  // After a sign-out, the URL is the previous user's screen and not a link.
  if (!state && useSessionStore.getState().lastTransition !== 'signedOut') pendingPath = path;
  return state;
};

/** Parses a link while signed in; the first call prefers the link that was kept. */
export const parseSignedInPath: PathParser = (path, config) => {
  const pendingState = pendingPath === null ? undefined : getStateFromPath(pendingPath, config);
  pendingPath = null;
  return pendingState ?? getStateFromPath(path, config);
};
