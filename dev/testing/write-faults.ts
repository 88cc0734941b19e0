import { StorageError } from '@/core/storage-error';
import type { Adapters } from '@/types/adapters.type';

export type WriteFault = 'crash' | 'fullDisk';

type StorageAdapters = Pick<Adapters, 'fileSystem' | 'keyValueStore'>;

/**
 * Wraps the storage adapters so that writes fail from the one at `faultIndex` on. After a crash nothing reaches
 * the storage, not even clean-up. On a full disk renames and deletions still succeed.
 */
export function injectWriteFault(
  { fileSystem, keyValueStore }: StorageAdapters,
  fault: WriteFault,
  faultIndex: number,
) {
  let writeCount = 0;

  function interceptWrite<Parameters extends unknown[]>(
    write: (...parameters: Parameters) => Promise<void>,
    { needsSpace = true } = {},
  ) {
    return async (...parameters: Parameters) => {
      const hasFaultOccurred = writeCount++ >= faultIndex;
      if (hasFaultOccurred && fault === 'crash') throw new Error(`Crashed at write ${faultIndex}`);
      if (hasFaultOccurred && needsSpace)
        throw new StorageError('storageFull', `Disk full at write ${faultIndex}`);
      await write(...parameters);
    };
  }

  const adapters: StorageAdapters = {
    fileSystem: {
      ...fileSystem,
      writeFile: interceptWrite(fileSystem.writeFile.bind(fileSystem)),
      appendToFile: interceptWrite(fileSystem.appendToFile.bind(fileSystem)),
      copyFile: interceptWrite(fileSystem.copyFile.bind(fileSystem)),
      copyExternalFile: interceptWrite(fileSystem.copyExternalFile.bind(fileSystem)),
      moveFile: interceptWrite(fileSystem.moveFile.bind(fileSystem), { needsSpace: false }),
      deletePath: interceptWrite(fileSystem.deletePath.bind(fileSystem), { needsSpace: false }),
    },
    keyValueStore: {
      ...keyValueStore,
      setItem: interceptWrite(keyValueStore.setItem.bind(keyValueStore)),
      removeItem: interceptWrite(keyValueStore.removeItem.bind(keyValueStore), { needsSpace: false }),
    },
  };
  return { adapters, getWriteCount: () => writeCount };
}
