import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { CHECKED_VALUE } from '@/core/package/manifest.schema';
import type { FieldRecord } from '@/types/package-content.type';

import { DropdownInput } from './DropdownInput';
import { InputFrame } from './InputFrame';
import { RadioGroupInput } from './RadioGroupInput';

interface FieldValueInputProps {
  field: Pick<FieldRecord, 'type' | 'widgets' | 'options' | 'isMultiline' | 'maxLength'>;
  label: string;
  /** Keeps `label` as the accessible name only. A lone checkbox always shows it. */
  isLabelHidden?: boolean;
  value: string;
  onValueChange: (value: string) => void;
  error?: string;
  /** Applied only when the field takes text. */
  textFieldProps?: Partial<TextFieldProps>;
}

/** The input for a text, checkbox, radio or dropdown field. An empty value means blank or off. */
export function FieldValueInput({
  field,
  error,
  isLabelHidden,
  textFieldProps,
  ...inputProps
}: FieldValueInputProps) {
  const { t } = useTranslation();
  const { label, value, onValueChange } = inputProps;
  const { type, maxLength } = field;
  const visibleLabel = isLabelHidden ? undefined : label;
  const onValues = [...new Set(field.widgets.map(({ onValue }) => onValue ?? CHECKED_VALUE))];

  if (type === 'dropdown') {
    return (
      <InputFrame label={visibleLabel} error={error}>
        <DropdownInput {...inputProps} options={field.options} />
      </InputFrame>
    );
  }
  // Some forms build a choice from one checkbox field whose widgets have different values.
  if (type === 'radio' || (type === 'checkbox' && onValues.length > 1)) {
    const options =
      type === 'radio' ? field.options : onValues.map((onValue) => ({ value: onValue, label: onValue }));
    return (
      <InputFrame label={visibleLabel} error={error}>
        <RadioGroupInput {...inputProps} options={options} />
      </InputFrame>
    );
  }
  if (type === 'checkbox') {
    const [onValue = CHECKED_VALUE] = onValues;
    return (
      <InputFrame error={error}>
        <ChoiceRow
          role="checkbox"
          title={label}
          isChecked={value !== ''}
          onPress={() => onValueChange(value === '' ? onValue : '')}
        />
      </InputFrame>
    );
  }
  return (
    <TextField
      label={label}
      isLabelHidden={isLabelHidden}
      value={value}
      onChangeText={onValueChange}
      error={error}
      multiline={field.isMultiline}
      autoCorrect={field.isMultiline}
      maxLength={maxLength ?? undefined}
      hint={maxLength === null ? undefined : t('fields.characterCount', { length: value.length, maxLength })}
      {...textFieldProps}
    />
  );
}
