import { View } from 'react-native';

import { Badge } from '~/components/ui';
import { createItem } from '~/features/plan';
import { fitViewport, getPlanBounds, PlanScene } from '~/features/scene';
import { useFormatter } from '~/hooks/useFormatter';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import type { ItemTemplate } from '~/lib/items/itemKinds';

/** The padding clears the badges. Small gear stays at the maximum zoom, with the grid around it. */
const fitOptions = { paddingPx: 40, zoomRange: [0, 1.75] } as const;
const placement = { id: 'preview', planId: 'preview', x: 0, y: 0, z: 0 };

/** One item at true scale on the one-metre grid. */
export function FootprintPreview({ template }: { template: ItemTemplate }) {
  const { t, formatLength, formatSize } = useFormatter();
  const { size, onLayout } = useLayoutSize();
  const sizeText = formatSize(template);
  const items = [createItem(template, placement)];
  return (
    <View
      accessible
      role="img"
      aria-label={t('gear.form.preview', { size: sizeText })}
      onLayout={onLayout}
      className="h-48 overflow-hidden rounded-tile bg-ground"
    >
      {size && (
        <PlanScene
          outline={[]}
          items={items}
          northBearing={0}
          size={size}
          viewport={fitViewport(getPlanBounds([], items), size, fitOptions)}
          showGrid
        />
      )}
      <Badge label={sizeText} className="absolute left-2 top-2" />
      <Badge
        label={t('gear.form.gridScale', { length: formatLength(1) })}
        tone="mutedForeground"
        className="absolute bottom-1 right-1"
      />
    </View>
  );
}
