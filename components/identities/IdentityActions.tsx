import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { SPACING } from '@/constants/spacing';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { renameIdentity, setDefaultIdentity } from '@/services/identities/manage-identity';
import type { IdentityRecord } from '@/types/identity.type';

const MAX_LABEL_LENGTH = 64;

export function IdentityActions({ identity, isDefault }: { identity: IdentityRecord; isDefault: boolean }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const showToast = useToast();
  const [isRenameOpen, setIsRenameOpen] = useState(false);
  const defaultChange = useAsyncAction(async () => {
    await setDefaultIdentity(context, identity.id);
    showToast({ kind: 'success', title: t('identities.details.madeDefault') });
  });
  const buttonProps = { variant: 'secondary', size: 'medium', style: styles.button } as const;

  return (
    <View style={styles.row}>
      <Button
        {...buttonProps}
        icon={Pencil}
        label={t('common.rename')}
        onPress={() => setIsRenameOpen(true)}
      />
      {!isDefault && (
        <Button
          {...buttonProps}
          icon={Star}
          label={t('identities.details.makeDefault')}
          onPress={defaultChange.run}
        />
      )}
      <PromptDialog
        isOpen={isRenameOpen}
        title={t('identities.details.renameTitle')}
        description={t('identities.details.renameDescription')}
        label={t('identities.details.nameLabel')}
        initialValue={identity.label}
        maxLength={MAX_LABEL_LENGTH}
        onSubmit={(label) => renameIdentity(context, identity.id, label)}
        onClose={() => setIsRenameOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
