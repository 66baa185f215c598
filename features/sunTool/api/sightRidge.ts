import { maxHorizonDeg } from '~/features/plan';
import { clamp } from '~/lib/math';
import type { SensorResult, Services } from '~/services';

import type { SkylinePoint } from '../util/skylineEdits';

/** The time to raise the phone. Without it, the steady reading would be of the hand that tapped. */
const aimingDelayMs = 3000;

/**
 * Where the phone's top edge points once it is held still. The tilt is read after the compass,
 * which can take a minute to settle. Aborting `signal` stops both sensors.
 */
export async function sightRidge(
  { location, inclinometer }: Pick<Services, 'location' | 'inclinometer'>,
  signal: AbortSignal,
): Promise<SensorResult<SkylinePoint>> {
  await new Promise((resolve) => setTimeout(resolve, aimingDelayMs));
  // A cancelled sighting must not raise the permission prompt.
  if (signal.aborted) return { ok: false, reason: 'unavailable' };
  const heading = await location.getTrueHeading(signal);
  if (!heading.ok) return heading;
  const tilt = await inclinometer.getPitch(signal);
  if (!tilt.ok) return tilt;
  return {
    ok: true,
    bearingDeg: heading.headingDeg,
    elevationDeg: clamp(tilt.pitchDeg, 0, maxHorizonDeg),
  };
}
