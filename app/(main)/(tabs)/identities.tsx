import { useRouter } from 'expo-router';
import { useState } from 'react';

import { IdentityDetailScreen } from '@/components/identities/IdentityDetailScreen';
import { IdentityListScreen } from '@/components/identities/IdentityListScreen';
import { SplitPanes } from '@/components/ui/SplitPanes';
import { useIdentities } from '@/hooks/identities/use-identities';
import { useIsTablet } from '@/hooks/use-is-tablet';

export default function IdentitiesRoute() {
  const router = useRouter();
  const isTablet = useIsTablet();
  const identities = useIdentities();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedIdentity = identities.find(({ id }) => id === selectedId) ?? identities[0];

  if (!isTablet || !selectedIdentity) {
    return <IdentityListScreen identities={identities} onSelect={(id) => router.push(`/identities/${id}`)} />;
  }
  return (
    <SplitPanes
      primary={
        <IdentityListScreen
          identities={identities}
          selectedIdentityId={selectedIdentity.id}
          onSelect={setSelectedId}
        />
      }
      detail={<IdentityDetailScreen key={selectedIdentity.id} identity={selectedIdentity} isPane />}
    />
  );
}
