import { useQuery } from '@tanstack/react-query';

import type { GetConfigResponse } from '@/api/generated';
import { getConfigOptions } from '@/api/generated/@tanstack/react-query.gen';

const DEFAULT_STALE_TIME_MS = 60 * 60 * 1000;

/** Returns the server's public settings, which are kept so that support can be called offline. */
export function useConfig(staleTime = DEFAULT_STALE_TIME_MS): GetConfigResponse | undefined {
  return useQuery({ ...getConfigOptions(), staleTime, meta: { persist: true } }).data;
}
