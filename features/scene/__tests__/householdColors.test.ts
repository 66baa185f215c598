import { itemColors } from '~/lib/items/itemKinds';

import * as tents from '../util/artwork/tents';
import { householdColors } from '../util/palettes';

// Linear RGB matrices at full severity: Machado, Oliveira and Fernandes (2009).
// prettier-ignore
const visionMatrices = {
  typical: [[1, 0, 0], [0, 1, 0], [0, 0, 1]],
  protanopia: [[0.152286, 1.052583, -0.204868], [0.114503, 0.786281, 0.099216], [-0.003882, -0.048116, 1.051998]],
  deuteranopia: [[0.367322, 0.860646, -0.227968], [0.280085, 0.672501, 0.047413], [-0.01182, 0.04294, 0.968881]],
  tritanopia: [[1.255528, -0.076749, -0.178779], [-0.078411, 0.930809, 0.147602], [0.004733, 0.691367, 0.3039]],
};

// Linear sRGB to CIE XYZ, each row divided by the D65 white point.
const relativeXyzMatrix = [
  [0.4339, 0.3762, 0.1899],
  [0.2126, 0.7152, 0.0722],
  [0.0177, 0.1095, 0.8728],
];

/** CIE76 units. About 2.3 is just noticeable. */
const minColorDifference = 20;

function multiplyMatrix(matrix, vector) {
  return matrix.map((row) => row.reduce((sum, value, index) => sum + value * vector[index], 0));
}

function toLinearRgb(hexColor) {
  return [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
}

function getPerceivedLab(palette, visionMatrix) {
  const rgb = multiplyMatrix(visionMatrix, toLinearRgb(palette.main)).map((value) =>
    Math.min(1, Math.max(0, value)),
  );
  const [x, y, z] = multiplyMatrix(relativeXyzMatrix, rgb).map(Math.cbrt);
  return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
}

function getDifference(lab, otherLab) {
  return Math.hypot(...lab.map((value, axis) => value - otherLab[axis]));
}

it.each(Object.keys(visionMatrices))(
  'keeps every pair of colours distinct with %s vision',
  (vision) => {
    const labs = itemColors.map((color) =>
      getPerceivedLab(householdColors[color], visionMatrices[vision]),
    );

    const similarPairs = labs.flatMap((lab, index) =>
      labs.slice(0, index).flatMap((otherLab, otherIndex) => {
        const difference = getDifference(lab, otherLab);
        return difference < minColorDifference
          ? [[itemColors[otherIndex], itemColors[index], difference]]
          : [];
      }),
    );

    expect(similarPairs).toEqual([]);
  },
);

it.each(itemColors)('keeps %s distinct from every uncoloured tent', (color) => {
  const lab = getPerceivedLab(householdColors[color], visionMatrices.typical);

  const differences = Object.values(tents).map(({ palette }) =>
    getDifference(lab, getPerceivedLab(palette, visionMatrices.typical)),
  );

  expect(Math.min(...differences)).toBeGreaterThan(1.5 * minColorDifference);
});
