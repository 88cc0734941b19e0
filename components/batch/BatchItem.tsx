import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthenticationStep } from '@/components/sign/AuthenticationStep';
import { FillStep } from '@/components/sign/FillStep';
import { Banner } from '@/components/ui/Banner';
import type { ButtonAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useDoubleTapGuard } from '@/hooks/sign/use-double-tap-guard';
import type { IdentitySelection } from '@/hooks/sign/use-identity-choice';
import { useSenderText } from '@/hooks/sign/use-sender-text';
import { type SignablePackage, useSigningForm } from '@/hooks/sign/use-signing-form';
import { useUser } from '@/hooks/use-session';
import { findNextSigner, isAwaitingUser } from '@/services/packages/package-status';
import type { AuthenticationSession } from '@/services/signing-keys/authentication-session';
import type { SignerRecord } from '@/types/package.type';

interface BatchItemProps {
  signablePackage: SignablePackage;
  title: string;
  session: AuthenticationSession;
  identitySelection: IdentitySelection;
  skipAction: ButtonAction;
  /** Called once the package is signed or declined. */
  onFinished: () => void;
  onClose: () => void;
}

function BatchItemForm(props: BatchItemProps & { signer: SignerRecord }) {
  const { signablePackage, signer, title, session, identitySelection, skipAction, onFinished, onClose } =
    props;
  const { t } = useTranslation();
  const getSenderText = useSenderText();
  const { record } = signablePackage;
  const form = useSigningForm(signablePackage, { signer, isGuest: false }, { isPrefilled: true });
  const isGuarded = useDoubleTapGuard();
  const [isConfirmed, setIsConfirmed] = useState(false);

  if (isConfirmed) {
    return (
      <AuthenticationStep
        form={form}
        session={session}
        identitySelection={identitySelection}
        onSigned={onFinished}
        onCancel={() => setIsConfirmed(false)}
      />
    );
  }
  return (
    <FillStep
      form={form}
      title={title}
      finishLabel={t('batch.sign')}
      isFinishDisabled={isGuarded}
      banner={
        <Banner
          variant="strip"
          icon={FileText}
          title={record.title}
          description={getSenderText(record)}
          tone={record.unverifiedSignatureCount > 0 ? 'warning' : 'primary'}
          action={skipAction}
        />
      }
      onFinish={() => setIsConfirmed(true)}
      onDeclined={onFinished}
      onClose={onClose}
    />
  );
}

/** One package of a batch: Sign's own form, with the saved appearance already applied and no summary. */
export function BatchItem(props: BatchItemProps) {
  const { t } = useTranslation();
  const { record } = props.signablePackage;
  // Signing ends the turn while this item is still mounted.
  const [signer] = useState(isAwaitingUser(record, useUser().email) ? findNextSigner(record) : undefined);

  if (signer) return <BatchItemForm {...props} signer={signer} />;
  return (
    <Screen title={props.title} leading="close" onLeadingPress={props.onClose}>
      <EmptyState
        icon={FileCheck}
        title={t('batch.noLongerAwaiting')}
        description={record.title}
        action={props.skipAction}
      />
    </Screen>
  );
}
