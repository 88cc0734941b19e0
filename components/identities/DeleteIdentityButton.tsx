import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { deleteIdentity } from '@/services/identities/manage-identity';
import type { IdentityRecord } from '@/types/identity.type';

export function DeleteIdentityButton({
  identity,
  onDeleted,
}: {
  identity: IdentityRecord;
  onDeleted?: () => void;
}) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const showToast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useAsyncAction(async () => {
    await deleteIdentity(context, identity.id);
    showToast({ kind: 'success', title: t('identities.details.deleted') });
    onDeleted?.();
  });

  return (
    <>
      <Button
        variant="destructiveSecondary"
        icon={Trash}
        label={t('identities.details.delete')}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isOpen={isDialogOpen}
        isDestructive
        icon={Trash}
        title={t('identities.details.deleteTitle', { label: identity.label })}
        description={t(`identities.details.deleteDescription.${identity.type}`)}
        confirmLabel={t('common.delete')}
        isPending={deletion.isPending}
        onConfirm={deletion.run}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
