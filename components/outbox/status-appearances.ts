import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import type { Tone } from '@/constants/colors';
import type { ItemStatus } from '@/hooks/send/use-outbox-item-status';

export const STATUS_APPEARANCES: Record<ItemStatus, { icon: LucideIcon; tone: Tone }> = {
  queued: { icon: Clock, tone: 'primary' },
  offline: { icon: CloudOff, tone: 'primary' },
  signedOut: { icon: LogIn, tone: 'warning' },
  retrying: { icon: RefreshCw, tone: 'warning' },
  sending: { icon: CloudUpload, tone: 'primary' },
  sent: { icon: Check, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'error' },
};
