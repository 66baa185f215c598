import { useEditor, useItems } from '~/features/editor';
import { toPixels, useOverlay, type Note } from '~/features/scene';
import { formatSunMinutes } from '~/features/sun';
import { useTranslation } from '~/hooks/useTranslation';
import { getBoundsAround } from '~/lib/geometry/bounds';

import { useSunReading } from '../components/ShadeMapProvider';

export const pinRadiusPx = 6;

/** The shade map's reading in screen pixels, or null while there is none. */
export function useReadingPin() {
  const { t } = useTranslation();
  const reading = useSunReading();
  const items = useItems();
  const viewport = useEditor((state) => state.viewport);
  const area = useEditor((state) => state.visibleArea);
  const note: Note | null =
    reading && reading.sunMinutes !== null
      ? {
          text: formatSunMinutes(reading.sunMinutes, t),
          tone: 'foreground',
          anchor: reading.point,
          marginPx: pinRadiusPx + 4,
        }
      : null;
  const overlay = useOverlay({
    items: note ? items : [],
    viewport,
    area,
    notes: note ? [note] : [],
    showCaptions: false,
  });
  if (!reading || !note) return null;

  const center = toPixels(reading.point, viewport);
  const labelBounds = overlay.marks.map(({ bounds }) => bounds);
  return { center, overlay, coveredBounds: [getBoundsAround(center, pinRadiusPx), ...labelBounds] };
}
