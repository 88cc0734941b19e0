import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { IconButton } from '@/components/ui/IconButton';
import { ICON_SIZES } from '@/constants/sizes';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';
import { moveSigner, removeSigner } from '@/services/prepare/signer-editing';
import type { SignerRecord } from '@/types/package.type';

/** The button on a signer's row that edits, reorders or removes the signer. */
export function SignerMenu({ editor, signer }: { editor: PrepareEditor; signer: SignerRecord }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const signerCount = editor.layout.signers.length;
  const index = signer.order - 1;
  const moveToIndex = (targetIndex: number) =>
    editor.applyEdit((layout) => moveSigner(layout, signer.id, targetIndex));

  const actions: MenuAction[] = [
    {
      icon: Pencil,
      label: t('prepare.signers.edit'),
      description: signer.email,
      onPress: () => editor.openEditSignerForm(signer.id),
    },
    {
      icon: ArrowUp,
      label: t('prepare.signers.signEarlier'),
      isDisabled: index === 0,
      onPress: () => moveToIndex(index - 1),
    },
    {
      icon: ArrowDown,
      label: t('prepare.signers.signLater'),
      isDisabled: index === signerCount - 1,
      onPress: () => moveToIndex(index + 1),
    },
    {
      icon: UserMinus,
      label: t('prepare.signers.remove'),
      description: t('prepare.signers.removeDescription'),
      isDestructive: true,
      isDisabled: signerCount === 1,
      onPress: () => editor.applyEdit((layout) => removeSigner(layout, signer.id)),
    },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        iconSize={ICON_SIZES.md}
        label={t('prepare.signers.actions', { name: signer.name })}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu isOpen={isOpen} onClose={() => setIsOpen(false)} title={signer.name} actions={actions} />
    </>
  );
}
