import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Deletes a file, or a directory with its contents. */
export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
