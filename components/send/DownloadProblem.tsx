import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { isCodedError } from '@/core/coded-error';
import { useUser } from '@/hooks/use-session';
import { useSignInAction } from '@/hooks/account/use-sign-in-action';

export function DownloadProblem({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const { email } = useUser();
  const signInAction = useSignInAction();

  switch (isCodedError(error) ? error.code : null) {
    case 'offline':
      return (
        <EmptyState
          icon={CloudOff}
          title={t('errors.offline.title')}
          description={t('download.offlineDescription')}
        />
      );
    case 'unauthorized':
      return (
        <EmptyState
          icon={LogIn}
          title={t('errors.unauthorized.title')}
          description={t('import.waitingForSignIn', { count: 1 })}
          action={signInAction ?? undefined}
        />
      );
    case 'notFound':
      return (
        <EmptyState
          icon={FileQuestion}
          tone="warning"
          title={t('download.notFound.title')}
          description={t('download.notFound.description', { email })}
        />
      );
    default:
      return <ErrorState error={error} onRetry={onRetry} />;
  }
}
