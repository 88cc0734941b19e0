import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ICON_SIZES } from '@/constants/sizes';
import { MAX_SIGNER_COUNT } from '@/core/package/manifest.schema';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';

export function AddSignerButton({ editor, isIconOnly }: { editor: PrepareEditor; isIconOnly?: boolean }) {
  const { t } = useTranslation();
  const buttonProps = {
    icon: UserPlus,
    label: t('prepare.signers.add'),
    isDisabled: editor.layout.signers.length >= MAX_SIGNER_COUNT,
    onPress: editor.openAddSignerForm,
  };
  return isIconOnly ? (
    <IconButton {...buttonProps} color="primary" iconSize={ICON_SIZES.md} />
  ) : (
    <Button {...buttonProps} variant="text" size="medium" />
  );
}
