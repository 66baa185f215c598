import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

import { Button } from '~/components/ui';
import { useEditorActions } from '~/features/editor';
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
    <Button
      label={t(isRoof ? 'suggestion.aimTarpAction' : 'suggestion.findShade')}
      icon={LocateFixed}
      variant="secondary"
      size="small"
      onPress={() => openSheet(isRoof ? 'aim' : 'suggestion')}
      className="grow gap-1 px-1.5"
    />
  );
}

export function ArrangeButton() {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  return (
    <Button
      label={t('suggestion.arrange.title')}
      icon={WandSparkles}
      variant="secondary"
      size="small"
      onPress={() => openSheet('arrange')}
    />
  );
}
