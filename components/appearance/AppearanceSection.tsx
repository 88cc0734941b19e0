import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIELD_ICONS } from '@/components/fields/field-icons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/spacing';
import { useAppearance } from '@/hooks/appearance/use-appearance';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useUser } from '@/hooks/use-session';
import type { MarkType } from '@/types/signature-appearance.type';

import { MarkPreview } from './MarkPreview';

/** The saved signature or initials with their actions, or the way to create them. */
export function AppearanceSection({ markType, onEdit }: { markType: MarkType; onEdit: () => void }) {
  const { t } = useTranslation();
  const { stores } = useAccountContext();
  const { displayName } = useUser();
  const handwriting = useAppearance()[markType];
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const removal = useAsyncAction(async () => {
    await stores.appearance.updateValue({ [markType]: null });
    setIsDialogOpen(false);
  });

  if (!handwriting) {
    return (
      <Card variant="rows">
        <ListRow
          icon={FIELD_ICONS[markType]}
          title={t(`appearance.${markType}.create`)}
          subtitle={t('appearance.createHint')}
          onPress={onEdit}
        />
      </Card>
    );
  }
  return (
    <Card>
      <MarkPreview markType={markType} mark={handwriting.mark} signerName={displayName} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="medium"
          icon={PenLine}
          label={t(`appearance.${markType}.change`)}
          onPress={onEdit}
          style={styles.changeButton}
        />
        <Button
          variant="text"
          size="medium"
          label={t('common.remove')}
          aria-label={t(`appearance.${markType}.remove`)}
          onPress={() => setIsDialogOpen(true)}
        />
      </View>
      <Dialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        isDestructive
        icon={Trash}
        title={t(`appearance.${markType}.removeTitle`)}
        description={t('appearance.removeDescription')}
        confirmLabel={t('common.remove')}
        isPending={removal.isPending}
        onConfirm={removal.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  changeButton: { flex: 1 },
});
