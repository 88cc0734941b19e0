import { useTranslation } from 'react-i18next';

import { queuePackage } from '@/services/outbox/queue-package';
import { composePackageMail } from '@/services/sending/compose-mail';
import { getDefaultRecipients, getMailPurpose } from '@/services/sending/recipients';
import type { PackageRecord } from '@/types/package.type';
import { sendFormSchema, type SendFormValues } from '@/validation/send.schema';

import { useAccountContext } from '@/hooks/use-account-context';
import { useSendRoute } from './use-send-route';
import { useSubmittableForm } from '@/hooks/use-submittable-form';
import { useToast } from '@/hooks/use-toast';

export type SendResult =
  { kind: 'queued'; itemId: string } | { kind: 'sent' | 'opened'; recipients: string[] };

export function useSendForm(record: PackageRecord, onFinish: (result: SendResult) => void) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const showToast = useToast();
  const routeSelection = useSendRoute();

  function finishSending(result: SendResult): void {
    context.haptics.playFeedback('success');
    onFinish(result);
  }

  async function sendWithMailApp({ recipients, message }: SendFormValues): Promise<void> {
    const purpose = getMailPurpose(record, recipients);
    const result = await composePackageMail(context, record.id, {
      recipients,
      subject: t(`send.mail.${purpose}.subject`, { title: record.title.replace(/\s+/g, ' ') }),
      body: `${message || t(`send.mail.${purpose}.summary`)}\n\n${t('send.mail.instructions')}`,
    });
    if (result === 'cancelled') showToast({ kind: 'info', title: t('send.cancelled') });
    else finishSending({ kind: result, recipients });
  }

  async function sendWithOutbox(values: SendFormValues): Promise<void> {
    const item = await queuePackage(context, { ...values, packageId: record.id });
    finishSending({ kind: 'queued', itemId: item.id });
  }

  const form = useSubmittableForm(
    sendFormSchema,
    { selectedEmails: getDefaultRecipients(record), otherAddresses: '', message: '' },
    routeSelection.route === 'mailApp' ? sendWithMailApp : sendWithOutbox,
  );
  return { ...form, routeSelection };
}
