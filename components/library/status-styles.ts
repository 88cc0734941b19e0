import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileLock from 'lucide-react-native/icons/file-lock';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Send from 'lucide-react-native/icons/send';
import ShieldX from 'lucide-react-native/icons/shield-x';

import type { Tone } from '@/constants/colors';
import type { DisplayStatus } from '@/services/library/display-status';

export const STATUS_STYLES: Record<DisplayStatus, { icon: LucideIcon; tone: Tone }> = {
  draft: { icon: FileText, tone: 'neutral' },
  viewOnly: { icon: FileLock, tone: 'neutral' },
  awaitingMe: { icon: FilePenLine, tone: 'warning' },
  inProgress: { icon: Hourglass, tone: 'primary' },
  readyToSend: { icon: FileUp, tone: 'primary' },
  queued: { icon: Clock, tone: 'primary' },
  sendFailed: { icon: MailWarning, tone: 'error' },
  sent: { icon: Send, tone: 'primary' },
  completed: { icon: FileCheck, tone: 'success' },
  declined: { icon: Ban, tone: 'error' },
  conflictingCopy: { icon: Copy, tone: 'warning' },
  modified: { icon: ShieldX, tone: 'error' },
};
