const TOKEN_KEY = 'cabriole.accessToken';

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(TOKEN_KEY);
}

export async function writeToken(accessToken: string): Promise<void> {
  localStorage.setItem(TOKEN_KEY, accessToken);
}

export async function deleteToken(): Promise<void> {
  localStorage.removeItem(TOKEN_KEY);
}
