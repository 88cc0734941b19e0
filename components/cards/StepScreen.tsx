import type { ReactNode } from 'react';

import { Button, type ButtonAction } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useHardwareBack } from '@/hooks/use-hardware-back';

/** What all steps of one flow have in common. */
export interface StepFrame {
  title: string;
  /** Absent while the step cannot be interrupted. */
  onBack?: () => void;
  secondaryAction?: ButtonAction;
}

interface StepScreenProps extends StepFrame {
  primaryAction?: ButtonAction;
  headerActions?: ReactNode;
  children?: ReactNode;
}

/** One step of a flow that stays inside a single route. */
export function StepScreen({
  title,
  onBack,
  primaryAction,
  secondaryAction,
  headerActions,
  children,
}: StepScreenProps) {
  useHardwareBack(() => onBack?.());

  const footer = (primaryAction ?? secondaryAction) && (
    <>
      {primaryAction && <Button {...primaryAction} />}
      {secondaryAction && <Button variant="text" size="medium" {...secondaryAction} />}
    </>
  );
  return (
    <Screen
      title={title}
      leading={onBack ? 'back' : 'none'}
      onLeadingPress={onBack}
      actions={headerActions}
      footer={footer}
      footerVariant="plain"
      columnWidth="narrow"
    >
      {children}
    </Screen>
  );
}
