import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { IdentityRecord } from '@/types/identity.type';

import { AddIdentityOptions } from './AddIdentityOptions';
import { IdentityCard } from './IdentityCard';

interface IdentityListScreenProps {
  /** The default identity first. */
  identities: IdentityRecord[];
  selectedIdentityId?: string;
  onSelect: (identityId: string) => void;
}

export function IdentityListScreen({ identities, selectedIdentityId, onSelect }: IdentityListScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.identities')} leading="none" columnWidth="narrow">
      {identities.length === 0 && (
        <View>
          <EmptyState
            illustration="card"
            title={t('identities.empty.title')}
            description={t('identities.empty.description')}
          />
        </View>
      )}
      {identities.map((identity, index) => (
        <IdentityCard
          key={identity.id}
          identity={identity}
          isDefault={index === 0}
          isSelected={identity.id === selectedIdentityId}
          onPress={() => onSelect(identity.id)}
        />
      ))}
      <SectionTitle title={t('identities.add.title')} />
      <Card variant="rows">
        <AddIdentityOptions />
      </Card>
    </Screen>
  );
}
