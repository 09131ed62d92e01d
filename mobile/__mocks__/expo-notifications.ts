export const AndroidImportance = { MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4 };

export const getPermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }));
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }));
export const setNotificationChannelAsync = jest.fn(async () => null);
export const scheduleNotificationAsync = jest.fn(async () => 'notification-id');
export const dismissNotificationAsync = jest.fn(async () => undefined);
