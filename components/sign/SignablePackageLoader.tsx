import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { SignablePackage } from '@/hooks/sign/use-signing-form';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncValue } from '@/hooks/use-async-value';
import { usePackage } from '@/hooks/use-package';

interface SignablePackageLoaderProps extends ScreenHeaderProps {
  packageId: string;
  children: (signablePackage: SignablePackage) => ReactNode;
}

/** Renders `children` once the package and its stored draft are loaded. The header props apply until then. */
export function SignablePackageLoader({ packageId, children, ...headerProps }: SignablePackageLoaderProps) {
  const { t } = useTranslation();
  const { signingDrafts } = useAccountContext().stores;
  const packageState = usePackage(packageId);
  const draftState = useAsyncValue(
    useCallback(() => signingDrafts.loadRecord(packageId), [signingDrafts, packageId]),
  );

  if (packageState.status === 'ready' && draftState.status === 'ready') {
    return children({
      record: packageState.record,
      content: packageState.content,
      storedDraft: draftState.value,
    });
  }
  const state = packageState.status === 'ready' ? draftState : packageState;
  return (
    <Screen leading="close" {...headerProps}>
      {state.status === 'loading' && <SkeletonList rowCount={3} />}
      {state.status === 'error' && <ErrorState error={state.error} onRetry={state.retry} />}
      {state.status === 'missing' && <EmptyState icon={FileQuestion} title={t('sign.unavailable.missing')} />}
    </Screen>
  );
}
