import { useState } from 'react';

import type { SignablePackage } from '@/hooks/sign/use-signing-form';
import { useUser } from '@/hooks/use-session';
import { getSigningAccess, type SigningTurn } from '@/services/signing/signing-access';

import { OutOfTurnScreen } from './OutOfTurnScreen';
import { RefusalScreen } from './RefusalScreen';
import { SignAsScreen } from './SignAsScreen';
import { SigningFlow } from './SigningFlow';

interface SignScreenProps {
  signablePackage: SignablePackage;
  /** The signer for whom the user chose "Sign as…". */
  requestedSignerId: string | undefined;
}

/** Decides who signs, or explains why nobody can. */
export function SignScreen({ signablePackage, requestedSignerId }: SignScreenProps) {
  const { record, content } = signablePackage;
  const access = getSigningAccess(record, content, useUser().email);
  const ownTurn = access.kind === 'ownTurn' ? { signer: access.nextSigner, isGuest: false } : null;
  // Signing changes `access`, so the turn is state: it lasts through the result.
  const [turn, setTurn] = useState<SigningTurn | null>(ownTurn);
  const [signAsId, setSignAsId] = useState(requestedSignerId);
  if (!turn && ownTurn) setTurn(ownTurn);

  function startNextTurn(signerId: string) {
    setSignAsId(signerId);
    setTurn(null);
  }

  if (turn) {
    return (
      <SigningFlow
        key={turn.signer.id}
        signablePackage={signablePackage}
        turn={turn}
        onNextTurn={startNextTurn}
      />
    );
  }
  if (access.kind === 'refused') return <RefusalScreen packageId={record.id} reason={access.reason} />;

  const signer = access.nextSigner;
  if (signAsId === signer.id)
    return <SignAsScreen signer={signer} onChoose={(isGuest) => setTurn({ signer, isGuest })} />;
  return (
    <OutOfTurnScreen
      nextSigner={signer}
      isWaiting={access.kind === 'waiting'}
      onSignAs={() => setSignAsId(signer.id)}
    />
  );
}
