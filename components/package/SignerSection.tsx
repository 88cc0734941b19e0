import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/use-current-time';
import { useUser } from '@/hooks/use-session';
import { countSignedSigners } from '@/services/packages/package-status';
import { getSigningAccess } from '@/services/signing/signing-access';
import type { PackageContent } from '@/types/package-content.type';
import type { PackageRecord } from '@/types/package.type';

import { DetailSection } from './DetailSection';
import { SignerRow } from './SignerRow';

interface SignerSectionProps {
  record: PackageRecord;
  /** Absent when the file cannot be opened. */
  content?: PackageContent;
}

export function SignerSection({ record, content }: SignerSectionProps) {
  const { t } = useTranslation();
  const { email } = useUser();
  const currentTime = useCurrentTime();
  const access = content && getSigningAccess(record, content, email);
  const nextSigner = access?.kind === 'refused' ? undefined : access?.nextSigner;
  const nextSignerState = access?.kind === 'ownTurn' ? 'ownTurn' : 'next';
  const counts = { signedCount: countSignedSigners(record), signerCount: record.signers.length };

  return (
    <DetailSection title={t('detail.signers.title', counts)}>
      {record.signers.map((signer) => (
        <SignerRow
          key={signer.id}
          signer={signer}
          state={signer === nextSigner ? nextSignerState : signer.state}
          content={content}
          currentTime={currentTime}
        />
      ))}
    </DetailSection>
  );
}
