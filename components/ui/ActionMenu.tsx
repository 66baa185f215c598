import { View } from 'react-native';

import { useTranslation } from '~/hooks/useTranslation';

import { Button } from './Button';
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
  const { t } = useTranslation();
  // Lifts a destructive last row clear of its confirmation's button, which a double tap would hit.
  const footer = actions.at(-1)?.tone === 'destructive' && (
    <Button label={t('common.cancel')} variant="outline" className="flex-1" onPress={onClose} />
  );
  return (
    <Dialog title={title} onClose={onClose} footer={footer}>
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
