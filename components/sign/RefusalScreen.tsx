import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import FileCheck from 'lucide-react-native/icons/file-check';
import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { SigningRefusal } from '@/services/signing/signing-access';

const REFUSAL_STYLES = {
  modified: { icon: ShieldAlert, tone: 'error' },
  declined: { icon: Ban, tone: 'error' },
  completed: { icon: FileCheck, tone: 'success' },
  conflictingCopy: { icon: Copy, tone: 'warning' },
  readOnly: { icon: Lock, tone: 'primary' },
  layoutIncomplete: { icon: Signature, tone: 'primary' },
} as const;

export function RefusalScreen({ packageId, reason }: { packageId: string; reason: SigningRefusal }) {
  const { t } = useTranslation();
  const router = useRouter();
  const action =
    reason === 'layoutIncomplete'
      ? {
          label: t('sign.unavailable.openPrepare'),
          onPress: () => router.replace(`/packages/${packageId}/prepare`),
        }
      : {
          label: t('sign.unavailable.viewDocument'),
          onPress: () => router.dismissTo(`/packages/${packageId}`),
        };

  return (
    <Screen title={t('sign.title')} leading="close">
      <EmptyState
        {...REFUSAL_STYLES[reason]}
        title={t(`sign.unavailable.${reason}.title`)}
        description={t(`sign.unavailable.${reason}.description`)}
        action={action}
      />
    </Screen>
  );
}
