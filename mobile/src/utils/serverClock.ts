/** The `Date` header has a resolution of one second, so a smaller change is measurement noise. */
const MIN_ADJUSTMENT_MS = 2000;

let clockOffsetMs = 0;

/** Records the difference between the device's clock and a response's `Date` header. */
export function synchronizeServerClock(dateHeader: string): void {
  const measuredOffsetMs = Date.parse(dateHeader) + 500 - Date.now();
  if (Math.abs(measuredOffsetMs - clockOffsetMs) >= MIN_ADJUSTMENT_MS) {
    clockOffsetMs = measuredOffsetMs;
  }
}

/** Returns the server's current time in epoch milliseconds. */
export function getServerTime(): number {
  return Date.now() + clockOffsetMs;
}
