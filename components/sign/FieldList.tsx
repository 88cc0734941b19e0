import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/spacing';
import { isRequiredField, searchFields } from '@/services/signing/signing-fields';
import type { FieldRecord } from '@/types/package-content.type';

import { FieldHeading } from './FieldHeading';
import { FieldListFooter } from './FieldListFooter';
import type { FormProps } from './fill-layout-props.type';
import { SigningInput } from './SigningInput';

const MIN_SEARCHABLE_FIELD_COUNT = 7;

/** Every fillable field with its label and input. The keyboard's Next key moves to the next text field. */
export function FieldList(formProps: FormProps) {
  const { t } = useTranslation();
  const { fields, activeField, selection, searchQuery, setSearchQuery } = formProps.form;
  const matchingFields = useMemo(() => searchFields(fields, searchQuery), [fields, searchQuery]);
  const listRef = useRef<FlashListRef<FieldRecord>>(null);
  const inputsByName = useRef(new Map<string, TextInput>());

  function registerInput({ name }: FieldRecord, input: TextInput | null) {
    if (input) inputsByName.current.set(name, input);
    else inputsByName.current.delete(name);
  }

  async function revealField(field: FieldRecord | undefined) {
    if (field?.type !== 'text') Keyboard.dismiss();
    if (!field || !matchingFields.includes(field)) return;
    // A mounted input takes the focus at once, so that no keystroke goes to the previous field.
    const mountedInput = inputsByName.current.get(field.name);
    mountedInput?.focus();
    await listRef.current?.scrollToIndex({
      index: matchingFields.indexOf(field),
      viewPosition: 0.5,
      animated: true,
    });
    if (!mountedInput) inputsByName.current.get(field.name)?.focus();
  }

  const revealActiveField = useEffectEvent(() => revealField(activeField));
  useEffect(() => {
    if (selection.source === 'navigation') void revealActiveField();
  }, [selection]);

  // The keyboard shrinks the list after an input has taken the focus.
  function revealFocusedField() {
    if (activeField && inputsByName.current.get(activeField.name)?.isFocused()) void revealField(activeField);
  }

  function changeSearchQuery(query: string) {
    setSearchQuery(query);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function getSectionTitle({ signerId, widgets }: FieldRecord): string {
    if (signerId !== null) return t('sign.list.ownSection');
    return t('sign.list.unassignedSection', { pageNumber: (widgets[0]?.pageIndex ?? 0) + 1 });
  }

  function renderField({ item: field, index }: { item: FieldRecord; index: number }) {
    const previousField = matchingFields[index - 1];
    const sectionTitle = getSectionTitle(field);
    const isCheckbox = field.type === 'checkbox';
    const status = isRequiredField(field) ? t('sign.field.required') : '';
    const hasHeading = !isCheckbox || status !== '';
    return (
      <View style={styles.row}>
        {(!previousField || getSectionTitle(previousField) !== sectionTitle) && (
          <SectionTitle title={sectionTitle} />
        )}
        <Card variant="rows" isSelected={field === activeField} style={hasHeading && styles.cardWithHeading}>
          {hasHeading && (
            <FieldHeading label={isCheckbox ? t('fields.types.checkbox') : field.label} status={status} />
          )}
          <SigningInput
            // Without a key, a recycled row would keep the focus and write to another field.
            key={field.name}
            {...formProps}
            field={field}
            inputRef={(input) => registerInput(field, input)}
            onSubmit={() =>
              void revealField(matchingFields.slice(index + 1).find(({ type }) => type === 'text'))
            }
          />
        </Card>
      </View>
    );
  }

  return (
    <View style={styles.list} onLayout={revealFocusedField}>
      {fields.length >= MIN_SEARCHABLE_FIELD_COUNT && (
        <View style={styles.search}>
          <SearchField label={t('sign.list.search')} value={searchQuery} onChangeText={changeSearchQuery} />
        </View>
      )}
      <FlashList
        ref={listRef}
        data={matchingFields}
        renderItem={renderField}
        keyExtractor={({ name }) => name}
        getItemType={({ type }) => type}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListFooterComponent={searchQuery === '' ? <FieldListFooter form={formProps.form} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('sign.list.noMatch.title')}
            description={t('sign.list.noMatch.description')}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  content: { paddingVertical: SPACING.sm },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  cardWithHeading: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
