import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { IconTile } from '@/components/ui/IconTile';
import { SignerAvatar } from '@/components/ui/SignerAvatar';
import { SPACING } from '@/constants/spacing';
import { useSignerLabel } from '@/hooks/prepare/use-signer-label';
import { findNextSigner } from '@/services/packages/package-status';
import { listParticipants, type Participant } from '@/services/sending/recipients';
import type { PackageRecord } from '@/types/package.type';

const OWNER_TILE_SIZE = 32;
const ROLE_TONES = { next: 'primary', declined: 'error', owner: 'neutral' } as const;

interface RecipientListProps {
  record: PackageRecord;
  selectedEmails: string[];
  onSelectionChange: (selectedEmails: string[]) => void;
}

function findRole(record: PackageRecord, { signer }: Participant): keyof typeof ROLE_TONES | undefined {
  if (!signer) return 'owner';
  if (signer.state === 'declined') return 'declined';
  return !record.isModified && signer === findNextSigner(record) ? 'next' : undefined;
}

export function RecipientList({ record, selectedEmails, onSelectionChange }: RecipientListProps) {
  const { t } = useTranslation();
  const getSignerLabel = useSignerLabel();

  return (
    <Card variant="rows" role="group" aria-label={t('send.recipients')}>
      {listParticipants(record).map((participant) => {
        const { email, signer } = participant;
        const role = findRole(record, participant);
        const isChecked = selectedEmails.includes(email);
        const otherEmails = selectedEmails.filter((selectedEmail) => selectedEmail !== email);
        return (
          <ChoiceRow
            key={email}
            role="checkbox"
            title={getSignerLabel(participant)}
            subtitle={email}
            leading={
              signer ? (
                <SignerAvatar order={signer.order} />
              ) : (
                <IconTile icon={UserRound} size={OWNER_TILE_SIZE} />
              )
            }
            isChecked={isChecked}
            onPress={() => onSelectionChange(isChecked ? otherEmails : [...otherEmails, email])}
          >
            {role && (
              <View style={styles.badge}>
                <Badge label={t(`send.roles.${role}`)} tone={ROLE_TONES[role]} />
              </View>
            )}
          </ChoiceRow>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: SPACING.xs } });
