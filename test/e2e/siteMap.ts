import { pickFiles } from './files';

/** The drawn map has 24 pixels per metre. Its points are in picture pixels from the centre. */
export const siteMap = {
  widthPx: 1200,
  heightPx: 1000,
  /** 30 m long. */
  scaleBar: [
    { x: -520, y: 430 },
    { x: 200, y: 430 },
  ],
  /** Pitch B3, which is 20 × 12.5 m and not parallel to the picture's edges. */
  pitchCorners: [
    { x: -272.4, y: -76.8 },
    { x: 188.4, y: -211.2 },
    { x: 272.4, y: 76.8 },
    { x: -188.4, y: 211.2 },
  ],
};

/** Runs in the page, and returns a PNG as base64. */
function drawSiteMap({ widthPx, heightPx, scaleBar: [start, end], pitchCorners }) {
  const canvas = document.createElement('canvas');
  const context = Object.assign(canvas, { width: widthPx, height: heightPx }).getContext('2d');
  context.translate(widthPx / 2, heightPx / 2);
  const pitchPath = `M${pitchCorners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
  const treePath = (x, y) => `M${x - 50} ${y}a50 50 0 1 0 100 0a50 50 0 1 0 -100 0`;
  const shapes = [
    ['#F4EEDC', 'M-600 -500H600V500H-600Z'],
    ['#A9D3E8', 'M-600 -500H150Q-150 -300 -600 -230Z'],
    ['#CFC8B8', 'M-600 370L600 20V110L-420 400H-600Z'],
    ['#C9DFA4', pitchPath],
    ['#DCE8C2', 'M230 -223L520 -308L600 -20L314 65Z'],
    ['#6FA36B', treePath(-370, 20) + treePath(-330, 150) + treePath(170, -300)],
    ['#C98F6B', 'M330 250H520V370H330Z'],
    ['#333333', `M${start.x} ${start.y - 5}H${end.x}v10H${start.x}Z M520 -470l22 70h-44Z`],
  ];
  for (const [color, path] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  context.lineWidth = 3;
  context.stroke(new Path2D(pitchPath));
  context.font = 'bold 44px sans-serif';
  context.textAlign = 'center';
  const labels = {
    B3: [0, 15],
    B4: [415, -110],
    WC: [425, 325],
    '30 m': [-160, 480],
    N: [520, -355],
  };
  for (const [text, [x, y]] of Object.entries(labels)) context.fillText(text, x, y);
  return canvas.toDataURL().split(',')[1];
}

/** Opens the photo picker with the button named `label`, and picks a drawn campground map. */
export async function pickSiteMap(page, label) {
  const buffer = Buffer.from(await page.evaluate(drawSiteMap, siteMap), 'base64');
  await pickFiles(page, label, [{ name: 'map.png', mimeType: 'image/png', buffer }]);
}

/** The page pixels of picture points in the scale step, where the picture is upright. */
export async function locateOnStage(page, points) {
  const { x, y, width, height } = await page.getByTestId('stage-picture').boundingBox();
  const scale = width / siteMap.widthPx;
  return points.map((point) => ({
    x: x + width / 2 + point.x * scale,
    y: y + height / 2 + point.y * scale,
  }));
}

/** The page pixels at which the editor's canvas draws these picture points. */
export function locateOnCanvas(page, points) {
  return page.getByTestId('canvas-tracing').evaluate((image, picturePoints) => {
    const matrix = image.getScreenCTM();
    return picturePoints.map((point) => {
      const { x, y } = DOMPoint.fromPoint(point).matrixTransform(matrix);
      return { x, y };
    });
  }, points);
}
