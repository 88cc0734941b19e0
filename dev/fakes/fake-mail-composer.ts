import type { MailComposer, MailDraft } from '@/types/adapters.type';

import { readOutgoingFile } from './fake-share-sheet';
import type { MemoryFileSystem } from './memory-file-system';
import type { NamedFile } from './named-file.type';

export interface ComposedMail extends Omit<MailDraft, 'attachmentUri'> {
  attachment: NamedFile;
}

export interface FakeMailComposer extends MailComposer {
  hasMailAccount: boolean;
  /** What `composeMail` resolves to. */
  result: Awaited<ReturnType<MailComposer['composeMail']>>;
  readonly composedMails: ComposedMail[];
}

export function createFakeMailComposer(fileSystem: MemoryFileSystem): FakeMailComposer {
  const composer: FakeMailComposer = {
    hasMailAccount: true,
    result: 'sent',
    composedMails: [],
    isAvailable: () => Promise.resolve(composer.hasMailAccount),
    async composeMail({ attachmentUri, ...draft }) {
      if (!(await composer.isAvailable())) throw new Error('composeMail requires a mail account');
      composer.composedMails.push({ ...draft, attachment: readOutgoingFile(fileSystem, attachmentUri) });
      return composer.result;
    },
  };
  return composer;
}
