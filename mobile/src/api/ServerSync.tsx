import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showToast } from '@/components/Toast';
import { useConfig } from '@/hooks/useConfig';
import { i18n } from '@/i18n';
import { onSessionEnd, useSessionStore } from '@/stores/session';

import { monitorConnectivity } from './connectivity';
import { getProfileQueryKey } from './generated/@tanstack/react-query.gen';
import { refreshUser } from './session';
import { useSocketConnection } from './useSocketConnection';

onSessionEnd((reason) => {
  if (reason === 'expired') showToast(i18n.t('errors:codes.unauthenticated'), 'error');
});

/** Keeps the connectivity state, the socket, the settings and the user up to date. */
export function ServerSync() {
  const hasSession = useSessionStore((state) => Boolean(state.user ?? state.accessToken));
  useQuery({
    queryKey: getProfileQueryKey(),
    queryFn: refreshUser,
    enabled: hasSession,
  });
  useEffect(() => monitorConnectivity(), []);
  // Fetching at every start also detects an unreachable server while signed out.
  useConfig(0);
  useSocketConnection();
  return null;
}
