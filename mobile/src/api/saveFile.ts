import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { onSessionEnd } from '@/stores/session';

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export async function saveFile(
  content: Uint8Array<ArrayBuffer>,
  fileName: string,
  mimeType: string,
): Promise<void> {
  const file = new File(getDownloadDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

onSessionEnd(() => {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
});
