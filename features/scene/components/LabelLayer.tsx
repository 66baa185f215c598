import { memo } from 'react';
import { G } from 'react-native-svg';

import type { PlacedItem } from '~/features/plan';
import { useTheme } from '~/hooks/useTheme';
import { useTranslation } from '~/hooks/useTranslation';
import { getItemName } from '~/lib/items/itemName';

import { layOutLabels, type LabelConstraints } from '../util/labelLayout';
import { getPixelsPerMetre } from '../util/viewport';
import { SceneLabel } from './SceneText';

interface LabelLayerProps extends LabelConstraints {
  items: readonly PlacedItem[];
  zoom: number;
  /** Its label keeps its space, so the other labels do not move when a drag starts. */
  hiddenItemId?: string | null;
}

export const LabelLayer = memo(function LabelLayer({
  items,
  zoom,
  hiddenItemId,
  ...constraints
}: LabelLayerProps) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const labels = layOutLabels(items, {
    ...constraints,
    zoom,
    getName: (item) => getItemName(item, t),
  });
  // The group returns to pixel units, because native SVG text misplaces glyphs at tiny font sizes.
  return (
    <G transform={`scale(${1 / getPixelsPerMetre(zoom)})`}>
      {labels
        .filter(({ itemId }) => itemId !== hiddenItemId)
        .map(({ itemId, text, bounds }) => (
          <SceneLabel
            key={itemId}
            text={text}
            bounds={bounds}
            color={colors.foreground}
            backgroundColor={colors.card}
          />
        ))}
    </G>
  );
});
