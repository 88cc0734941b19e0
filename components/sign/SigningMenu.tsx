import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Signature from 'lucide-react-native/icons/signature';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { Overlay } from '@/components/ui/Overlay';
import type { SigningForm } from '@/hooks/sign/use-signing-form';

import { DeclineForm } from './DeclineForm';

export function SigningMenu({
  form: { record, turn },
  onDeclined,
}: {
  form: SigningForm;
  onDeclined: () => void;
}) {
  const { t } = useTranslation();
  const router = useRouter();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'decline' | null>(null);
  const closeOverlay = () => setOpenOverlay(null);

  const appearanceAction = {
    icon: Signature,
    label: t('sign.menu.changeAppearance'),
    description: t('sign.menu.changeAppearanceHint'),
    onPress: () => router.push('/settings/appearance'),
  };
  const declineAction = {
    icon: Ban,
    label: t('sign.decline.action'),
    description: t('sign.decline.hint'),
    isDestructive: true,
    onPress: () => setOpenOverlay('decline'),
  };

  return (
    <>
      <HeaderButton icon={Ellipsis} label={t('common.moreActions')} onPress={() => setOpenOverlay('menu')} />
      <ActionMenu
        isOpen={openOverlay === 'menu'}
        onClose={closeOverlay}
        title={record.title}
        actions={turn.isGuest ? [declineAction] : [appearanceAction, declineAction]}
      />
      <Overlay isOpen={openOverlay === 'decline'} onClose={closeOverlay}>
        <DeclineForm
          packageId={record.id}
          signerId={turn.signer.id}
          onDeclined={onDeclined}
          onClose={closeOverlay}
        />
      </Overlay>
    </>
  );
}
