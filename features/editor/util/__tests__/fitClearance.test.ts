import { layOutSunMarker, layOutWindMarker } from '~/features/scene/util/markerLayout';
import { markerRadiusPx } from '~/features/scene/util/markerTrack';
import { toScreenBounds } from '~/features/scene/util/viewport';
import { getBounds, getBoundsAround, overlapsAny } from '~/lib/geometry/bounds';
import { buildRectangle } from '~/test/builders';

import { getControlBounds } from '../controlBounds';
import { createEditor } from './editorDriver';

const bearingsDeg = Array.from({ length: 72 }, (_, index) => index * 5);

describe.each([
  [10, 8, 320, 200],
  [6, 12, 320, 235],
  [20, 6, 320, 235],
  [10, 10, 390, 380],
  [8, 20, 430, 440],
])('a %d × %d m site fitted to %d × %d px', (widthM, lengthM, width, height) => {
  function fitSite(sheet) {
    const editor = createEditor({ outline: buildRectangle(widthM, lengthM) });
    editor.dispatch('setOverlaySheet', { sheet });
    editor.dispatch('setVisibleSize', {
      size: { width, height },
      hasMarkerBand: sheet === 'sun' || sheet === 'weather',
    });
    const { document, viewport, visibleArea } = editor.state;
    return {
      area: visibleArea,
      site: toScreenBounds(getBounds(document.outline), viewport),
      controls: getControlBounds(editor.state, true),
    };
  }

  it.each(['sun', 'shadeMap', 'suggestion', 'weather'])(
    'is clear of the north arrow and the Close button in %s',
    (sheet) => {
      const { site, controls } = fitSite(sheet);

      expect(
        overlapsAny(
          site,
          controls.filter(({ minY }) => minY < height / 2),
        ),
      ).toBe(false);
    },
  );

  it("keeps the sun's disc off the site and the controls at every azimuth", () => {
    const { area, site, controls } = fitSite('sun');

    const overlappingBearings = bearingsDeg.filter((azimuthDeg) => {
      const { center } = layOutSunMarker({ azimuthDeg, elevationDeg: 30 }, 0, area);
      return overlapsAny(getBoundsAround(center, markerRadiusPx), [site, ...controls]);
    });

    expect(overlappingBearings).toEqual([]);
  });

  it("keeps the wind's text off the controls and a site full of gear from every direction", () => {
    const { area, site, controls } = fitSite('weather');
    const input = { text: 'From NW, 12.5 m/s', northBearing: 0, area, reservedBounds: controls };

    const overlappingBearings = bearingsDeg.filter((fromDeg) => {
      const { labelBounds } = layOutWindMarker({ ...input, fromDeg, obstacles: [site] });
      return overlapsAny(labelBounds, [site, ...controls]);
    });

    expect(overlappingBearings).toEqual([]);
  });
});
