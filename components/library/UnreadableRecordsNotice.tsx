import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useAccountContext } from '@/hooks/use-account-context';

export function UnreadableRecordsNotice() {
  const { t } = useTranslation();
  const count = useStore(
    useAccountContext().stores.packages.store,
    ({ unreadableIds }) => unreadableIds.size,
  );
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
