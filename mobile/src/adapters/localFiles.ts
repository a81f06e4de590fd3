import { exists, unlink } from 'react-native-fs';

/** The library's `unlink` rejects when there is nothing to remove. */
export async function removeIfThere(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}
