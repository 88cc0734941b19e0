import type { MemoryFileSystem } from '@/dev/fakes/memory-file-system';
import type { NamedFile } from '@/dev/fakes/named-file.type';
import type { DocumentPicker } from '@/types/adapters.type';

interface FileChooserOptions {
  accept: string;
  multiple: boolean;
}

export function showFileChooser(options: FileChooserOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export function createBrowserDocumentPicker(fileSystem: MemoryFileSystem): DocumentPicker {
  const registerFile = async (file: File) =>
    fileSystem.registerExternalFile(file.name, new Uint8Array(await file.arrayBuffer()));
  return {
    async pickFiles({ allowsMultiple }) {
      const files = await showFileChooser({ accept: '', multiple: allowsMultiple });
      return Promise.all(files.map(registerFile));
    },
  };
}

export function downloadFile({ name, bytes }: NamedFile): void {
  const href = URL.createObjectURL(new Blob([bytes.slice()]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
