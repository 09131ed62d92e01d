const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

/** Returns a version 4 UUID. `crypto.randomUUID` is undefined on a page served over plain HTTP. */
export function createRefundId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(UUID_TEMPLATE.length));
  return UUID_TEMPLATE.replace(/x/g, (_match, index: number) =>
    ((bytes[index] ?? 0) % 16).toString(16),
  );
}
