import { useRouter } from 'expo-router';
import { useState } from 'react';

import { CancelItemDialog } from '@/components/outbox/CancelItemDialog';
import { ItemPane } from '@/components/outbox/ItemPane';
import { OutboxListScreen } from '@/components/outbox/OutboxListScreen';
import { SplitPanes } from '@/components/ui/SplitPanes';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { useOutboxItems } from '@/hooks/send/use-outbox-items';
import { groupItems } from '@/services/outbox/outbox-items';

export default function OutboxRoute() {
  const router = useRouter();
  const isTablet = useIsTablet();
  const items = useOutboxItems();
  const sections = groupItems(items);
  const [selectedId, setSelectedId] = useState<string>();
  const [itemIdToCancel, setItemIdToCancel] = useState<string>();
  const selectedItem = items.find(({ id }) => id === selectedId) ?? sections[0]?.items[0];
  // The pane keeps following an item that moves to another section.
  if (selectedItem && selectedItem.id !== selectedId) setSelectedId(selectedItem.id);

  return (
    <>
      {isTablet && selectedItem ? (
        <SplitPanes
          primary={
            <OutboxListScreen
              sections={sections}
              selectedItemId={selectedId}
              onSelect={({ id }) => setSelectedId(id)}
            />
          }
          detail={<ItemPane item={selectedItem} onCancel={setItemIdToCancel} />}
        />
      ) : (
        <OutboxListScreen
          sections={sections}
          onSelect={({ packageId }) => router.push(`/packages/${packageId}`)}
          onCancel={setItemIdToCancel}
        />
      )}
      <CancelItemDialog
        item={items.find(({ id }) => id === itemIdToCancel)}
        onClose={() => setItemIdToCancel(undefined)}
      />
    </>
  );
}
