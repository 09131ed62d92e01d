import { type AxiosResponse, isAxiosError } from 'axios';

import { useConnectivityStore } from '@/stores/connectivity';
import { endSession, getAccessToken, useSessionStore } from '@/stores/session';
import { synchronizeServerClock } from '@/utils/serverClock';

import { API_URL } from './apiUrl';
import { isConnectionError } from './errors';
import { client } from './generated/client.gen';

export { API_URL, client };

const REQUEST_TIMEOUT_MS = 20_000;

export function formatBearer(accessToken: string | null): string | undefined {
  return accessToken ? `Bearer ${accessToken}` : undefined;
}

function recordResponse(response: AxiosResponse): AxiosResponse {
  useConnectivityStore.setState({ isServerUnreachable: false });
  const dateHeader: unknown = response.headers.date;
  if (typeof dateHeader === 'string') synchronizeServerClock(dateHeader);
  return response;
}

/** A 401 for a token that has since been replaced must not end the current session. */
function isCurrentSessionRefused({ status, config }: AxiosResponse): boolean {
  const { accessToken, user } = useSessionStore.getState();
  return (
    status === 401 && user !== null && config.headers.Authorization === formatBearer(accessToken)
  );
}

async function recordFailure(error: unknown): Promise<never> {
  if (isConnectionError(error)) {
    useConnectivityStore.setState({ isServerUnreachable: true });
  } else if (isAxiosError(error) && error.response) {
    recordResponse(error.response);
    if (isCurrentSessionRefused(error.response)) await endSession('expired');
  }
  throw error;
}

client.setConfig({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

client.instance.interceptors.request.use(async (config) => {
  config.headers.Authorization ??= formatBearer(await getAccessToken());
  return config;
});

client.instance.interceptors.response.use(recordResponse, recordFailure);
