import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useUser } from '@/hooks/use-session';
import { getDisplayStatus } from '@/services/library/display-status';
import type { PackageRecord } from '@/types/package.type';

import { STATUS_STYLES } from './status-styles';

/** The package's status, with the number of signatures that are not valid. */
export function StatusBadge({ record }: { record: PackageRecord }) {
  const { t } = useTranslation();
  const displayStatus = getDisplayStatus(record, useUser().email);
  const status = t(`library.statuses.${displayStatus}`);
  const { tone } = STATUS_STYLES[displayStatus];
  const count = record.unverifiedSignatureCount;

  if (count === 0 || record.isModified) return <Badge label={status} tone={tone} />;
  return (
    <Badge
      label={t('library.unverifiedStatus', { status, count })}
      tone={tone === 'error' ? tone : 'warning'}
    />
  );
}
