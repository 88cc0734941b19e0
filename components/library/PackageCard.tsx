import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SignerProgress } from '@/components/ui/SignerProgress';
import { SPACING } from '@/constants/spacing';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useUser } from '@/hooks/use-session';
import { formatRelativeTime } from '@/locales/format-date';
import { type DisplayStatus, getDisplayStatus } from '@/services/library/display-status';
import { countSignedSigners } from '@/services/packages/package-status';
import type { PackageRecord } from '@/types/package.type';

import { STATUS_STYLES } from './status-styles';
import { StatusBadge } from './StatusBadge';
import { SwipeToDelete } from './SwipeToDelete';

interface PackageCardProps {
  record: PackageRecord;
  currentTime: Date;
  isSelected: boolean;
  onOpen: (packageId: string) => void;
  onOpenDialog: (record: PackageRecord, dialog: 'menu' | 'delete') => void;
}

function describePackage(t: TFunction, record: PackageRecord, status: DisplayStatus): string {
  const name = record.signers.find(({ state }) => state !== 'signed')?.name ?? '';
  if (record.copyKind !== null) return t('library.secondCopy');
  switch (status) {
    case 'declined':
      return t('library.declinedBy', { name });
    case 'sent':
    case 'inProgress':
      return t('library.waitingFor', { name });
    case 'readyToSend':
    case 'queued':
    case 'sendFailed':
      return t('library.signsNext', { name });
    default:
      return record.origin === 'received'
        ? t('library.from', { name: record.ownerName })
        : t('library.pageCount', { count: record.pageCount });
  }
}

/** Memoized, since the list renders again on each keystroke in the search field and on each saved package. */
export const PackageCard = memo(function PackageCard({
  record,
  currentTime,
  isSelected,
  onOpen,
  onOpenDialog,
}: PackageCardProps) {
  const { t } = useTranslation();
  const status = getDisplayStatus(record, useUser().email);
  const hasLargeText = useHasLargeText();
  const requestDeletion = () => onOpenDialog(record, 'delete');

  return (
    <SwipeToDelete onDelete={requestDeletion}>
      {(isDisplaced) => (
        <Card
          isSelected={isSelected}
          accessibilityState={{ selected: isSelected }}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={requestDeletion}
          onPress={() => {
            if (!isDisplaced) onOpen(record.id);
          }}
          onLongPress={() => onOpenDialog(record, 'menu')}
          style={styles.card}
        >
          <IconTile {...STATUS_STYLES[status]} />
          <View style={styles.body}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {record.title}
            </AppText>
            <View style={[styles.subtitle, hasLargeText && styles.wrappedSubtitle]}>
              <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.description}>
                {describePackage(t, record, status)}
              </AppText>
              <AppText variant="small" color="textSecondary" style={styles.time}>
                {`· ${formatRelativeTime(record.updatedAt, currentTime)}`}
              </AppText>
            </View>
            <View style={styles.footer}>
              <StatusBadge record={record} />
              {!record.isViewOnly && (
                <SignerProgress
                  signedCount={countSignedSigners(record)}
                  signerCount={record.signers.length}
                />
              )}
            </View>
          </View>
        </Card>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  body: { flex: 1 },
  subtitle: { flexDirection: 'row', gap: SPACING.xs },
  wrappedSubtitle: { flexWrap: 'wrap', rowGap: 0 },
  description: { flexShrink: 1 },
  time: { flexShrink: 0 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
  },
});
