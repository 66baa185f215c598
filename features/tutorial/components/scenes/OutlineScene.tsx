import { Circle, Polyline } from 'react-native-svg';

import { PlanScene } from '~/features/scene';
import { useTheme } from '~/hooks/useTheme';
import { interpolatePoint } from '~/lib/geometry/point';

import { exampleOutline, getExampleViewport } from '../../util/exampleSite';
import { getPhase, TouchMarker, type TutorialSceneProps } from './sceneParts';

/** Animates a tap on each vertex of `exampleOutline`, and a last tap on the first vertex. */
export function OutlineScene({ size, progress }: TutorialSceneProps) {
  const { colors } = useTheme();
  const edgeProgress = progress * exampleOutline.length;
  const edgeIndex = Math.floor(edgeProgress);
  const vertices = exampleOutline.slice(0, edgeIndex + 1);
  const edgeStart = exampleOutline[edgeIndex];
  const edgeEnd = exampleOutline[(edgeIndex + 1) % exampleOutline.length];
  const touchPosition =
    edgeStart &&
    edgeEnd &&
    interpolatePoint(edgeStart, edgeEnd, getPhase(edgeProgress % 1, 0.2, 1));

  return (
    <PlanScene
      outline={touchPosition ? [] : exampleOutline}
      items={[]}
      northBearing={0}
      size={size}
      viewport={getExampleViewport(size)}
      showGrid
      showCompass
    >
      {touchPosition && (
        <Polyline
          points={[...vertices, touchPosition].map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.siteEdge}
          strokeWidth={0.12}
          strokeLinejoin="round"
        />
      )}
      {vertices.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={0.32}
          fill={index === 0 ? colors.primary : colors.card}
          stroke={colors.primary}
          strokeWidth={0.12}
        />
      ))}
      {touchPosition && <TouchMarker position={touchPosition} />}
    </PlanScene>
  );
}
