import { applySightings, drawSkyline, setRidge } from '../util/skylineEdits';

const east = (elevationDeg) => ({ bearingDeg: 90, elevationDeg });

it('lets a ridge fall away to both sides of its bearing', () => {
  expect(setRidge(undefined, east(45)).slice(0, 9)).toEqual([
    0, 20.9, 35.3, 42.7, 45, 42.7, 35.3, 20.9, 0,
  ]);
});

it('wraps a northern ridge around the ends of the array', () => {
  const skyline = setRidge(undefined, { bearingDeg: 355, elevationDeg: 45 });

  expect([skyline[15], skyline[0], skyline[1]]).toEqual([42.7, 45, 42.7]);
});

it('leaves nothing of the ridge that it replaces', () => {
  expect(setRidge(setRidge(undefined, east(32)), east(8))).toEqual(setRidge(undefined, east(8)));
});

it('does not lower a higher ridge on the next side', () => {
  const skyline = setRidge(setRidge(undefined, east(32)), { bearingDeg: 180, elevationDeg: 8 });

  expect(skyline.slice(0, 8)).toEqual(setRidge(undefined, east(32)).slice(0, 8));
});

it('is an open horizon once the only ridge is removed', () => {
  expect(setRidge(setRidge(undefined, east(32)), east(0))).toBeUndefined();
});

it('limits a ridge to the 60° that a plan can store', () => {
  expect(Math.max(...setRidge(undefined, east(62)))).toBe(60);
});

it('keeps a sighted notch beside a peak that is sighted later', () => {
  const sightings = [east(5), { bearingDeg: 112, elevationDeg: 30 }];

  expect(applySightings(setRidge(undefined, east(5)), sightings).slice(4, 6)).toEqual([5, 30]);
});

it('moves every point that a fast leftward drag passes', () => {
  const skyline = drawSkyline(undefined, [
    { bearingDeg: 382.5, elevationDeg: 30 },
    { bearingDeg: 337.5, elevationDeg: 10 },
  ]);

  expect([skyline[15], skyline[0], skyline[1]]).toEqual([10, 20, 30]);
});
