import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { MAX_TITLE_LENGTH } from '@/core/package/manifest.schema';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { deleteTemplate, renameTemplate } from '@/services/templates/template-storage';
import type { TemplateRecord } from '@/types/template.type';

export function TemplateMenu({ template: { id, title } }: { template: TemplateRecord }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const [dialog, setDialog] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeDialog = () => setDialog(null);
  const deletion = useAsyncAction(() => deleteTemplate(context, id));

  return (
    <>
      <IconButton icon={Ellipsis} label={t('templates.menu', { title })} onPress={() => setDialog('menu')} />
      <ActionMenu
        isOpen={dialog === 'menu'}
        onClose={closeDialog}
        title={title}
        actions={[
          { label: t('common.rename'), icon: Pencil, onPress: () => setDialog('rename') },
          {
            label: t('common.delete'),
            icon: Trash2,
            isDestructive: true,
            onPress: () => setDialog('delete'),
          },
        ]}
      />
      <PromptDialog
        isOpen={dialog === 'rename'}
        onClose={closeDialog}
        title={t('templates.rename')}
        label={t('templates.name')}
        initialValue={title}
        maxLength={MAX_TITLE_LENGTH}
        onSubmit={(newTitle) => renameTemplate(context, id, newTitle)}
      />
      <Dialog
        isOpen={dialog === 'delete'}
        onClose={closeDialog}
        icon={Trash2}
        isDestructive
        title={t('templates.delete.title', { title })}
        description={t('templates.delete.description')}
        confirmLabel={t('common.delete')}
        isPending={deletion.isPending}
        onConfirm={deletion.run}
      />
    </>
  );
}
