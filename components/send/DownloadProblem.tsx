import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { isCodedError } from '@/core/coded-error';
import { useAppContext } from '@/hooks/use-app-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useUser } from '@/hooks/use-session';
import { returnToSignIn } from '@/services/session/account';

export function DownloadProblem({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const context = useAppContext();
  const { email } = useUser();
  const signIn = useAsyncAction(() => returnToSignIn(context));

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
          action={{ label: t('outbox.signIn'), onPress: signIn.run }}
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
