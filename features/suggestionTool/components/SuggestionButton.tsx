import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import { Button } from '~/components/ui';
import { useEditorActions } from '~/features/editor';
import type { PlacedItem } from '~/features/plan';
import { hasSuggestions } from '~/features/suggestion';
import { useTranslation } from '~/hooks/useTranslation';
import { getItemTraits } from '~/lib/items/itemTraits';

/** The inspector's way into the suggestions. Renders nothing for an item that has none. */
export function SuggestionButton({ item }: { item: PlacedItem }) {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  if (!hasSuggestions(item)) return null;
  return (
    <Button
      label={t(getItemTraits(item).isRoof ? 'suggestion.aimTarpAction' : 'suggestion.findShade')}
      icon={LocateFixed}
      variant="secondary"
      size="small"
      onPress={() => openSheet('suggestion')}
      className="grow gap-1 px-1.5"
    />
  );
}
