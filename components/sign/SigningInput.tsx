import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FieldValueInput } from '@/components/fields/FieldValueInput';
import { InputFrame } from '@/components/fields/InputFrame';
import { getFieldValue } from '@/services/signing/signing-draft';
import { isMarkType } from '@/services/signing/signing-fields';
import type { FieldRecord } from '@/types/package-content.type';

import type { FormProps } from './fill-layout-props.type';
import { MarkInput } from './MarkInput';

interface SigningInputProps extends FormProps {
  field: FieldRecord;
  inputRef: Ref<TextInput>;
  /** Called for the keyboard's Next key in a single-line text field. */
  onSubmit: () => void;
}

/** The input for any fillable field, with its problem. The caller shows the label, except for a checkbox. */
export function SigningInput({ form, markActions, field, inputRef, onSubmit }: SigningInputProps) {
  const { t } = useTranslation();
  const problem = form.problems.find(({ fieldName }) => fieldName === field.name);
  const characters = problem?.code === 'unsupportedCharacters' ? problem.characters : '';
  const error = problem && t(`sign.problems.${problem.code}`, { characters });

  if (isMarkType(field.type)) {
    return (
      <InputFrame error={error}>
        <MarkInput form={form} markActions={markActions} field={field} markType={field.type} />
      </InputFrame>
    );
  }

  function zoomToField() {
    if (field !== form.activeField || form.selection.source === 'initial') form.selectField(field, 'input');
  }

  function changeValue(value: string) {
    form.setValue(field, value);
    zoomToField();
  }

  return (
    <FieldValueInput
      field={field}
      label={field.label}
      isLabelHidden
      value={getFieldValue(form.draft, field)}
      onValueChange={changeValue}
      error={error}
      textFieldProps={{
        ref: inputRef,
        onFocus: zoomToField,
        ...(!field.isMultiline && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: onSubmit,
        }),
      }}
    />
  );
}
