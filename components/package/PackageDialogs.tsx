import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { SaveTemplateSheet } from '@/components/templates/SaveTemplateSheet';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { ProgressOverlay } from '@/components/ui/ProgressOverlay';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { MAX_TITLE_LENGTH } from '@/core/package/manifest.schema';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { duplicatePackage } from '@/services/packages/duplicate-package';
import { renamePackage } from '@/services/packages/update-package';
import type { PackageRecord } from '@/types/package.type';

import { DeletePackageDialog } from './DeletePackageDialog';

export type PackageDialog = 'menu' | 'rename' | 'saveTemplate' | 'delete' | null;

export interface PackageNavigationProps {
  /** Shows the draft that Duplicate created. */
  onOpenPackage: (packageId: string) => void;
  onDeleted?: () => void;
}

interface PackageDialogsProps extends PackageNavigationProps {
  record: PackageRecord;
  dialog: PackageDialog;
  onDialogChange: (dialog: PackageDialog) => void;
  /** Listed before Rename, Duplicate and Delete. */
  extraActions?: MenuAction[];
}

/** A package's action menu, and the dialogs that it opens. */
export function PackageDialogs({
  record,
  dialog,
  onDialogChange,
  extraActions = [],
  onOpenPackage,
  onDeleted,
}: PackageDialogsProps) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const showToast = useToast();
  const closeDialog = () => onDialogChange(null);
  const { id, title } = record;

  const duplication = useAsyncAction(async () => {
    const draft = await duplicatePackage(context, id, t('library.duplicate.title', { title }));
    showToast({ kind: 'success', title: t('library.duplicate.done') });
    onOpenPackage(draft.id);
  });

  const actions: MenuAction[] = [
    ...extraActions,
    { label: t('common.rename'), icon: Pencil, onPress: () => onDialogChange('rename') },
    {
      label: t('library.duplicate.action'),
      description: t('library.duplicate.description'),
      icon: Copy,
      onPress: duplication.run,
    },
    { label: t('common.delete'), icon: Trash2, isDestructive: true, onPress: () => onDialogChange('delete') },
  ];

  return (
    <>
      <ActionMenu isOpen={dialog === 'menu'} onClose={closeDialog} title={title} actions={actions} />
      <PromptDialog
        isOpen={dialog === 'rename'}
        onClose={closeDialog}
        title={t('library.rename.title')}
        description={record.isPrepared ? t('library.rename.localOnly') : undefined}
        label={t('library.rename.label')}
        initialValue={title}
        maxLength={MAX_TITLE_LENGTH}
        onSubmit={(newTitle) => renamePackage(context, id, newTitle)}
      />
      {dialog === 'saveTemplate' && <SaveTemplateSheet record={record} onClose={closeDialog} />}
      <DeletePackageDialog
        isOpen={dialog === 'delete'}
        onClose={closeDialog}
        record={record}
        onDeleted={onDeleted}
      />
      <ProgressOverlay isOpen={duplication.isPending} title={t('library.duplicate.progress')} />
    </>
  );
}
