import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

import { TRUST_ROLE_ICONS } from './trust-icons';

export function IntermediateCountCard({ count, onPress }: { count: number; onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <Card variant="rows">
      <ListRow
        icon={TRUST_ROLE_ICONS.intermediate}
        tone="neutral"
        title={t('trust.intermediateCount', { count })}
        subtitle={t('trust.intermediateDescription')}
        onPress={onPress}
      />
    </Card>
  );
}
