import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

function resolveApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');
  if (!__DEV__) throw new Error('EXPO_PUBLIC_API_URL must be set in a release build');
  // The development API runs on the machine that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
}

export const API_URL = resolveApiUrl();
