import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { deleteSentItems, type OutboxSection } from '@/services/outbox/outbox-items';
import type { OutboxItem } from '@/types/outbox.type';

import { ItemCard } from './ItemCard';
import { OutboxBanner } from './OutboxBanner';

interface OutboxListScreenProps {
  sections: readonly OutboxSection[];
  /** Set when a detail pane shows that item. */
  selectedItemId?: string;
  onSelect: (item: OutboxItem) => void;
  onCancel?: (itemId: string) => void;
}

export function OutboxListScreen({ sections, selectedItemId, onSelect, onCancel }: OutboxListScreenProps) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const currentTime = useCurrentTime();
  const deletion = useAsyncAction(() => deleteSentItems(context));
  const hasSentItems = sections.some(({ name }) => name === 'sent');

  return (
    <Screen
      title={t('navigation.outbox')}
      leading="none"
      banner={<OutboxBanner />}
      actions={hasSentItems && <HeaderButton label={t('outbox.clearSent')} onPress={deletion.run} />}
    >
      {sections.length === 0 && (
        <EmptyState
          illustration="outbox"
          title={t('outbox.empty.title')}
          description={t('outbox.empty.description')}
        />
      )}
      {sections.map(({ name, items }) => (
        <Fragment key={name}>
          <SectionTitle title={t(`outbox.sections.${name}`)} />
          {items.map((item) => (
            <ItemCard
              key={item.id}
              item={item}
              currentTime={currentTime}
              isSelected={item.id === selectedItemId}
              onCancel={onCancel}
              onPress={() => onSelect(item)}
            />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
