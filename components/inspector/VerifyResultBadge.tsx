import CalendarX from 'lucide-react-native/icons/calendar-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { VerifyResult } from '@/core/package/verification.type';

export const RESULT_STYLES = {
  valid: { icon: ShieldCheck, tone: 'success' },
  modified: { icon: ShieldX, tone: 'error' },
  untrusted: { icon: ShieldAlert, tone: 'warning' },
  expired: { icon: CalendarX, tone: 'warning' },
} as const;

export function VerifyResultBadge({ result }: { result: VerifyResult }) {
  const { t } = useTranslation();
  return <Badge {...RESULT_STYLES[result]} label={t(`inspector.results.${result}`)} />;
}
