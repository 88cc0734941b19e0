import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/use-theme';
import type { IdentityRecord } from '@/types/identity.type';

import { IDENTITY_ICONS } from './identity-icons';
import { IdentityStatusBadge } from './IdentityStatusBadge';
import { SmartCardFace } from './SmartCardFace';

interface IdentityCardProps {
  identity: IdentityRecord;
  isDefault: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

export function IdentityCard({ identity, isDefault, isSelected, onPress }: IdentityCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (identity.type === 'card') {
    const cardFace = <SmartCardFace identity={identity} isDefault={isDefault} />;
    if (!onPress) return cardFace;
    return (
      <Touchable onPress={onPress} style={isSelected && styles.selectedCardFace}>
        {cardFace}
      </Touchable>
    );
  }

  return (
    <Card variant="rows" isSelected={isSelected} onPress={onPress}>
      <ListRow
        icon={IDENTITY_ICONS[identity.type]}
        tone="neutral"
        title={identity.label}
        subtitle={t(`identities.types.${identity.type}`)}
        hasTrailingText
        trailing={
          <View style={styles.badges}>
            {isDefault && <Badge label={t('identities.default')} tone="primary" />}
            <IdentityStatusBadge identity={identity} />
          </View>
        }
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selectedCardFace: {
    borderRadius: RADII.xl,
    boxShadow: `0 0 0 2px ${colors.background}, 0 0 0 4px ${colors.primary}`,
  },
  badges: { gap: SPACING.xs },
}));
