import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/spacing';
import { useFieldListFocus } from '@/hooks/sign/use-field-list-focus';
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
  const { form } = formProps;
  const { fields, activeField, searchQuery, setSearchQuery } = form;
  const matchingFields = useMemo(() => searchFields(fields, searchQuery), [fields, searchQuery]);
  const { listRef, registerInput, revealField, revealFocusedField } = useFieldListFocus(form, matchingFields);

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
        ListFooterComponent={searchQuery === '' ? <FieldListFooter form={form} /> : null}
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
