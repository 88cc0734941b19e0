import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IDENTITY_ICONS } from '@/components/identities/identity-icons';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { IdentityRecord } from '@/types/identity.type';

/** Returns the function that gives an identity's `ListRow` props. */
export function useIdentityRowProps() {
  const { t } = useTranslation();
  return ({ type, holderName, label }: IdentityRecord) => ({
    icon: IDENTITY_ICONS[type],
    title: holderName,
    subtitle: label === holderName ? t(`identities.types.${type}`) : label,
  });
}

export function IdentitySummary({ identity, badge }: { identity: IdentityRecord; badge?: ReactNode }) {
  const getRowProps = useIdentityRowProps();
  return (
    <Card variant="rows">
      <ListRow {...getRowProps(identity)} trailing={badge} />
    </Card>
  );
}
