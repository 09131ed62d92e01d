export async function saveFile(
  content: Uint8Array<ArrayBuffer>,
  fileName: string,
  mimeType: string,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
