import { getImageScales, imageWidth } from '../util/imageScales';

describe.each([1, 1.5, 2, 2.625, 3, 3.5, 4])('at pixel ratio %d', (pixelRatio) => {
  const previewSize = { width: 362, height: 460 };
  const { captureScale, previewScale, pixelSize } = getImageScales(1.25, previewSize, pixelRatio);

  it('captures at least 1,080 px across', () => {
    expect(pixelSize.widthPx).toBeGreaterThanOrEqual(1080);
  });

  it('lays the view out with as many physical pixels as the PNG', () => {
    expect(imageWidth * captureScale * pixelRatio).toBeCloseTo(pixelSize.widthPx);
  });

  it('never enlarges the view for the preview', () => {
    expect(previewScale).toBeLessThanOrEqual(captureScale);
  });

  it('keeps the width of the view when its measured height changes', () => {
    expect(getImageScales(2, previewSize, pixelRatio).captureScale).toBe(captureScale);
  });
});
