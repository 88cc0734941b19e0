import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';

import { DeliverySummary } from '@/components/outbox/DeliverySummary';
import { ItemDetails } from '@/components/outbox/ItemDetails';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useOutboxItems } from '@/hooks/send/use-outbox-items';
import type { SendResult } from '@/hooks/send/use-send-form';
import { isUnsentItem } from '@/services/outbox/outbox-items';
import type { PackageRecord } from '@/types/package.type';

/** A queued item is shown live, so that the user sees it being sent. */
export function SendResultScreen({ record, result }: { record: PackageRecord; result: SendResult }) {
  const { t } = useTranslation();
  const router = useRouter();
  const item = useOutboxItems().find(({ id }) => result.kind === 'queued' && id === result.itemId);

  const footer = (
    <>
      <Button label={t('common.done')} onPress={() => router.dismissTo('/')} />
      {item && isUnsentItem(item) && (
        <Button
          variant="secondary"
          label={t('send.viewOutbox')}
          onPress={() => router.dismissTo('/outbox')}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer} footerVariant="plain" columnWidth="narrow">
      {item && <ItemDetails item={item} />}
      {result.kind !== 'queued' && (
        <DeliverySummary
          icon={result.kind === 'sent' ? Check : MailOpen}
          tone={result.kind === 'sent' ? 'success' : 'primary'}
          title={t(`send.results.${result.kind}.title`)}
          description={t(`send.results.${result.kind}.description`)}
          documentTitle={record.title}
          recipients={result.recipients}
        />
      )}
    </Screen>
  );
}
