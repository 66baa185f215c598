import { useEditor, useMarkerObstacles } from '~/features/editor';
import { layOutPinLabel, toPixels } from '~/features/scene';
import { formatSunMinutes } from '~/features/sun';
import { useTranslation } from '~/hooks/useTranslation';
import { getBoundsAround } from '~/lib/geometry/bounds';

import { useSunReading } from '../components/ShadeMapProvider';

export const pinRadiusPx = 6;

/** The shade map's reading in screen pixels, or null while there is none. */
export function useReadingPin() {
  const { t } = useTranslation();
  const reading = useSunReading();
  const viewport = useEditor((state) => state.viewport);
  const area = useEditor((state) => state.visibleArea);
  const { obstacles, controlBounds } = useMarkerObstacles(reading !== null) ?? {};
  if (!reading || reading.sunMinutes === null) return null;

  const text = formatSunMinutes(reading.sunMinutes, t);
  const center = toPixels(reading.point, viewport);
  const labelBounds = layOutPinLabel(text, center, area, obstacles, controlBounds);
  const pinBounds = getBoundsAround(center, pinRadiusPx);
  return { text, center, labelBounds, coveredBounds: [pinBounds, labelBounds] };
}
