import type { DocumentPicker } from '@/types/adapters.type';
import type { ExternalFile } from '@/types/file-system.type';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the result of the next `pickFiles`. Without it, the user cancels. */
  setNextSelection(files: ExternalFile[]): void;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  let nextSelection: ExternalFile[] = [];
  return {
    setNextSelection(files) {
      nextSelection = files;
    },
    pickFiles({ allowsMultiple }) {
      const files = allowsMultiple ? nextSelection : nextSelection.slice(0, 1);
      nextSelection = [];
      return Promise.resolve(files);
    },
  };
}
