import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { RESULT_STYLES } from '@/components/inspector/VerifyResultBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { SignerAvatar } from '@/components/ui/SignerAvatar';
import { useSignerLabel } from '@/hooks/prepare/use-signer-label';
import { formatCalendarTime } from '@/locales/format-date';
import { isFillableField } from '@/services/signing/signing-fields';
import type { PackageContent } from '@/types/package-content.type';
import type { SignerRecord } from '@/types/package.type';

const STATE_STYLES = {
  signed: { tone: 'success', icon: Check },
  declined: { tone: 'error', icon: Ban },
  ownTurn: { tone: 'warning' },
  next: { tone: 'primary' },
  pending: { tone: 'neutral' },
} as const;

interface SignerRowProps {
  signer: SignerRecord;
  state: keyof typeof STATE_STYLES;
  content: PackageContent | undefined;
  currentTime: Date;
}

function countOwnFields({ fields }: PackageContent, signerId: string): number {
  return fields.filter((field) => field.signerId === signerId && isFillableField(field, signerId)).length;
}

export function SignerRow({ signer, state, content, currentTime }: SignerRowProps) {
  const { t } = useTranslation();
  const getSignerLabel = useSignerLabel();
  const { id, signedAt, certificateName, certificateWarning } = signer;
  const failedResult = content?.signatures.find(
    ({ signerId, verifyResult }) => signerId === id && verifyResult !== 'valid',
  )?.verifyResult;
  const warnings = [
    certificateWarning && t(`detail.signers.warnings.${certificateWarning}`),
    failedResult && t(`inspector.results.${failedResult}`),
    state === 'declined' && t('detail.signers.declineUnsigned'),
  ].filter(Boolean);

  function getBadgeStyle() {
    if (failedResult) return RESULT_STYLES[failedResult];
    return certificateWarning === 'nameMismatch' ? RESULT_STYLES.untrusted : STATE_STYLES[state];
  }

  function getSubtitle(): string {
    if (signedAt !== null) return formatCalendarTime(signedAt, currentTime);
    if (state !== 'ownTurn' || !content) return signer.email;
    return t('detail.signers.fieldCount', { count: countOwnFields(content, id) });
  }

  return (
    <ListRow
      role="listitem"
      leading={<SignerAvatar order={signer.order} />}
      title={getSignerLabel(signer)}
      hasTrailingText
      trailing={<Badge label={t(`detail.signers.states.${state}`)} {...getBadgeStyle()} />}
    >
      <AppText variant="small" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
        {getSubtitle()}
      </AppText>
      {certificateName !== null && (
        <AppText variant="small" color="textSecondary">
          {t('detail.signers.certificate', { name: certificateName })}
        </AppText>
      )}
      {warnings.length > 0 && (
        <AppText variant="smallStrong" color={failedResult === 'modified' ? 'error' : 'warning'}>
          {warnings.join('\n')}
        </AppText>
      )}
    </ListRow>
  );
}
