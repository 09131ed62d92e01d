import { setStringAsync } from 'expo-clipboard';

/** Most desktop browsers have no share sheet, and the others refuse to open it after a request. */
export async function shareText(message: string): Promise<'clipboard'> {
  if (!(await setStringAsync(message))) throw new Error('The browser refused the clipboard write');
  return 'clipboard';
}
