import { getDaylight } from '~/features/sun/util/daylight';

import { toStoredSunOffset } from '../util/storedSunOffset';

it('limits the sun time to the range that a plan can store', () => {
  const daylight = getDaylight('2027-06-21', { lat: 70, lon: 20 });

  expect(toStoredSunOffset(new Date('2027-06-19T00:00Z'), daylight)).toBe(-720);
});
