import { Pressable, View } from 'react-native';

import { compactFontScale, Text } from '~/components/ui';
import { createItem } from '~/features/plan';
import { fitViewport, PlanScene } from '~/features/scene';
import { useFormatter } from '~/hooks/useFormatter';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { getCenteredBounds, translateBounds } from '~/lib/geometry/bounds';
import { getRectangleVertices } from '~/lib/geometry/polygon';
import { getKindTemplate } from '~/lib/items/itemTemplates';

import { getPitchSizes, type PitchSize } from '../model/pitchSizes';
import { StepLayout } from './StepLayout';

const columnCount = 2;
/** Holds the largest pitch, so that all are drawn at one scale. */
const viewBounds = getCenteredBounds(21, 14);
const carOffsetM = { x: 1.4, y: 2.8 };

/** The pitch with a car in its corner, for comparison. */
function PitchPicture({ width, length }: PitchSize) {
  const { size, onLayout } = useLayoutSize();
  const position = { x: carOffsetM.x, y: length - carOffsetM.y };
  const car = createItem(getKindTemplate('car'), { id: 'car', planId: '', z: 0, ...position });
  const bounds = translateBounds(viewBounds, width / 2, length / 2);
  return (
    <View aria-hidden className="min-h-[72px] grow overflow-hidden bg-ground">
      <View className="absolute inset-0" onLayout={onLayout}>
        {size && (
          <PlanScene
            outline={getRectangleVertices(width, length)}
            items={[car]}
            northBearing={0}
            size={size}
            viewport={fitViewport(bounds, size)}
            isThumbnail
          />
        )}
      </View>
    </View>
  );
}

function SizeTile({ size, onPress }: { size: PitchSize; onPress: () => void }) {
  const { formatSize } = useFormatter();
  const label = formatSize({ shape: 'rect', ...size });
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="flex-1 overflow-hidden rounded-tile border border-border bg-card active:opacity-70"
    >
      <PitchPicture {...size} />
      <Text
        variant="heading"
        isTabular
        maxFontSizeMultiplier={compactFontScale}
        className="py-1.5 text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function SizeStep({ onChoose }: { onChoose: (size: PitchSize) => void }) {
  const { t, units } = useFormatter();
  const sizes = getPitchSizes(units.lengthUnit);
  const rows = Array.from({ length: sizes.length / columnCount }, (_, rowIndex) =>
    sizes.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <StepLayout title={t('hereNow.size.title')} hint={t('hereNow.size.hint')}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="grow flex-row gap-2">
          {row.map((size, index) => (
            <SizeTile key={index} size={size} onPress={() => onChoose(size)} />
          ))}
        </View>
      ))}
    </StepLayout>
  );
}
