import { useEffect, useState } from 'react';

import { getServerTime } from '@/utils/serverClock';

/** Returns the server's time in epoch milliseconds, refreshed every `intervalMs`. */
export function useServerTime(intervalMs = 1000): number {
  const [serverTime, setServerTime] = useState(getServerTime);
  useEffect(() => {
    const interval = setInterval(() => setServerTime(getServerTime()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return serverTime;
}
