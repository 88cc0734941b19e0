import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, type TextInput } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/use-announcement';
import { getFieldStep, isRequiredField } from '@/services/signing/signing-fields';
import type { FieldRecord } from '@/types/package-content.type';

import { FieldHeading } from './FieldHeading';
import type { FormProps } from './fill-layout-props.type';
import { SigningInput } from './SigningInput';

/** Room for an input's focus ring, which the scroll view would clip. */
const FOCUS_RING_WIDTH = 2;

/** The text input stays mounted from one field to the next, so the keyboard stays open. */
export function ActiveFieldInput({ field, ...formProps }: FormProps & { field: FieldRecord }) {
  const { t } = useTranslation();
  const { fields, selection, selectField } = formProps.form;
  const { position, count, nextField } = getFieldStep(fields, field);
  const requirement = t(isRequiredField(field) ? 'sign.field.required' : 'sign.field.optional');
  const inputRef = useRef<TextInput>(null);

  useAnnouncement(field.label);
  useEffect(() => {
    if (selection.source === 'navigation') inputRef.current?.focus();
  }, [selection]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <FieldHeading
        label={field.type === 'checkbox' ? t('fields.types.checkbox') : field.label}
        status={t('sign.field.step', { requirement, position, total: count })}
        maxLineCount={3}
      />
      <SigningInput
        {...formProps}
        field={field}
        inputRef={inputRef}
        onSubmit={() => (nextField ? selectField(nextField, 'navigation') : Keyboard.dismiss())}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, maxHeight: 280, marginHorizontal: -FOCUS_RING_WIDTH },
  content: { gap: SPACING.sm, padding: FOCUS_RING_WIDTH },
});
