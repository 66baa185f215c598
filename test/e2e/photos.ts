import { pickFiles } from './files';

/** Opens the photo picker with the button named `label`, and picks `count` drawn landscapes. */
export async function pickPhotos(page, label, count) {
  const images = await page.evaluate(
    (length) =>
      Array.from({ length }, (_, index) => {
        const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
        const context = canvas.getContext('2d');
        const shapes = [
          [`hsl(${200 - index * 35} 70% 80%)`, 'M0 0H800V600H0Z'],
          ['#5B8A72', `M0 420L${200 + index * 60} 170L520 380L650 260L800 400V600H0Z`],
          ['#9CC47E', 'M0 450Q400 380 800 460V600H0Z'],
          ['#E8930C', 'M300 520L400 380L500 520Z'],
        ];
        for (const [color, path] of shapes) {
          context.fillStyle = color;
          context.fill(new Path2D(path));
        }
        return canvas.toDataURL().split(',')[1];
      }),
    count,
  );
  await pickFiles(
    page,
    label,
    images.map((base64, index) => ({
      name: `photo-${index}.png`,
      mimeType: 'image/png',
      buffer: Buffer.from(base64, 'base64'),
    })),
  );
}
