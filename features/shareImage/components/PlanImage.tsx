import { View } from 'react-native';

import { ThemeScope } from '~/components/ui';
import { estimateTextWidth, PlanScene } from '~/features/scene';
import { ConditionIcon } from '~/features/weather';

import type { ImageContent } from '../util/imageContent';
import { imagePadding, imageWidth } from '../util/imageScales';
import { sceneScale } from '../util/imageScene';
import { ImageLegend } from './ImageLegend';
import { ImageText } from './ImageText';

const titleFontSizes = { short: 19, long: 15 };
const subtitleFontSize = 11;

function isOneLine(text: string, fontSize: number): boolean {
  return estimateTextWidth(text, fontSize) <= imageWidth - 2 * imagePadding;
}

interface PlanImageProps {
  content: ImageContent;
  /** Layout points per design unit. */
  scale: number;
}

function ImageHeader({ content: { plan, subtitleParts }, scale }: PlanImageProps) {
  const isShort = isOneLine(plan.name, titleFontSizes.short);
  const subtitle = subtitleParts.join(' · ');
  return (
    <View style={{ gap: 2 * scale }}>
      <ImageText
        fontSize={titleFontSizes[isShort ? 'short' : 'long']}
        scale={scale}
        className="font-bold"
      >
        {plan.name}
      </ImageText>
      <ImageText fontSize={subtitleFontSize} scale={scale} color="mutedForeground">
        {isOneLine(subtitle, subtitleFontSize) ? subtitle : subtitleParts.join('\n')}
      </ImageText>
    </View>
  );
}

function ImageFooter({ content: { forecastPeriods, footnotes }, scale }: PlanImageProps) {
  return (
    <View
      className="border-border"
      style={{ borderTopWidth: 0.75 * scale, paddingTop: 8 * scale, gap: 7 * scale }}
    >
      {forecastPeriods.length > 0 && (
        <View className="flex-row flex-wrap justify-between" style={{ gap: 4 * scale }}>
          {forecastPeriods.map(({ symbol, text }) => (
            <View key={text} className="flex-row items-center" style={{ gap: 3 * scale }}>
              <ConditionIcon symbol={symbol} size={13 * scale} />
              <ImageText fontSize={10} scale={scale}>
                {text}
              </ImageText>
            </View>
          ))}
        </View>
      )}
      <View className="flex-row items-end" style={{ gap: 12 * scale }}>
        <ImageText fontSize={9} scale={scale} color="mutedForeground" className="flex-1">
          {footnotes.join('\n')}
        </ImageText>
        <ImageText fontSize={9.5} scale={scale} color="primary" className="font-bold">
          Sunpitch
        </ImageText>
      </View>
    </View>
  );
}

/** The picture that is shared. It is light-themed in both colour schemes. */
export function PlanImage(props: PlanImageProps) {
  const { content, scale } = props;
  const { plan, scene } = content;
  return (
    <ThemeScope colorScheme="light">
      <View style={{ padding: imagePadding * scale, gap: 9 * scale }}>
        <ImageHeader {...props} />
        <View className="overflow-hidden" style={{ borderRadius: 13 * scale }}>
          <PlanScene
            {...scene}
            outline={plan.outline}
            items={content.items}
            households={plan.households}
            northBearing={plan.northBearing}
            scale={sceneScale * scale}
            solarPosition={content.solarPosition}
            wind={content.wind}
            showGrid
            showCompass
            showClearances
          />
        </View>
        {content.legend && <ImageLegend legend={content.legend} scale={scale} />}
        <ImageFooter {...props} />
      </View>
    </ThemeScope>
  );
}
