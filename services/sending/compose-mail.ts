import type { AccountContext } from '@/services/account-context';
import { assertEntitled } from '@/services/billing/entitlement';
import { finalizeLayout } from '@/services/packages/finalize-layout';
import type { PackageDependencies } from '@/services/packages/package-content';
import { recordEvent } from '@/services/packages/update-package';
import type { MailComposer, MailDraft } from '@/types/adapters.type';

import { createOutgoingCopy } from './outgoing-file';

/**
 * Opens the mail composer with the package attached. A draft's layout becomes final even when the result is
 * `cancelled`, because the user may have saved the mail to send it later.
 */
export async function composePackageMail(
  context: PackageDependencies & Pick<AccountContext, 'mailComposer'>,
  packageId: string,
  draft: Omit<MailDraft, 'attachmentUri'>,
): ReturnType<MailComposer['composeMail']> {
  assertEntitled(context);
  await finalizeLayout(context, packageId);
  const { uri, fileHash } = await createOutgoingCopy(context, packageId);
  const result = await context.mailComposer.composeMail({ ...draft, attachmentUri: uri });
  if (result !== 'cancelled') {
    const kind = result === 'sent' ? 'sent' : 'openedInMailApp';
    await recordEvent(context, packageId, { kind, recipients: draft.recipients }, fileHash);
  }
  return result;
}
