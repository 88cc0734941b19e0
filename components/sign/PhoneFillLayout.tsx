import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';

import { ActiveFieldInput } from './ActiveFieldInput';
import { BottomPanel } from './BottomPanel';
import { FieldList } from './FieldList';
import type { FillLayoutProps } from './fill-layout-props.type';
import { SigningCanvas } from './SigningCanvas';
import { StepButtons } from './StepButtons';

interface PhoneFillLayoutProps extends FillLayoutProps {
  isListOpen: boolean;
  onOpenList: () => void;
}

/** The page above the active field's input, or the field list in place of both. */
export function PhoneFillLayout({
  finishAction,
  isListOpen,
  onOpenList,
  ...formProps
}: PhoneFillLayoutProps) {
  const { t } = useTranslation();
  const { form } = formProps;
  const unassignedCount = form.fields.filter(({ signerId }) => signerId === null).length;

  if (isListOpen) {
    return (
      <>
        <FieldList {...formProps} />
        <BottomPanel>
          <Button {...finishAction} />
        </BottomPanel>
      </>
    );
  }
  return (
    <>
      {unassignedCount > 0 && form.selection.source === 'initial' && (
        <Banner
          variant="strip"
          icon={ListChecks}
          title={t('sign.list.unassignedCount', { count: unassignedCount })}
          action={{ label: t('sign.list.showUnassigned'), onPress: onOpenList }}
        />
      )}
      <SigningCanvas {...formProps} />
      <BottomPanel>
        {form.activeField && <ActiveFieldInput {...formProps} field={form.activeField} />}
        <StepButtons form={form} finishAction={finishAction} />
      </BottomPanel>
    </>
  );
}
