import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '@/components/ui/HeaderButton';
import { Screen } from '@/components/ui/Screen';
import { isUnsentItem } from '@/services/outbox/outbox-items';

import { ItemActions, type ItemActionsProps } from './ItemActions';
import { ItemDetails } from './ItemDetails';

export function ItemPane({ item, onCancel }: ItemActionsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen
      title={t('outbox.details.title')}
      leading="none"
      columnWidth="narrow"
      actions={
        <HeaderButton
          label={t('outbox.openDocument')}
          onPress={() => router.push(`/packages/${item.packageId}`)}
        />
      }
      footer={isUnsentItem(item) && <ItemActions item={item} onCancel={onCancel} />}
    >
      <ItemDetails item={item} />
    </Screen>
  );
}
