import { fittedZoom, panPhoto, scalePhoto } from '../photoZoom';

const size = { width: 400, height: 800 };

it('keeps the focused point under the fingers', () => {
  const focus = { x: 300, y: 400 };

  const zoom = scalePhoto(scalePhoto(fittedZoom, 2, focus, size), 1.5, focus, size);

  expect(zoom).toEqual({ scale: 3, x: -200, y: 0 });
});

it('returns to the fitted photo when pinched past it', () => {
  const zoom = scalePhoto({ scale: 2, x: 150, y: -90 }, 0.1, { x: 0, y: 0 }, size);

  expect([zoom.scale, Math.hypot(zoom.x, zoom.y)]).toEqual([1, 0]);
});

it('stops a pan at the edge of the photo’s frame', () => {
  const zoom = panPhoto({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, size);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -400 });
});
