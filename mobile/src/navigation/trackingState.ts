/** Returns the customer stack that displays the tracking of `orderId` above Home. */
export function buildTrackingState(orderId: string) {
  return {
    index: 1,
    routes: [{ name: 'Home' as const }, { name: 'Tracking' as const, params: { orderId } }],
  };
}
