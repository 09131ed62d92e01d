// A browser tracks the driver in the foreground only, where the offer itself is on screen.

export async function getNotificationPermission() {
  return { granted: true, canAskAgain: false };
}

export async function requestNotificationPermission(): Promise<void> {}

export async function presentNotification(): Promise<void> {}

export async function dismissNotification(): Promise<void> {}
