import { useTranslation } from 'react-i18next';

import type { PackageRecord } from '@/types/package.type';

/** A batch bypasses Package Detail, so the sender's line also counts the signatures that are not valid. */
export function useSenderText(): (record: PackageRecord) => string {
  const { t } = useTranslation();
  return ({ ownerName, unverifiedSignatureCount }) =>
    t('batch.sender', { ownerName, count: unverifiedSignatureCount });
}
