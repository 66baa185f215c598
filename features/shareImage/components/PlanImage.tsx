import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';

import { Icon, ThemeScope } from '~/components/ui';
import { isGridVisible, PlanScene } from '~/features/scene';
import { useTranslation } from '~/hooks/useTranslation';
import { formatTime } from '~/lib/format';

import type { ImageContent } from '../util/imageContent';
import { imageMetrics, type ImageLayout } from '../util/imageLayout';
import { ImageLegend } from './ImageLegend';
import { ImageText } from './ImageText';

const { sceneInset, sceneScale, textInset, sunBadgeWidth, footerHeight } = imageMetrics;

export interface PlanImageProps {
  content: ImageContent;
  layout: ImageLayout;
  /** Layout points per design unit. */
  scale: number;
}

function ImageHeader({ content, layout, scale }: PlanImageProps) {
  const { text: title, ...titleMetrics } = layout.title;
  return (
    <View
      className="flex-row items-center"
      style={{
        height: layout.headerHeight * scale,
        paddingHorizontal: textInset * scale,
        gap: (textInset / 2) * scale,
      }}
    >
      <View className="flex-1">
        <ImageText {...titleMetrics} scale={scale} className="font-bold">
          {title}
        </ImageText>
        {layout.subtitles.map(({ text, ...metrics }, index) => (
          <ImageText key={index} {...metrics} scale={scale} color="mutedForeground">
            {text}
          </ImageText>
        ))}
      </View>
      {content.sun && (
        <View
          className="flex-row items-center justify-center rounded-full bg-warning-tint"
          style={{ width: sunBadgeWidth * scale, height: 23 * scale, gap: 3 * scale }}
        >
          <Icon icon={Sun} color="warning" size={11 * scale} />
          <ImageText fontSize={10.5} scale={scale} color="warning" className="font-bold">
            {formatTime(content.sun.time)}
          </ImageText>
        </View>
      )}
    </View>
  );
}

function ImageFooter({ content, layout, scale }: PlanImageProps) {
  const { t } = useTranslation();
  const notes = [
    isGridVisible(layout.viewport.zoom) && t('share.image.gridScale'),
    content.windSource,
  ];
  return (
    <View
      className="flex-row items-center"
      style={{ height: footerHeight * scale, paddingHorizontal: textInset * scale }}
    >
      <ImageText fontSize={9} scale={scale} color="mutedForeground" className="flex-1">
        {notes.filter(Boolean).join(' · ')}
      </ImageText>
      <ImageText fontSize={9.5} scale={scale} color="primary" className="font-bold">
        Sunpitch
      </ImageText>
    </View>
  );
}

/** The picture that is shared. It is light-themed in both colour schemes. */
export function PlanImage(props: PlanImageProps) {
  const { content, layout, scale } = props;
  return (
    <ThemeScope colorScheme="light">
      <ImageHeader {...props} />
      <View
        className="self-center overflow-hidden"
        style={{ borderRadius: 1.5 * sceneInset * scale }}
      >
        <PlanScene
          outline={content.plan.outline}
          items={content.items}
          northBearing={content.plan.northBearing}
          size={layout.sceneSize}
          scale={sceneScale * scale}
          viewport={layout.viewport}
          solarPosition={content.sun?.solarPosition}
          wind={content.wind}
          showGrid
          showLabels
          showCompass
          showSunMarker
          showClearances
        />
      </View>
      {content.legend && <ImageLegend legend={content.legend} layout={layout} scale={scale} />}
      <ImageFooter {...props} />
    </ThemeScope>
  );
}
