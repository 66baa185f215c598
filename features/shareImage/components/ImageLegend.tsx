import { View } from 'react-native';

import { ItemPreview, NumberBadge } from '~/features/scene';
import { useTranslation } from '~/hooks/useTranslation';

import type { Legend } from '../util/legend';
import { ImageText } from './ImageText';

const symbolSize = 21;

export function ImageLegend({ legend, scale }: { legend: Legend; scale: number }) {
  const { t } = useTranslation();
  const sizePx = symbolSize * scale;
  return (
    <View style={{ gap: 7 * scale }}>
      <View
        aria-label={t('share.options.showLegend')}
        role="list"
        className="flex-row flex-wrap"
        style={{ rowGap: 8 * scale }}
      >
        {legend.entries.map(({ id, symbol, name, detail }) => (
          <View
            key={id}
            accessible
            role="listitem"
            className="flex-row"
            // Below 50%, so that pixel snapping cannot wrap the second column.
            style={{
              width: legend.entries.length > 1 ? '49.8%' : '100%',
              gap: 6 * scale,
              paddingRight: 9 * scale,
            }}
          >
            {'number' in symbol ? (
              <NumberBadge {...symbol} sizePx={sizePx} />
            ) : (
              <ItemPreview template={symbol} sizePx={sizePx} />
            )}
            <View className="flex-1" style={{ paddingTop: 2.5 * scale }}>
              <ImageText fontSize={11.5} scale={scale} className="font-bold">
                {name}
              </ImageText>
              {detail !== '' && (
                <ImageText fontSize={9.5} scale={scale} color="mutedForeground">
                  {detail}
                </ImageText>
              )}
            </View>
          </View>
        ))}
      </View>
      {legend.footnotes.map((footnote) => (
        <ImageText key={footnote} fontSize={10} scale={scale}>
          {footnote}
        </ImageText>
      ))}
    </View>
  );
}
