import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';

import { useSessionStore } from '@/stores/session';

type PathParser = NonNullable<LinkingOptions<ParamListBase>['getStateFromPath']>;

let pendingPath: string | null = null;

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
