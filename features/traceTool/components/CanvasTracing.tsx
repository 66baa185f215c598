import { G, Image, Path, Rect } from 'react-native-svg';

import { isEditingOutline, useEditor } from '~/features/editor';
import { getPolygonPath, usePixelSize } from '~/features/scene';
import { useServices } from '~/hooks/useServices';
import { useTheme } from '~/hooks/useTheme';

import { useTracing } from '../hooks/useTracing';

/** Behind the picture's transparent parts, since a map is drawn for paper. */
export const paperColor = 'white';

const fadedOpacity = 0.28;
/** The site's fill shows through. The dark theme's pale lines need a white map dimmed further. */
const fullOpacities = { light: 0.85, dark: 0.5 };

/** The picture covers the site's own edge. Outline mode draws the edges with its handles. */
function SiteEdge() {
  const { colors } = useTheme();
  const pixelM = usePixelSize();
  const outline = useEditor((state) => (isEditingOutline(state) ? [] : state.document.outline));
  if (outline.length === 0) return null;
  const path = getPolygonPath(outline);
  return (
    <G fill="none" strokeLinejoin="round">
      {/* A satellite picture's grass has the edge's own colour. */}
      <Path d={path} stroke={colors.card} strokeWidth={5 * pixelM} />
      <Path d={path} stroke={colors.siteEdge} strokeWidth={2 * pixelM} />
    </G>
  );
}

/** The picture in plan metres. It is part of the ground, so it receives no touches. */
export function CanvasTracing() {
  const { photoFiles } = useServices();
  const { colorScheme } = useTheme();
  const { tracing, isShown } = useTracing();
  if (!tracing || !isShown) return null;

  const { fileName, widthPx, heightPx, x, y, scale, rotationDeg, visibility } = tracing;
  const frame = { x: -widthPx / 2, y: -heightPx / 2, width: widthPx, height: heightPx };
  const opacity = visibility === 'faded' ? fadedOpacity : fullOpacities[colorScheme];
  return (
    <>
      <G transform={`translate(${x} ${y}) rotate(${rotationDeg}) scale(${scale})`}>
        {/* Black lines need paper on the dark ground. A group's opacity costs Android a bitmap. */}
        {colorScheme === 'dark' && <Rect {...frame} fill={paperColor} opacity={opacity / 2} />}
        <Image
          // On Android, a node keeps the size of the first bitmap that it drew.
          key={fileName}
          testID="canvas-tracing"
          href={{ uri: photoFiles.getUri(fileName) }}
          {...frame}
          preserveAspectRatio="none"
          opacity={opacity}
        />
      </G>
      <SiteEdge />
    </>
  );
}
