import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZES, RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import type { OptionInputProps } from './RadioGroupInput';

const MIN_SEARCHABLE_OPTION_COUNT = 12;
/** Enough for every US state and territory. */
const MAX_VISIBLE_OPTION_COUNT = 70;

function OptionList({ label, options, value, onValueChange }: OptionInputProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matchingOptions = [
    { value: '', label: t('fields.noOption') },
    ...options.filter((option) => option.label.trim() !== ''),
  ].filter((option) => option.label.toLowerCase().includes(searchText));
  const hiddenCount = matchingOptions.length - MAX_VISIBLE_OPTION_COUNT;

  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label={t('fields.searchOptions')} value={query} onChangeText={setQuery} />
      )}
      <View role="radiogroup" aria-label={label}>
        {matchingOptions.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option, index) => (
          <ChoiceRow
            key={index}
            role="radio"
            title={option.label}
            isChecked={option.value === value}
            onPress={() => onValueChange(option.value)}
          />
        ))}
      </View>
      {matchingOptions.length === 0 && (
        <AppText color="textSecondary">{t('fields.noMatchingOption')}</AppText>
      )}
      {hiddenCount > 0 && (
        <AppText color="textSecondary">{t('fields.moreOptions', { count: hiddenCount })}</AppText>
      )}
    </>
  );
}

export function DropdownInput({ label, options, value, onValueChange }: OptionInputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = (options.find((option) => option.value === value)?.label ?? value).trim();
  const text = selectedLabel === '' ? t('fields.chooseOption') : selectedLabel;

  function selectValue(selectedValue: string) {
    setIsOpen(false);
    onValueChange(selectedValue);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${text}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText color={selectedLabel === '' ? 'textSecondary' : 'text'} style={styles.text}>
          {text}
        </AppText>
        <ChevronDown size={ICON_SIZES.md} color={colors.textSecondary} />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <OptionList label={label} options={options} value={value} onValueChange={selectValue} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.input,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADII.md,
  },
  text: { flex: 1 },
}));
