import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '@/components/ui/HeaderButton';
import { useAsyncAction } from '@/hooks/use-async-action';
import type { LoadedPackage } from '@/services/packages/package-content';
import { canSaveTemplate } from '@/services/templates/save-template';

import { SaveTemplateSheet } from './SaveTemplateSheet';

interface SaveTemplateButtonProps extends LoadedPackage {
  /** Resolves once the layout that is being edited is stored, since the template is made from the stored one. */
  waitUntilSaved: () => Promise<void>;
}

export function SaveTemplateButton({ record, content, waitUntilSaved }: SaveTemplateButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { run: openSheet } = useAsyncAction(async () => {
    await waitUntilSaved();
    setIsSheetOpen(true);
  });

  return (
    <>
      <HeaderButton
        icon={BookmarkPlus}
        label={t('templates.save.action')}
        isDisabled={!canSaveTemplate({ record, content })}
        onPress={openSheet}
      />
      {isSheetOpen && <SaveTemplateSheet record={record} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
