import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const INCOMING_DIRECTORY_NAME = 'Incoming';

/** The other names are the cache directories of the Expo modules. */
const DIRECTORY_NAMES = [INCOMING_DIRECTORY_NAME, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Returns an unused location that `deleteTemporaryCopies` clears. */
export function allocateTemporaryFile(): File {
  const directory = new Directory(Paths.cache, INCOMING_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, randomUUID());
}

/** Deletes the copies of documents, photos and key files that pickers and "open in" made in earlier runs. */
export function deleteTemporaryCopies(): void {
  for (const name of DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
