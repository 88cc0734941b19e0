import { useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { IdentityDetailScreen } from '@/components/identities/IdentityDetailScreen';
import { IdentityListScreen } from '@/components/identities/IdentityListScreen';
import { useIdentities } from '@/hooks/use-identities';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { createThemedStyles } from '@/hooks/use-theme';

export default function IdentitiesRoute() {
  const router = useRouter();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const identities = useIdentities();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedIdentity = identities.find(({ id }) => id === selectedId) ?? identities[0];

  if (!isTablet || !selectedIdentity) {
    return <IdentityListScreen identities={identities} onSelect={(id) => router.push(`/identities/${id}`)} />;
  }
  return (
    <View style={styles.panes}>
      <View style={styles.listPane}>
        <IdentityListScreen
          identities={identities}
          selectedIdentityId={selectedIdentity.id}
          onSelect={setSelectedId}
        />
      </View>
      <IdentityDetailScreen key={selectedIdentity.id} identity={selectedIdentity} isPane />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '50%', maxWidth: 400, borderRightWidth: 1, borderRightColor: colors.border },
}));
