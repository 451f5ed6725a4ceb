// A temporary file that is removed when the work ends, unless the work has moved it.
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

export async function withScratchFile<Value>(
  work: (scratch: File) => Promise<Value>,
): Promise<Value> {
  const name = `scratch-${randomUUID()}`;
  try {
    return await work(new File(Paths.cache, name));
  } finally {
    // A new object, because moving a file changes where the old one points.
    const leftOver = new File(Paths.cache, name);
    if (leftOver.exists) leftOver.delete();
  }
}
