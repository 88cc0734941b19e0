import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';

interface PackageFallbackScreenProps extends ScreenHeaderProps {
  state: { status: 'loading' | 'missing' } | { status: 'error'; error: unknown; retry: () => void };
}

/** Replaces a package's screen while its data is loading or unavailable. */
export function PackageFallbackScreen({ state, ...headerProps }: PackageFallbackScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen {...headerProps}>
      {state.status === 'loading' && <SkeletonList rowCount={3} />}
      {state.status === 'error' && <ErrorState error={state.error} onRetry={state.retry} />}
      {state.status === 'missing' && <EmptyState icon={FileQuestion} title={t('detail.missing')} />}
    </Screen>
  );
}
