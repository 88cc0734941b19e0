import { createMemoryFileSystem } from './memory-file-system';

const BYTES = Uint8Array.of(1, 2, 3);

async function createFileSystemWith(...paths: string[]) {
  const fileSystem = createMemoryFileSystem();
  await Promise.all(paths.map((path) => fileSystem.writeFile(path, BYTES)));
  return fileSystem;
}

describe('createMemoryFileSystem', () => {
  it('refuses to move onto an existing file', async () => {
    const fileSystem = await createFileSystemWith('a.pdf', 'b.pdf');

    await expect(fileSystem.moveFile('a.pdf', 'b.pdf')).rejects.toThrow('already exists');
  });

  it('deletes a directory but not a sibling with the same prefix', async () => {
    const fileSystem = await createFileSystemWith('root/1/a.pdf', 'root/10/a.pdf');

    await fileSystem.deletePath('root/1');

    expect(await fileSystem.listFiles('root')).toEqual(['root/10/a.pdf']);
  });

  it('refuses to read through a closed handle', async () => {
    const handle = (await createFileSystemWith('a.pdf')).openFile('a.pdf');

    handle.close();

    expect(() => handle.readRange(0, 1)).toThrow('closed');
  });

  it('throws storageFull above its capacity', async () => {
    const fileSystem = await createFileSystemWith('a.pdf');

    fileSystem.setCapacity(5);

    await expect(fileSystem.appendToFile('a.pdf', BYTES)).rejects.toMatchObject({ code: 'storageFull' });
  });

  it('refuses a path that leaves the private directory', async () => {
    await expect(createFileSystemWith('../a.pdf')).rejects.toThrow('not a normalized relative path');
  });
});
