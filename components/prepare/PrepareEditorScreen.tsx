import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsavedChangesDialog } from '@/components/package/UnsavedChangesDialog';
import { SaveTemplateButton } from '@/components/templates/SaveTemplateButton';
import { Banner } from '@/components/ui/Banner';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { Screen } from '@/components/ui/Screen';
import { useFieldDrag } from '@/hooks/prepare/use-field-drag';
import { useFinishPreparing } from '@/hooks/prepare/use-finish-preparing';
import { usePrepareEditor } from '@/hooks/prepare/use-prepare-editor';
import { useAccountContext } from '@/hooks/use-account-context';
import { useErrorText } from '@/hooks/use-error-text';
import { useGoBack } from '@/hooks/use-go-back';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useIsTablet } from '@/hooks/use-is-tablet';
import type { LoadedPackage } from '@/services/packages/package-content';
import { SELECT_MODE } from '@/services/prepare/editor-store';

import { LayoutProblemDialog } from './LayoutProblemDialog';
import { NoticeSheet } from './NoticeSheet';
import { PhoneLayout } from './PhoneLayout';
import { SignerFormSheet } from './SignerFormSheet';
import { TabletLayout } from './TabletLayout';

/** Each save replaces both records with what the editor already shows, which needs no further render. */
function isSameDocument(first: LoadedPackage, second: LoadedPackage): boolean {
  return first.record.pdfPath === second.record.pdfPath && first.record.title === second.record.title;
}

export const PrepareEditorScreen = memo(function PrepareEditorScreen({ record, content }: LoadedPackage) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const getErrorText = useErrorText();
  const goBack = useGoBack();
  const isTablet = useIsTablet();
  const editor = usePrepareEditor(record, content);
  const drag = useFieldDrag(editor);
  const { autosave, editedSigner, waitUntilSaved } = editor;
  const { finishPreparing, isPending, problem, dismissProblem } = useFinishPreparing(
    record.id,
    waitUntilSaved,
  );
  const [isLeaveDialogOpen, setIsLeaveDialogOpen] = useState(false);

  const hasSaveFailed = autosave.error !== null;
  const openLeaveDialog = () => setIsLeaveDialogOpen(true);
  useHardwareBack(openLeaveDialog, hasSaveFailed);
  useHardwareBack(() => editor.setMode(SELECT_MODE), editor.mode.kind !== 'select');

  const Layout = isTablet ? TabletLayout : PhoneLayout;
  return (
    <Screen
      title={isTablet ? t('prepare.titleWithDocument', { title: record.title }) : t('prepare.title')}
      leading="close"
      onLeadingPress={hasSaveFailed ? openLeaveDialog : goBack}
      leadingAction={
        <SaveTemplateButton
          record={{ ...record, signers: editor.layout.signers }}
          content={editor.content}
          waitUntilSaved={waitUntilSaved}
        />
      }
      isScrollable={false}
      actions={
        <>
          <HeaderButton
            icon={Undo}
            label={t('prepare.undo')}
            isDisabled={!editor.canUndo}
            onPress={editor.undoEdit}
          />
          <HeaderButton
            icon={Redo}
            label={t('prepare.redo')}
            isDisabled={!editor.canRedo}
            onPress={editor.redoEdit}
          />
          <HeaderButton label={t('common.done')} isDisabled={isPending} onPress={finishPreparing} />
        </>
      }
      banner={
        hasSaveFailed && (
          <Banner
            variant="strip"
            tone="error"
            title={t('prepare.save.failed')}
            description={getErrorText(autosave.error).title}
            action={{ label: t('common.retry'), onPress: autosave.retrySave }}
          />
        )
      }
    >
      <Layout uri={context.fileSystem.getUri(record.pdfPath)} editor={editor} drag={drag} />
      <NoticeSheet editor={editor} />
      <SignerFormSheet editor={editor} />
      {editedSigner && <SignerFormSheet key={editedSigner.id} editor={editor} signer={editedSigner} />}
      {problem && <LayoutProblemDialog editor={editor} problem={problem} onClose={dismissProblem} />}
      <UnsavedChangesDialog
        isOpen={isLeaveDialogOpen}
        onClose={() => setIsLeaveDialogOpen(false)}
        onConfirm={goBack}
      />
    </Screen>
  );
}, isSameDocument);
