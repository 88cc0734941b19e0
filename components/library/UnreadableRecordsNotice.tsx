import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useAccountContext } from '@/hooks/use-account-context';
import type { CollectionState } from '@/store/record-collection';

const countUnreadableRecords = ({ unreadableIds }: CollectionState<unknown>) => unreadableIds.size;

export function UnreadableRecordsNotice() {
  const { t } = useTranslation();
  const { identities, outboxItems, packages, trustedCertificates } = useAccountContext().stores;
  const count =
    useStore(identities.store, countUnreadableRecords) +
    useStore(outboxItems.store, countUnreadableRecords) +
    useStore(packages.store, countUnreadableRecords) +
    useStore(trustedCertificates.store, countUnreadableRecords);
  if (count === 0) return null;
  return (
    <Banner
      variant="strip"
      tone="warning"
      title={t('library.notices.unreadable', { count })}
      description={t('library.notices.unreadableAdvice')}
    />
  );
}
