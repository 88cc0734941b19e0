import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '@/hooks/use-error-text';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  return (
    <EmptyState
      tone="error"
      icon={CircleAlert}
      {...getErrorText(error)}
      action={onRetry && { label: t('common.retry'), icon: RefreshCw, onPress: onRetry }}
    />
  );
}
