import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Nfc from 'lucide-react-native/icons/nfc';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import Usb from 'lucide-react-native/icons/usb';

import { StatusCircles } from '@/components/ui/StatusCircles';
import type { Tone } from '@/constants/colors';
import { isCodedError } from '@/core/coded-error';
import { useErrorText } from '@/hooks/use-error-text';
import type { errors } from '@/locales/en/errors';

import { CardIllustration, type CardScene } from './CardIllustration';
import { StepMessage } from './StepMessage';

type Graphic = CardScene | { icon: LucideIcon; tone: Tone };

const DEFAULT_GRAPHIC: Graphic = { icon: CircleAlert, tone: 'error' };
const GRAPHICS_BY_ERROR_CODE: Partial<Record<string, Graphic>> = {
  readerMissing: 'unplugged',
  cardMissing: 'empty',
  contactReaderRequired: 'empty',
  pinContactlessLimitReached: 'empty',
  cardScanCancelled: 'tap',
  cardScanTimeout: 'tap',
  usbPermissionDenied: { icon: Usb, tone: 'primary' },
  usbUnsupported: { icon: Usb, tone: 'neutral' },
  nfcDisabled: { icon: Nfc, tone: 'primary' },
  nfcUnsupported: { icon: Nfc, tone: 'neutral' },
  cardRemoved: { icon: Unplug, tone: 'warning' },
  cardMismatch: { icon: IdCard, tone: 'warning' },
  pinLastAttemptUnconfirmed: { icon: TriangleAlert, tone: 'warning' },
  pinEntryLimitReached: { icon: ShieldAlert, tone: 'error' },
  cardLocked: { icon: Lock, tone: 'error' },
  secretExpired: { icon: Lock, tone: 'primary' },
  certificateExpired: { icon: CalendarX, tone: 'error' },
  certificateNotYetValid: { icon: CalendarClock, tone: 'warning' },
  identityKeyMissing: { icon: KeyRound, tone: 'error' },
} satisfies Partial<Record<keyof typeof errors, Graphic>>;

export function ProblemMessage({ error }: { error: unknown }) {
  const getErrorText = useErrorText();
  const graphic = (isCodedError(error) ? GRAPHICS_BY_ERROR_CODE[error.code] : undefined) ?? DEFAULT_GRAPHIC;
  return (
    <StepMessage
      illustration={
        typeof graphic === 'string' ? <CardIllustration scene={graphic} /> : <StatusCircles {...graphic} />
      }
      {...getErrorText(error)}
    />
  );
}
