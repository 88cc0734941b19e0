import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

import { IDENTITY_ICONS } from './identity-icons';

const OPTIONS = [
  { type: 'card', href: '/identities/add-card' },
  { type: 'caIssued', href: '/identities/add-file' },
  { type: 'selfSigned', href: '/identities/add-self-signed' },
] as const;

/** One row for each way to add an identity. `onNavigate` lets a surrounding sheet close itself. */
export function AddIdentityOptions({ onNavigate }: { onNavigate?: () => void }) {
  const { t } = useTranslation();
  const router = useRouter();
  return OPTIONS.map(({ type, href }) => (
    <ListRow
      key={type}
      icon={IDENTITY_ICONS[type]}
      title={t(`identities.types.${type}`)}
      subtitle={t(`identities.add.${type}`)}
      onPress={() => {
        onNavigate?.();
        router.push(href);
      }}
    />
  ));
}
