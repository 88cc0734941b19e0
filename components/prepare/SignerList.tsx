import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { DragHandle } from '@/components/ui/DragHandle';
import { SignerAvatar } from '@/components/ui/SignerAvatar';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { TEXT_STYLES } from '@/constants/typography';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';
import { useSignerLabel } from '@/hooks/prepare/use-signer-label';
import { useSortableRow } from '@/hooks/prepare/use-sortable-row';
import { useOrderedIds } from '@/hooks/use-ordered-ids';
import { createThemedStyles } from '@/hooks/use-theme';
import { countSignerFields } from '@/services/prepare/field-assignment';
import { moveSigner } from '@/services/prepare/signer-editing';
import type { SignerRecord } from '@/types/package.type';

import { SignerMenu } from './SignerMenu';

const ROW_TEXT_HEIGHT = TEXT_STYLES.bodyStrong.lineHeight + TEXT_STYLES.small.lineHeight;

interface SignerListProps {
  editor: PrepareEditor;
  hasEmails?: boolean;
}

interface SignerRowProps extends SignerListProps {
  signer: SignerRecord;
  rowHeight: number;
  orderedIds: SharedValue<string[]>;
}

function SignerRow({ editor, hasEmails, signer, rowHeight, orderedIds }: SignerRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getSignerLabel = useSignerLabel();
  const isActive = signer.id === editor.activeSigner.id;
  const { gesture, rowStyle } = useSortableRow({
    rowId: signer.id,
    index: signer.order - 1,
    rowHeight,
    orderedIds,
    onDrop: (targetIndex) => editor.applyEdit((layout) => moveSigner(layout, signer.id, targetIndex)),
  });

  return (
    <Animated.View style={[styles.row, isActive && styles.activeRow, { height: rowHeight }, rowStyle]}>
      <Touchable
        role="radio"
        aria-checked={isActive}
        onPress={() => editor.selectSigner(signer.id)}
        style={styles.signer}
      >
        <SignerAvatar order={signer.order} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {getSignerLabel(signer)}
          </AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {t('prepare.fieldCount', { count: countSignerFields(editor.layout, signer.id) })}
            {hasEmails && ` · ${signer.email}`}
          </AppText>
        </View>
      </Touchable>
      <SignerMenu editor={editor} signer={signer} />
      {editor.layout.signers.length > 1 && (
        <DragHandle gesture={gesture} testID={`signer-handle-${signer.order}`} />
      )}
    </Animated.View>
  );
}

/** The signers in signing order. Dragging a row's handle reorders them. */
export function SignerList({ editor, hasEmails }: SignerListProps) {
  const { signers } = editor.layout;
  const rowHeight = ROW_TEXT_HEIGHT * Math.max(1, useWindowDimensions().fontScale) + SPACING.md;
  const orderedIds = useOrderedIds(signers);

  return (
    <View style={{ height: signers.length * rowHeight }}>
      {signers.map((signer) => (
        <SignerRow
          key={signer.id}
          editor={editor}
          hasEmails={hasEmails}
          signer={signer}
          rowHeight={rowHeight}
          orderedIds={orderedIds}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    flexDirection: 'row',
    borderRadius: RADII.md,
    backgroundColor: colors.surface,
  },
  activeRow: { backgroundColor: colors.primaryTint },
  signer: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: SPACING.sm },
  text: { flex: 1 },
}));
