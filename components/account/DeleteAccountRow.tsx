import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useUnsentWork } from '@/hooks/account/use-unsent-work';

import { DeleteAccountDialog } from './DeleteAccountDialog';
import { UnsentWorkSheet } from './UnsentWorkSheet';

export function DeleteAccountRow({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation();
  const unsentWork = useUnsentWork();
  const [overlay, setOverlay] = useState<'unsentWork' | 'confirmation' | null>(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <>
      <ListRow
        icon={Trash2}
        tone="error"
        title={t('account.deletion.action')}
        subtitle={t('account.deletion.summary')}
        isDisabled={isDisabled}
        onPress={() => setOverlay(unsentWork.length > 0 ? 'unsentWork' : 'confirmation')}
      />
      <UnsentWorkSheet
        isOpen={overlay === 'unsentWork'}
        onClose={closeOverlay}
        unsentWork={unsentWork}
        description={t('account.deletion.unsentDescription')}
        confirmAction={{ label: t('common.continue'), onPress: () => setOverlay('confirmation') }}
      />
      {overlay === 'confirmation' && <DeleteAccountDialog onClose={closeOverlay} />}
    </>
  );
}
