import { householdColors } from '~/features/scene/util/palettes';
import { lightColors } from '~/lib/theme/tokens';

import { buildItem, buildPlanRecord } from '../builders';
import { shareFile } from './files';
import { expect, openApp, tap, test } from './preview';

/** The locator's box as fractions of the image's box. */
async function getRegion(image, locator) {
  const imageBox = await image.boundingBox();
  const box = await locator.boundingBox();
  return {
    x: (box.x - imageBox.x) / imageBox.width,
    y: (box.y - imageBox.y) / imageBox.height,
    width: box.width / imageBox.width,
    height: box.height / imageBox.height,
  };
}

/** Counts the pixels of exactly `color` (#RRGGBB) in `region` of `png`. */
function countPixels(page, png, region, color) {
  return page.evaluate(
    async ({ base64, region: { x, y, width, height }, rgb }) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const bitmap = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      const { data } = context.getImageData(
        x * bitmap.width,
        y * bitmap.height,
        width * bitmap.width,
        height * bitmap.height,
      );
      let pixelCount = 0;
      for (let index = 0; index < data.length; index += 4) {
        if (((data[index] << 16) | (data[index + 1] << 8) | data[index + 2]) === rgb) pixelCount++;
      }
      return pixelCount;
    },
    { base64: png.toString('base64'), region, rgb: parseInt(color.slice(1), 16) },
  );
}

test.use({ colorScheme: 'dark', viewport: { width: 320, height: 568 } });

test('a small dark phone shares a light 1,080 px PNG with its legend and north arrow', async ({
  page,
}) => {
  const record = buildPlanRecord({
    wind: { source: 'manual', fromDeg: 45, speedMs: 5 },
    items: [buildItem({ label: 'Lin family', color: 'blue' })],
  });
  await openApp(page, { data: { plans: [record] } });
  await page.getByRole('button', { name: record.plan.name }).first().tap();
  await tap(page, 'Share');

  const { content: png } = await shareFile(page, 'Share image');

  const image = page.getByTestId('share-image');
  const imageBox = await image.boundingBox();
  const northArrow = await getRegion(image, image.getByRole('img', { name: 'North arrow' }));
  const legend = await getRegion(image, image.getByRole('list', { name: 'Legend' }));
  expect(png.toString('latin1', 1, 4)).toBe('PNG');
  expect(png.readUInt32BE(16)).toBe(1080);
  expect(png.readUInt32BE(20) / 1080).toBeCloseTo(imageBox.height / imageBox.width, 2);
  expect(await countPixels(page, png, northArrow, lightColors.destructive)).toBeGreaterThan(200);
  expect(await countPixels(page, png, legend, householdColors.blue.main)).toBeGreaterThan(500);
  expect(await countPixels(page, png, legend, lightColors.foreground)).toBeGreaterThan(500);
});
