import { Badge } from '@/components/ui/Badge';
import { useIdentityWarning } from '@/hooks/identities/use-identity-warning';
import type { IdentityRecord } from '@/types/identity.type';

/** Shows nothing while the identity needs no attention. */
export function IdentityStatusBadge({ identity }: { identity: IdentityRecord }) {
  const warning = useIdentityWarning(identity);
  return warning && <Badge label={warning.title} tone={warning.tone} />;
}
