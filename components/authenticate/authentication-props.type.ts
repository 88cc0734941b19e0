import type { StepFrame } from '@/components/cards/StepScreen';
import type { AuthenticationSession, SigningOperation } from '@/services/signing-keys/authentication-session';

/** What the flow passes to each method of authentication. */
export interface AuthenticationProps {
  frame: Omit<StepFrame, 'title'>;
  session: AuthenticationSession;
  documentTitle: string;
  onSign: SigningOperation;
}
