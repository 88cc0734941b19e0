import { useTranslation } from 'react-i18next';

import { useSubmittableForm } from '@/hooks/use-submittable-form';
import { promptFormSchema } from '@/validation/prompt.schema';

import { DialogPanel } from './DialogPanel';
import { ErrorBanner } from './ErrorBanner';
import { FormTextField } from './FormTextField';
import { Overlay } from './Overlay';

interface PromptFormProps {
  title: string;
  description?: string;
  /** The label of the input. */
  label: string;
  initialValue?: string;
  maxLength?: number;
  confirmLabel?: string;
  /** Receives trimmed, non-empty text. The dialog closes when it resolves, and shows the error when it rejects. */
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one line of text. The form is mounted on opening, so it always starts from `initialValue`. */
export function PromptDialog({ isOpen, ...formProps }: PromptFormProps & { isOpen: boolean }) {
  return (
    <Overlay isOpen={isOpen} onClose={formProps.onClose}>
      <PromptForm {...formProps} />
    </Overlay>
  );
}

function PromptForm({
  title,
  description,
  label,
  initialValue = '',
  maxLength,
  confirmLabel,
  onSubmit,
  onClose,
}: PromptFormProps) {
  const { t } = useTranslation();
  const { control, submission } = useSubmittableForm(
    promptFormSchema,
    { text: initialValue },
    async ({ text }) => {
      await onSubmit(text);
      onClose();
    },
  );

  return (
    <DialogPanel
      title={title}
      description={description}
      confirmLabel={confirmLabel ?? t('common.save')}
      isPending={submission.isPending}
      onConfirm={submission.run}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label={label}
        maxLength={maxLength}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submission.run}
      />
      <ErrorBanner error={submission.error} />
    </DialogPanel>
  );
}
