import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIdentityRowProps } from '@/components/authenticate/IdentitySummary';
import { VerifyResultBadge } from '@/components/inspector/VerifyResultBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { LabelValueRow } from '@/components/ui/LabelValueRow';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/spacing';
import type { SigningForm } from '@/hooks/sign/use-signing-form';
import { useIdentities } from '@/hooks/identities/use-identities';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUser } from '@/hooks/use-session';
import { formatDateTime } from '@/locales/format-date';
import { findNextSigner, isAwaitingUser } from '@/services/packages/package-status';

import { PackageSummaryRow } from './PackageSummaryRow';
import { ResultActions } from './ResultActions';
import { ResultHeading } from './ResultHeading';

function SignatureRows({ form: { record, content, turn } }: { form: SigningForm }) {
  const { t } = useTranslation();
  const getRowProps = useIdentityRowProps();
  const signer = record.signers.find(({ id }) => id === turn.signer.id) ?? turn.signer;
  const signature = content.signatures.find(({ signerId }) => signerId === signer.id);
  const identity = useIdentities().find(({ id }) => id === signature?.identityId);

  return (
    <>
      <LabelValueRow label={t('sign.result.signedAs')} value={signer.certificateName ?? signer.name} />
      <LabelValueRow
        label={t('sign.result.identity')}
        value={identity ? getRowProps(identity).subtitle : t('sign.result.guestCard')}
      />
      {signer.signedAt !== null && (
        <LabelValueRow label={t('sign.result.time')} value={formatDateTime(signer.signedAt)} />
      )}
      {signature && (
        <LabelValueRow
          label={t('sign.result.signature')}
          value={<VerifyResultBadge result={signature.verifyResult} />}
        />
      )}
    </>
  );
}

interface ResultStepProps {
  form: SigningForm;
  onNextTurn: (signerId: string) => void;
}

/** Confirms a signature or a decline, and offers the next step. */
export function ResultStep({ form, onNextTurn }: ResultStepProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { record, turn } = form;
  const nextSigner = findNextSigner(record);
  const isDeclined = record.status === 'declined';
  const signerName = turn.signer.name;
  const isUserNext = isAwaitingUser(record, useUser().email);
  const onSignNext = nextSigner && isUserNext ? () => onNextTurn(nextSigner.id) : undefined;

  return (
    <Screen footerVariant="plain" footer={<ResultActions record={record} onSignNext={onSignNext} />}>
      <View style={styles.content}>
        {isDeclined ? (
          <ResultHeading
            icon={Ban}
            tone="neutral"
            title={turn.isGuest ? t('sign.result.guestDeclined', { signerName }) : t('sign.result.declined')}
            description={t('sign.result.declinedHint')}
          />
        ) : (
          <ResultHeading
            icon={Check}
            tone="success"
            title={turn.isGuest ? t('sign.result.guestSigned', { signerName }) : t('sign.result.signed')}
            description={
              nextSigner
                ? t('sign.result.nextSigner', { signerName: nextSigner.name })
                : t('sign.result.completed')
            }
          />
        )}
        <Card variant="rows">
          <PackageSummaryRow record={record} />
          {isDeclined ? (
            <LabelValueRow label={t('sign.decline.reason')} value={record.declineReason} />
          ) : (
            <SignatureRows form={form} />
          )}
        </Card>
        {nextSigner && !isUserNext && (
          <Button
            variant="text"
            size="medium"
            icon={UsersRound}
            label={t('sign.result.signHere', { signerName: nextSigner.name })}
            onPress={() => onNextTurn(nextSigner.id)}
          />
        )}
        {!isOnline && <IconText icon={CloudOff} text={t('sign.result.offline')} isCentered />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm } });
