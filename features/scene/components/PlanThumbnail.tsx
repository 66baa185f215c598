import { memo } from 'react';
import { Rect } from 'react-native-svg';

import type { PlacedItem, Plan } from '~/features/plan';
import { getPlanSun } from '~/features/sun';
import { useTheme } from '~/hooks/useTheme';

import { FittedPlanScene } from './PlanScene';

/** The layout with its shadows, filling the parent. An empty plan shows a dashed site on a grid. */
export const PlanThumbnail = memo(function PlanThumbnail({
  plan,
  items,
  paddingPx = 8,
}: {
  plan: Plan;
  items: readonly PlacedItem[];
  paddingPx?: number;
}) {
  const { colors } = useTheme();
  const isEmpty = plan.outline.length === 0 && items.length === 0;
  return (
    <FittedPlanScene
      outline={plan.outline}
      items={items}
      households={plan.households}
      northBearing={plan.northBearing}
      solarPosition={getPlanSun(plan)?.solarPosition}
      paddingPx={paddingPx}
      showGrid={items.length === 0}
      isThumbnail
    >
      {isEmpty && (
        <Rect
          x={1}
          y={1}
          width={8}
          height={6}
          fill={colors.site}
          fillOpacity={0.45}
          stroke={colors.siteEdge}
          strokeWidth={0.12}
          strokeDasharray={[0.5, 0.5]}
          strokeLinecap="round"
        />
      )}
    </FittedPlanScene>
  );
});
