import { View } from 'react-native';

import { Dialog } from './Dialog';
import { ListRow, type ListRowProps } from './ListRow';

export type MenuAction = Omit<ListRowProps, 'hasChevron'>;

interface ActionMenuProps {
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

/** Open while mounted. Choosing an action closes the menu first. */
export function ActionMenu({ title, actions, onClose }: ActionMenuProps) {
  return (
    <Dialog title={title} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
