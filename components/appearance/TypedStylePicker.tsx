import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceIndicator } from '@/components/ui/ChoiceIndicator';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/spacing';
import { MAX_PERSON_NAME_LENGTH } from '@/core/package/manifest.schema';
import type { Typing } from '@/hooks/appearance/use-handwriting-editor';
import { useTheme } from '@/hooks/use-theme';
import { type MarkType, TYPED_STYLES } from '@/types/signature-appearance.type';

import { MarkImage } from './MarkImage';

const INPUT_PROPS = {
  signature: { autoCapitalize: 'words', maxLength: MAX_PERSON_NAME_LENGTH },
  initials: { autoCapitalize: 'characters', maxLength: 8 },
} as const;

export function TypedStylePicker({ markType, typing }: { markType: MarkType; typing: Typing }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fonts, samples, selectedStyle } = typing;
  const characters = typing.missingCharacters.join(' ');

  return (
    <>
      <TextField
        {...INPUT_PROPS[markType]}
        label={t(`appearance.${markType}.textLabel`)}
        value={typing.text}
        onChangeText={typing.setText}
        error={characters === '' ? undefined : t('appearance.type.missingCharacters', { characters })}
        autoCorrect={false}
        enterKeyHint="done"
      />
      {fonts.status === 'loading' && <SkeletonList rowCount={TYPED_STYLES.length} />}
      {fonts.status === 'error' && <ErrorState error={fonts.error} onRetry={fonts.retry} />}
      {fonts.status === 'ready' && (
        <View role="radiogroup" aria-label={t('appearance.type.style')} style={styles.options}>
          {samples.map(({ style, mark }) => (
            <Card
              key={style}
              role="radio"
              variant="rows"
              aria-checked={style === selectedStyle}
              isSelected={style === selectedStyle}
              onPress={() => typing.selectStyle(style)}
              style={styles.option}
            >
              <AppText variant="small" color="textSecondary" style={styles.styleName}>
                {t(`appearance.type.styles.${style}`)}
              </AppText>
              <View style={styles.sample}>
                {mark && <MarkImage mark={mark} color={colors.text} style={StyleSheet.absoluteFill} />}
              </View>
              <ChoiceIndicator kind="radio" isChecked={style === selectedStyle} />
            </Card>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 64 },
  styleName: { minWidth: 52 },
  sample: { flex: 1, height: 38 },
});
