import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { HandwritingEditor } from '@/components/appearance/HandwritingEditor';
import { UnsavedChangesDialog } from '@/components/package/UnsavedChangesDialog';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { Screen } from '@/components/ui/Screen';
import { useFinishSigning } from '@/hooks/sign/use-finish-signing';
import { useMarkActions } from '@/hooks/sign/use-mark-actions';
import type { SigningForm } from '@/hooks/sign/use-signing-form';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useIsTablet } from '@/hooks/use-is-tablet';

import { FillBanners } from './FillBanners';
import { PhoneFillLayout } from './PhoneFillLayout';
import { SigningMenu } from './SigningMenu';
import { WideFillLayout } from './WideFillLayout';

interface FillStepProps {
  form: SigningForm;
  title: string;
  finishLabel: string;
  isFinishDisabled?: boolean;
  /** Pinned below the header. */
  banner?: ReactNode;
  /** Called once the entries have passed every check that needs no key. */
  onFinish: () => void;
  onDeclined: () => void;
  onClose: () => void;
}

/** The screen on which a signer reads the document and fills their fields. */
export function FillStep(props: FillStepProps) {
  const { form, title, finishLabel, isFinishDisabled, banner, onFinish, onDeclined, onClose } = props;
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isWide = useIsTablet() || width > height;
  const [isListOpen, setIsListOpen] = useState(false);
  const [isLeaveDialogOpen, setIsLeaveDialogOpen] = useState(false);
  const markActions = useMarkActions(form);
  const finishTask = useFinishSigning(form, onFinish);

  const isListShown = isListOpen && !isWide;
  const leaveScreen = form.autosave.error === null ? onClose : () => setIsLeaveDialogOpen(true);
  const goBack = isListShown ? () => setIsListOpen(false) : leaveScreen;
  useHardwareBack(goBack, !markActions.editorRequest);

  if (markActions.editorRequest) {
    return (
      <HandwritingEditor
        {...markActions.editorRequest}
        signerName={form.turn.signer.name}
        onClose={markActions.closeEditor}
      />
    );
  }

  const finishAction = {
    label: finishLabel,
    isDisabled: isFinishDisabled,
    isLoading: finishTask.isPending,
    onPress: finishTask.run,
  };
  const layoutProps = { form, markActions, finishAction };
  return (
    <Screen
      title={title}
      leading={isListShown ? 'back' : 'close'}
      onLeadingPress={goBack}
      isScrollable={false}
      actions={
        <>
          {!isWide && (
            <HeaderButton
              icon={isListOpen ? FileText : ListChecks}
              label={t(isListOpen ? 'sign.list.hide' : 'sign.list.show')}
              onPress={() => setIsListOpen(!isListOpen)}
            />
          )}
          <SigningMenu form={form} onDeclined={onDeclined} />
        </>
      }
      banner={<FillBanners form={form}>{banner}</FillBanners>}
    >
      {isWide ? (
        <WideFillLayout {...layoutProps} />
      ) : (
        <PhoneFillLayout {...layoutProps} isListOpen={isListOpen} onOpenList={() => setIsListOpen(true)} />
      )}
      <UnsavedChangesDialog
        isOpen={isLeaveDialogOpen}
        onClose={() => setIsLeaveDialogOpen(false)}
        onConfirm={onClose}
      />
    </Screen>
  );
}
