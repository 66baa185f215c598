import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

import { SheetButton, useEditorActions } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import { hasBestSpot } from '~/features/suggestion';
import { useTranslation } from '~/hooks/useTranslation';
import { getItemTraits } from '~/lib/items/itemTraits';

/** Opens Best spot or Aim the tarp. Renders nothing for an item that has neither. */
export function InspectorButton({ item }: { item: PlacedItem }) {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  const { isRoof } = getItemTraits(item);
  if (!isRoof && !hasBestSpot(item)) return null;
  return (
    <SheetButton
      label={t(isRoof ? 'suggestion.aimTarpAction' : 'suggestion.findShade')}
      icon={LocateFixed}
      onPress={() => openSheet(isRoof ? 'aim' : 'suggestion')}
    />
  );
}

export function ArrangeButton() {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  return (
    <SheetButton
      label={t('suggestion.arrange.title')}
      icon={WandSparkles}
      onPress={() => openSheet('arrange')}
    />
  );
}
