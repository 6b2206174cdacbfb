import type { Reader } from './reader';

/** Returns the name of an owner who shares something with this user, or '' for the user themselves. */
export async function findOwnerName(reader: Reader, ownerId: string | null): Promise<string> {
  if (ownerId === reader.userId) return '';
  const [share] = await reader.listRecords('shares', { ownerId });
  return share?.ownerName ?? '';
}
