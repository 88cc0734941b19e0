import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/fields/ChipGroup';
import { FieldValueInput } from '@/components/fields/FieldValueInput';
import { InputFrame } from '@/components/fields/InputFrame';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { getSignerColor } from '@/constants/colors';
import { DATE_FORMATS } from '@/core/package/date-format';
import { type FieldType, MAX_LABEL_LENGTH } from '@/core/package/manifest.schema';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';
import { assignField } from '@/services/prepare/field-assignment';
import { updateField, withDateSigned } from '@/services/prepare/field-editing';
import type { FieldRecord } from '@/types/package-content.type';

const FILLABLE_TYPES = new Set<FieldType>(['text', 'checkbox', 'radio', 'dropdown']);

interface FieldSettingsProps {
  editor: PrepareEditor;
  field: FieldRecord;
}

/** `inputName` merges consecutive changes from one input into a single undo step. */
function changeField(
  { editor, field }: FieldSettingsProps,
  changes: Partial<FieldRecord>,
  inputName?: string,
) {
  editor.applyEdit(
    (layout) => updateField(layout, field.name, (current) => ({ ...current, ...changes })),
    inputName && `${inputName}:${field.name}`,
  );
}

// The two text inputs keep their own state: a sheet gets new props one render late, which would move the caret.
function ValueSetting(props: FieldSettingsProps) {
  const { t } = useTranslation();
  const { editor, field } = props;
  const [value, setValue] = useState(field.value);

  function handleChange(nextValue: string) {
    setValue(nextValue);
    changeField(props, { value: nextValue, isValueEdited: true }, 'value');
  }

  return (
    <FieldValueInput
      field={field}
      label={t(field.type === 'checkbox' ? 'prepare.field.checked' : 'prepare.field.value')}
      value={value}
      onValueChange={handleChange}
      textFieldProps={{ onFocus: () => editor.setMode({ kind: 'settings' }) }}
    />
  );
}

function LabelSetting(props: FieldSettingsProps) {
  const { t } = useTranslation();
  const { editor, field } = props;
  const [text, setText] = useState(field.label);
  const defaultLabel = t(`fields.types.${field.type}`);

  function handleChange(nextText: string) {
    setText(nextText);
    changeField(props, { label: nextText.trim() || defaultLabel }, 'label');
  }

  return (
    <TextField
      label={t('prepare.field.label')}
      placeholder={defaultLabel}
      value={text}
      onChangeText={handleChange}
      onFocus={() => editor.setMode({ kind: 'settings' })}
      maxLength={MAX_LABEL_LENGTH}
      enterKeyHint="done"
    />
  );
}

function SignerSetting({ editor, field }: FieldSettingsProps) {
  const { t } = useTranslation();
  const setSigner = (signerId: string | null) =>
    editor.applyEdit((layout) => assignField(layout, field.name, signerId));
  return (
    <InputFrame label={t('prepare.field.signer')}>
      <ChipGroup label={t('prepare.field.signer')}>
        {editor.layout.signers.map(({ id, name, order }) => (
          <Chip
            key={id}
            label={name}
            dotColor={getSignerColor(order)}
            isSelected={id === field.signerId}
            onPress={() => setSigner(id)}
          />
        ))}
        {!field.isNew && (
          <Chip
            label={t(field.type === 'signature' ? 'prepare.field.unassigned' : 'prepare.field.anySigner')}
            isSelected={field.signerId === null}
            onPress={() => setSigner(null)}
          />
        )}
      </ChipGroup>
    </InputFrame>
  );
}

function DateFormatSetting(props: FieldSettingsProps) {
  const { t } = useTranslation();
  return (
    <InputFrame label={t('prepare.field.dateFormat')}>
      <ChipGroup label={t('prepare.field.dateFormat')}>
        {DATE_FORMATS.map((dateFormat) => (
          <Chip
            key={dateFormat}
            label={t(`prepare.dateFormats.${dateFormat}`)}
            isSelected={dateFormat === props.field.dateFormat}
            onPress={() => changeField(props, { dateFormat })}
          />
        ))}
      </ChipGroup>
    </InputFrame>
  );
}

/** The settings of one field, for the phone's sheet and the tablet's side panel. Changes apply at once. */
export function FieldSettings(props: FieldSettingsProps) {
  const { t } = useTranslation();
  const { editor, field } = props;
  const inputKey = `${editor.restoreCount}:${field.name}`;
  // The manifest holds a label, a required flag and a date format only for an assigned field.
  const isAssigned = field.signerId !== null;
  const canBeDateSigned = !field.isNew && (field.type === 'text' || field.type === 'date');

  function setDateSigned(isDateSigned: boolean) {
    changeField(props, {
      ...withDateSigned(field, isDateSigned),
      signerId: field.signerId ?? editor.activeSigner.id,
    });
  }

  return (
    <>
      {isAssigned && <LabelSetting key={`label:${inputKey}`} {...props} />}
      {FILLABLE_TYPES.has(field.type) && <ValueSetting key={`value:${inputKey}`} {...props} />}
      {isAssigned && field.type !== 'date' && (
        <SwitchRow
          title={t('prepare.field.required')}
          value={field.required}
          onValueChange={(required) => changeField(props, { required })}
        />
      )}
      <SignerSetting {...props} />
      {canBeDateSigned && (
        <SwitchRow
          title={t('prepare.field.dateSigned')}
          subtitle={t('prepare.field.dateSignedDescription')}
          value={field.type === 'date'}
          onValueChange={setDateSigned}
        />
      )}
      {field.type === 'date' && <DateFormatSetting {...props} />}
      {field.type === 'initials' && editor.viewport.pages.length > 1 && (
        <Button
          variant="secondary"
          size="medium"
          icon={Layers}
          label={t('prepare.field.addToEveryPage')}
          onPress={() => editor.copyToEveryPage(field)}
        />
      )}
    </>
  );
}
