import { useEditor } from '~/features/editor';
import type { SunSite } from '~/features/sun';

/** Keeps its identity until the location, the date or north changes. */
export function useSunSite(): SunSite {
  return useEditor(({ details: { lat, lon, tripDate, northBearing } }) => ({
    lat,
    lon,
    tripDate,
    northBearing,
  }));
}
