import { AuthenticationFlow } from '@/components/authenticate/AuthenticationFlow';
import type { SigningKey } from '@/core/pki/signing-key.type';
import type { IdentitySelection } from '@/hooks/sign/use-identity-choice';
import type { SigningForm } from '@/hooks/sign/use-signing-form';
import { useAccountContext } from '@/hooks/use-account-context';
import { signPackage } from '@/services/packages/sign-package';
import type { AuthenticationSession } from '@/services/signing-keys/authentication-session';

interface AuthenticationStepProps {
  form: SigningForm;
  session: AuthenticationSession;
  identitySelection: IdentitySelection;
  onSigned: () => void;
  onCancel: () => void;
}

/** Obtains the key and signs the form's entries with it. */
export function AuthenticationStep({
  form,
  session,
  identitySelection,
  onSigned,
  onCancel,
}: AuthenticationStepProps) {
  const context = useAccountContext();
  const { identity, allowsGuestCard, chooseIdentity } = identitySelection;
  if (!identity) throw new Error('identitySelection has no identity');

  async function signDocument(key: SigningKey, identityId: string | null) {
    await signPackage(context, { ...form.getSigningInput(), key, identityId });
    context.haptics.playFeedback('success');
    onSigned();
  }

  return (
    <AuthenticationFlow
      session={session}
      documentTitle={form.record.title}
      identity={identity}
      allowsGuestCard={allowsGuestCard}
      onChooseIdentity={chooseIdentity}
      onSign={signDocument}
      onCancel={onCancel}
    />
  );
}
