import { getEntitlement } from '../billing/entitlement.js';
import type { ServerContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import type { ApiSchemas } from '../http/api-schemas.js';
import type { MailSender } from '../mail/mail.type.js';
import { toSingleLine } from '../text.js';
import { updateDisplayName, type User } from './user.repository.js';

export function serializeUser(user: User): ApiSchemas['User'] {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    createdAt: user.createdAt.toISOString(),
    trialStartedAt: user.trialStartedAt.toISOString(),
    entitlement: getEntitlement(user, new Date()),
  };
}

export function toMailSender({ displayName, email }: User): MailSender {
  return { name: displayName, address: email };
}

/** Always includes the address: it is verified, and the display name is not. */
export function describeUser({ displayName, email }: User): string {
  return displayName ? `${displayName} (${email})` : email;
}

export async function changeDisplayName({ pool }: ServerContext, user: User, input: string): Promise<User> {
  const displayName = toSingleLine(input);
  if (!displayName) throw new ApiError('invalidRequest', 'displayName is blank');
  await updateDisplayName(pool, user.id, displayName);
  return { ...user, displayName };
}
