import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { isSameEmail } from '@/core/email-address';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCalendarTime } from '@/locales/format-date';
import { listParticipants } from '@/services/sending/recipients';
import type { PackageEvent } from '@/types/package-event.type';
import type { PackageRecord } from '@/types/package.type';

import { ACTION_ICONS } from './action-icons';
import { DetailSection } from './DetailSection';

const ICON_TILE_SIZE = 32;

const EVENT_STYLES: Record<PackageEvent['kind'], { icon: LucideIcon; tone: Tone }> = {
  imported: { icon: FilePlus, tone: 'neutral' },
  prepared: { icon: ACTION_ICONS.prepare, tone: 'neutral' },
  received: { icon: Inbox, tone: 'neutral' },
  receivedModified: { icon: ShieldX, tone: 'error' },
  exported: { icon: ACTION_ICONS.export, tone: 'neutral' },
  signed: { icon: Signature, tone: 'primary' },
  declined: { icon: Ban, tone: 'error' },
  queued: { icon: Clock, tone: 'neutral' },
  sent: { icon: ACTION_ICONS.send, tone: 'neutral' },
  openedInMailApp: { icon: Mail, tone: 'neutral' },
  sendFailed: { icon: MailWarning, tone: 'error' },
};

function formatRecipients(record: PackageRecord, event: PackageEvent): string {
  if (!('recipients' in event)) return '';
  const participants = listParticipants(record);
  return event.recipients
    .map((address) => participants.find(({ email }) => isSameEmail(email, address))?.name ?? address)
    .join(', ');
}

/** Newest first. */
export function HistorySection({ record }: { record: PackageRecord }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  return (
    <DetailSection title={t('detail.history.title')}>
      {[...record.events].reverse().map((event) => (
        <View key={event.id} accessible role="listitem" style={styles.row}>
          <IconTile {...EVENT_STYLES[event.kind]} size={ICON_TILE_SIZE} />
          <View style={styles.text}>
            <AppText>
              {t(`detail.history.events.${event.kind}`, {
                name: event.actorName,
                recipients: formatRecipients(record, event),
              })}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {formatCalendarTime(event.at, currentTime)}
            </AppText>
          </View>
        </View>
      ))}
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
