import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Signature from 'lucide-react-native/icons/signature';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';
import { useProblemAdvice } from '@/hooks/prepare/use-problem-advice';
import type { LayoutProblem } from '@/services/prepare/layout-problems';

const PROBLEM_ICONS = {
  missingSignature: Signature,
  orderConflict: ListOrdered,
  fieldRefused: TextCursorInput,
};

interface LayoutProblemDialogProps {
  editor: PrepareEditor;
  problem: LayoutProblem;
  onClose: () => void;
}

export function LayoutProblemDialog({ editor, problem, onClose }: LayoutProblemDialogProps) {
  const { t } = useTranslation();
  const getAdvice = useProblemAdvice(editor);
  const { title, description, action } = getAdvice(problem);

  function handleConfirm() {
    onClose();
    action.onPress();
  }

  return (
    <Dialog
      isOpen
      icon={PROBLEM_ICONS[problem.kind]}
      title={title}
      description={description}
      confirmLabel={action.label}
      onConfirm={handleConfirm}
      cancelLabel={t('prepare.problems.keepEditing')}
      onClose={onClose}
    />
  );
}
