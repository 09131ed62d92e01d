import { client } from './client';
import { saveFile } from './saveFile';

interface FileRequest {
  /** API path, with its query string if any. */
  path: string;
  fileName: string;
  mimeType: string;
}

/** Downloads an authenticated file, then opens the share sheet (phone) or saves it (browser). */
export async function downloadAndShareFile({
  path,
  fileName,
  mimeType,
}: FileRequest): Promise<void> {
  const { data } = await client.get<{ 200: ArrayBuffer }, unknown, true>({
    url: path,
    responseType: 'arraybuffer',
  });
  await saveFile(new Uint8Array(data), fileName, mimeType);
}
