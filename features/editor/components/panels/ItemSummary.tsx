import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '~/components/ui';
import { describeItem, getItemTitle } from '~/features/itemControls';
import { formatWarning, layoutRules, type LayoutWarning } from '~/features/layoutCheck';
import type { PlacedItem } from '~/features/plan';
import { getCaptions, ItemPreview, NumberBadge } from '~/features/scene';
import { useFontScale } from '~/hooks/useFontScale';
import { useFormatter } from '~/hooks/useFormatter';
import { useTranslation } from '~/hooks/useTranslation';
import { getCoordinates } from '~/lib/coordinates';

import { useEditor, useItems } from '../../hooks/useEditor';

const titleHeightPx = 22;
const detailLineHeightPx = 18;
const defaultDetailLineCount = 2;
const minPictureWindowWidthPx = 360;

/** False where the item's picture would truncate a summary that shares its row with buttons. */
export function useHasRoomForPicture(): boolean {
  return useWindowDimensions().width >= minPictureWindowWidthPx;
}

/** The height of a summary's lines. A row of this height does not change with its warnings. */
export function useSummaryHeight(detailLineCount = defaultDetailLineCount): number {
  return (titleHeightPx + detailLineCount * detailLineHeightPx) * Math.max(1, useFontScale());
}

/** The texts of an item and its warnings, for display and for a screen reader. */
export function useItemTexts(item: PlacedItem, warnings: readonly LayoutWarning[]) {
  const formatter = useFormatter();
  const plan = useEditor((state) => state.details);
  return {
    title: getItemTitle(item, plan.households, formatter.t),
    description: describeItem(item, plan.northBearing, formatter),
    warningTexts: warnings.map((warning) =>
      formatWarning(warning, formatter, getCoordinates(plan)),
    ),
  };
}

/** The item's drawing, with the number that replaces its name on the canvas. */
function ItemPicture({ item }: { item: PlacedItem }) {
  const { t } = useTranslation();
  const households = useEditor((state) => state.details.households);
  const caption = getCaptions(useItems(), households ?? [], t).get(item.id);
  if (caption?.householdColor) return <NumberBadge {...caption} sizePx={44} />;
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full bg-accent">
      <ItemPreview template={item} sizePx={28} />
      <View className="absolute -bottom-1 -right-1">
        {caption && <NumberBadge {...caption} sizePx={20} />}
      </View>
    </View>
  );
}

interface ItemSummaryProps {
  item: PlacedItem;
  warnings: readonly LayoutWarning[];
  /** Lists every warning. Otherwise at most `detailLineCount` lines follow the title. */
  isExpanded?: boolean;
  detailLineCount?: number;
  hasPicture?: boolean;
  titleIcon?: LucideIcon;
}

export function ItemSummary(props: ItemSummaryProps) {
  const { item, warnings, isExpanded, hasPicture = true, titleIcon } = props;
  const { detailLineCount = defaultDetailLineCount } = props;
  const { title, description, warningTexts } = useItemTexts(item, warnings);
  const shownWarnings = isExpanded ? warnings : warnings.slice(0, 1);
  const hiddenCount = warnings.length - shownWarnings.length;
  // A time on two clocks needs more lines, which it takes from the description.
  const hasLongWarning = isExpanded ? warnings.length > 0 : warnings[0]?.start !== undefined;
  const warningLineCount = hasLongWarning ? detailLineCount : 1;
  const descriptionLineCount = warnings.length > 0 ? detailLineCount - 1 : detailLineCount;

  return (
    <View className="flex-1 flex-row items-center gap-3">
      {hasPicture && <ItemPicture item={item} />}
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text variant="subheading" numberOfLines={isExpanded ? undefined : 1} className="shrink">
            {title}
          </Text>
          {titleIcon && <Icon icon={titleIcon} size={16} color="primary" strokeWidth={2.5} />}
        </View>
        {!hasLongWarning && (
          <Text
            variant="secondary"
            color="mutedForeground"
            numberOfLines={isExpanded ? undefined : descriptionLineCount}
          >
            {description}
          </Text>
        )}
        {shownWarnings.map(({ type }, index) => {
          const tone = layoutRules[type].severity === 'danger' ? 'destructive' : 'warning';
          return (
            <View key={index} className="flex-row items-center gap-1">
              <Icon icon={TriangleAlert} size={13} color={tone} />
              <Text
                variant="secondary"
                color={tone}
                numberOfLines={isExpanded ? undefined : warningLineCount}
                className="shrink font-semibold"
              >
                {warningTexts[index]}
              </Text>
              {hiddenCount > 0 && (
                <Text variant="secondary" color={tone}>
                  +{hiddenCount}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}
