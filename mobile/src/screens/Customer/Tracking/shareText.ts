import { Share } from 'react-native';

export type ShareMethod = 'shareSheet' | 'clipboard';

export async function shareText(message: string): Promise<ShareMethod> {
  await Share.share({ message });
  return 'shareSheet';
}
