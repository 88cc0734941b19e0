import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { STATUS_STYLES } from '@/components/library/status-styles';
import { Banner } from '@/components/ui/Banner';
import type { PackageRecord } from '@/types/package.type';

const NOTICE_STYLES = {
  modified: STATUS_STYLES.modified,
  modifiedCopy: STATUS_STYLES.modified,
  conflictingCopy: STATUS_STYLES.conflictingCopy,
  readOnly: { icon: Lock, tone: 'primary' },
} as const;

function Notice({ name }: { name: keyof typeof NOTICE_STYLES }) {
  const { t } = useTranslation();
  return (
    <Banner
      {...NOTICE_STYLES[name]}
      title={t(`detail.notices.${name}.title`)}
      description={t(`detail.notices.${name}.description`)}
    />
  );
}

export function PackageNotices({ record, isReadOnly }: { record: PackageRecord; isReadOnly: boolean }) {
  const { t } = useTranslation();
  const { copyKind, declineReason: reason } = record;
  const decliner = record.signers.find(({ state }) => state === 'declined');

  if (record.isModified) return <Notice name={copyKind === null ? 'modified' : 'modifiedCopy'} />;
  return (
    <>
      {copyKind !== null && <Notice name="conflictingCopy" />}
      {isReadOnly && <Notice name="readOnly" />}
      {decliner && (
        <Banner
          {...STATUS_STYLES.declined}
          title={t('library.declinedBy', { name: decliner.name })}
          description={reason ? t('detail.notices.declineReason', { reason }) : undefined}
        />
      )}
    </>
  );
}
