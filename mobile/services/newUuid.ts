import { getRandomValues } from 'expo-crypto';

/** A random (version 4) UUID. A browser has no `randomUUID` over plain HTTP, as on a local network. */
export function newUuid(): string {
  const random = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, index: number) =>
    (slot === 'x' ? random[index] & 15 : (random[index] & 3) | 8).toString(16),
  );
}
