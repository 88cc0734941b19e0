import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { IconText } from '@/components/ui/IconText';
import type { BlockReason } from '@/services/library/package-actions';

export function BlockReasonText({ reason }: { reason: BlockReason }) {
  const { t } = useTranslation();
  return (
    <IconText
      isCentered
      icon={reason === 'waiting' ? Hourglass : Lock}
      text={t(`detail.blockReasons.${reason}`)}
    />
  );
}
