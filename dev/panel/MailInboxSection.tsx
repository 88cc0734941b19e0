import { router } from 'expo-router';
import { useCallback } from 'react';

import {
  fetchAttachment,
  findDownloadTarget,
  findSignInCode,
  type InboxMail,
  listMails,
} from '@/dev/mail-inbox/inbox-client';
import { useAsyncValue } from '@/hooks/use-async-value';

import { ActionRow, PanelSection, type PanelSectionProps, TextRow } from './PanelControls';

const MAX_MAIL_COUNT = 10;

function MailRow({ mail, environment, closePanel }: PanelSectionProps & { mail: InboxMail }) {
  const token = findSignInCode(mail);
  const downloadTarget = findDownloadTarget(mail);
  const [attachment] = mail.attachments;

  async function openMail(): Promise<void> {
    if (attachment) {
      const bytes = await fetchAttachment(environment.addresses.inboxUrl, attachment);
      environment.openFiles([{ name: attachment.filename, bytes }]);
    } else if (downloadTarget) {
      router.navigate({ pathname: '/download', params: downloadTarget });
    } else {
      router.navigate({ pathname: '/verify', params: { token } });
    }
    closePanel();
  }

  const content = attachment?.filename ?? (downloadTarget ? 'download link' : token);
  if (content === undefined) return <TextRow label={mail.subject} detail={mail.to} />;
  return <ActionRow label={mail.subject} detail={`${mail.to} · ${content}`} onPress={openMail} />;
}

export function MailInboxSection(props: PanelSectionProps) {
  const { inboxUrl } = props.environment.addresses;
  const mails = useAsyncValue(useCallback(() => listMails(inboxUrl), [inboxUrl]));
  return (
    <PanelSection title="Mail inbox: tap a mail to open its link or attachment">
      <ActionRow
        label="Refresh"
        detail={mails.status === 'error' ? String(mails.error) : undefined}
        onPress={mails.retry}
      />
      {mails.status === 'ready' &&
        mails.value.slice(0, MAX_MAIL_COUNT).map((mail) => <MailRow key={mail.id} mail={mail} {...props} />)}
    </PanelSection>
  );
}
