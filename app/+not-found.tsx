import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/use-session';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const homePath = useSession().status === 'signedIn' ? '/' : '/sign-in';

  return (
    <Screen title={t('common.appName')} leading="none">
      <EmptyState
        icon={Compass}
        title={t('navigation.notFoundTitle')}
        description={t('navigation.notFoundDescription')}
        action={{ label: t('navigation.notFoundAction'), onPress: () => router.dismissTo(homePath) }}
      />
    </Screen>
  );
}
