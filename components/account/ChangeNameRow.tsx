import UserPen from 'lucide-react-native/icons/user-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { MAX_PERSON_NAME_LENGTH } from '@/core/package/manifest.schema';
import { useAppContext } from '@/hooks/use-app-context';
import { useUser } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';
import { changeDisplayName } from '@/services/session/account';

export function ChangeNameRow({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useToast();
  const { displayName } = useUser();
  const [isOpen, setIsOpen] = useState(false);

  async function saveName(name: string) {
    await changeDisplayName(context, name);
    showToast({ title: t('account.name.saved') });
  }

  return (
    <>
      <ListRow
        icon={UserPen}
        title={t('account.name.action')}
        subtitle={t('account.name.description')}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <PromptDialog
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('account.name.action')}
        label={t('account.name.label')}
        initialValue={displayName}
        maxLength={MAX_PERSON_NAME_LENGTH}
        onSubmit={saveName}
      />
    </>
  );
}
