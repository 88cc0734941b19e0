import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

const ICON_TILE_SIZE = 40;

export interface MenuAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionMenuProps {
  isOpen: boolean;
  /** Also called before the chosen action runs. */
  onClose: () => void;
  title: string;
  actions: readonly MenuAction[];
}

export function ActionMenu({ isOpen, onClose, title, actions }: ActionMenuProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View>
        {actions.map((action) => {
          const tone = action.isDestructive ? 'error' : 'primary';
          return (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              tone={tone}
              leading={<IconTile icon={action.icon} tone={tone} size={ICON_TILE_SIZE} />}
              trailing={null}
              isDisabled={action.isDisabled}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
