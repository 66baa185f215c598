import { useEditor } from '~/features/editor';
import type { SunSite } from '~/features/sun';

/** Keeps its identity until the location, the date, north or the skyline changes. */
export function useSunSite(): SunSite {
  return useEditor(({ details: { lat, lon, tripDate, northBearing, horizonDeg } }) => ({
    lat,
    lon,
    tripDate,
    northBearing,
    horizonDeg,
  }));
}
