import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { FIELD_ICONS } from '@/components/fields/field-icons';
import { WidgetCaption } from '@/components/fields/WidgetCaption';
import { WidgetValue } from '@/components/fields/WidgetValue';
import { FIXED_COLORS } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';
import type { Size } from '@/core/pdf/page-geometry';
import type { NamedSigner } from '@/services/prepare/signer-name';
import type { FieldRecord } from '@/types/package-content.type';

import { getFieldColors } from './field-colors';

const MAX_ORDER_FONT_SIZE = 11;

interface FieldContentProps {
  field: FieldRecord;
  onValue: string | null;
  signer: NamedSigner | undefined;
  size: Size;
  scale: number;
}

function FieldCaption({ field, signer, size, scale }: FieldContentProps) {
  const { t } = useTranslation();

  function getText(): string {
    if (field.type === 'date') return t('prepare.field.dateCaption');
    if (field.type !== 'signature') return field.label;
    return signer
      ? t('prepare.field.signatureCaption', { signerName: signer.shortName })
      : t('fields.types.signature');
  }

  return (
    <WidgetCaption
      icon={FIELD_ICONS[field.type]}
      text={getText()}
      color={getFieldColors(signer).borderColor}
      size={size}
      scale={scale}
    />
  );
}

/** A caption for a field that a signer completes. Otherwise the sender's value and the signer's number. */
export function FieldContent(props: FieldContentProps) {
  const { field, onValue, signer, size, scale } = props;
  if (field.type === 'signature' || field.type === 'date' || (field.isNew && field.value === ''))
    return <FieldCaption {...props} />;

  const { borderColor, backgroundColor } = getFieldColors(signer);
  const fontSize = Math.max(1, Math.min(MAX_ORDER_FONT_SIZE, size.height * scale * 0.7));
  return (
    <>
      {field.isValueEdited && (
        // Opaque, because the page below still shows the value that is in the file.
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />
          <WidgetValue field={field} value={field.value} onValue={onValue} size={size} scale={scale} />
        </View>
      )}
      {signer && (
        <Text
          allowFontScaling={false}
          style={[styles.order, { color: borderColor, fontSize, lineHeight: fontSize, right: fontSize / 4 }]}
        >
          {signer.order}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: FIXED_COLORS.page },
  order: { position: 'absolute', top: 0, fontFamily: FONT_FAMILIES.bold },
});
