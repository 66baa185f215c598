import { View } from 'react-native';

import { ItemPreview } from '~/features/scene';
import { useTranslation } from '~/hooks/useTranslation';

import { imageMetrics, imageWidth, type ImageLayout } from '../util/imageLayout';
import type { Legend } from '../util/legend';
import { ImageText } from './ImageText';

const { textInset, legendPadding, legendRowHeight, legendSymbolSize, legendGap, legendFontSize } =
  imageMetrics;

export function ImageLegend({
  legend,
  layout,
  scale,
}: {
  legend: Legend;
  layout: ImageLayout;
  scale: number;
}) {
  const { t } = useTranslation();
  const cellStyle = {
    // Rounded down, so that pixel snapping cannot wrap the last column.
    width: Math.floor(((imageWidth - 2 * textInset) / layout.legendColumnCount) * scale) - 1,
    height: legendRowHeight * scale,
    gap: legendGap * scale,
  };
  return (
    <View
      aria-label={t('share.options.showLegend')}
      role="list"
      className="flex-row flex-wrap"
      style={{
        height: layout.legendHeight * scale,
        paddingTop: legendPadding * scale,
        paddingHorizontal: textInset * scale,
      }}
    >
      {legend.entries.map(({ item, name, detail }) => (
        <View
          key={item.id}
          accessible
          role="listitem"
          className="flex-row items-center"
          style={cellStyle}
        >
          <ItemPreview template={item} sizePx={legendSymbolSize * scale} />
          <View className="flex-1" style={{ paddingRight: legendGap * scale }}>
            <ImageText fontSize={legendFontSize} scale={scale} className="font-bold">
              {name}
            </ImageText>
            <ImageText fontSize={9} scale={scale} color="mutedForeground">
              {detail}
            </ImageText>
          </View>
        </View>
      ))}
      {legend.omittedItemCount > 0 && (
        <View role="listitem" className="justify-center" style={cellStyle}>
          <ImageText
            fontSize={legendFontSize}
            scale={scale}
            color="mutedForeground"
            className="font-semibold"
          >
            {t('share.image.moreItems', { itemCount: legend.omittedItemCount })}
          </ImageText>
        </View>
      )}
    </View>
  );
}
