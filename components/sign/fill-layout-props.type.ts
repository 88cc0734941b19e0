import type { ButtonAction } from '@/components/ui/Button';
import type { MarkActions } from '@/hooks/sign/use-mark-actions';
import type { SigningForm } from '@/hooks/sign/use-signing-form';

export interface FormProps {
  form: SigningForm;
  markActions: MarkActions;
}

export interface FillLayoutProps extends FormProps {
  finishAction: ButtonAction;
}
