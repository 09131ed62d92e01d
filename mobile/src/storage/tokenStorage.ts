import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'cabriole.accessToken';

// A driver's locked iPhone must still read the token to send positions.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(TOKEN_KEY, options);
}

export function writeToken(accessToken: string): Promise<void> {
  return SecureStore.setItemAsync(TOKEN_KEY, accessToken, options);
}

export function deleteToken(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKEN_KEY, options);
}
