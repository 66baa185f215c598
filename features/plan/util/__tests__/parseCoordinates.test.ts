import fc from 'fast-check';

import { maxLocationTextLength, parseCoordinates } from '../parseCoordinates';

function expectCoordinates(text, lat, lon) {
  expect(parseCoordinates(text)).toEqual({
    ok: true,
    lat: expect.closeTo(lat, 6),
    lon: expect.closeTo(lon, 6),
  });
}

describe('decimal degrees', () => {
  it('reads 35.41, 138.59 as decimals, not as degrees and minutes', () => {
    expect(parseCoordinates('35.41, 138.59')).toEqual({ ok: true, lat: 35.41, lon: 138.59 });
  });

  it('accepts 24.0, 121.0', () => {
    expect(parseCoordinates('24.0, 121.0')).toEqual({ ok: true, lat: 24, lon: 121 });
  });

  it.each([
    '24.15,121.27',
    '24.15 121.27',
    '24.15\t121.27',
    ' 24.15\r\n121.27\n',
    '24.15; 121.27',
    '24.15/121.27',
    '(24.15, 121.27)',
    '[24.15, 121.27]',
    '"24.15, 121.27"',
    '"24.15","121.27"',
    "'24.15', '121.27'",
    '24.15, 121.27.',
    '+24.15, +121.27',
    '24.15°, 121.27°',
    '24.15º 121.27º',
    '24.15,121.27,850',
    '@24.15,121.27,17z',
    '\u202A24.15,\u00A0121.27\u202C',
    '２４．１５，１２１．２７',
    '（２４．１５　１２１．２７）',
    '24.15、121.27',
    '24。15，121。27',
    '24. 15, 121. 27',
    '北緯 24. 15 東經 121. 27',
    '24,15 121,27',
    '24,15; 121,27',
    '24,15, 121,27',
    '24,15,121,27',
    '24.15N 121.27E',
    '24.15n,121.27e',
    '24.15N121.27E',
    '24.15° N, 121.27° E',
    '24,15° N, 121,27° E',
    '北24.15°, 東121.27°',
    '24.15°北, 121.27°東',
    'N24.15 E121.27',
    'N 24.15, E 121.27',
    'E121.27 N24.15',
    '121.27E, 24.15N',
    '24.15 North, 121.27 East',
    'lat 24.15 lon 121.27',
    'Longitude: 121.27, Latitude: 24.15',
    'Lat/Long: 24.15, 121.27',
    'lon, lat = 121.27, 24.15',
    '{"lng": 121.27, "lat": 24.15}',
    'POINT(121.27 24.15)',
    '北緯24.15 東經121.27',
    '東經 121.27 度，北緯 24.15 度',
    '北纬24.15，东经121.27',
    '經度：121.27 緯度：24.15',
    '經緯度：24.15, 121.27',
    'GPS座標(WGS84)：N24.15 E121.27',
    'Pitch 12, 24.15, 121.27',
    'Meet at Bob’s 24.15, 121.27 on 21 June',
    'North Lake - 24.15, 121.27',
    '6/21 夜衝，B3 營位 24.15,121.27 電話 0912345678',
    '星空露營區 2\n24.15, 121.27\n海拔 850m',
    '座標 24.15, 121.27。',
  ])('reads %j', (text) => expectCoordinates(text, 24.15, 121.27));

  it.each([
    ['-45.03, 168.66', -45.03, 168.66],
    ['−45.03, 168.66', -45.03, 168.66],
    ['－４５．０３，１６８．６６', -45.03, 168.66],
    ['–33.45 –70.67', -33.45, -70.67],
    ['-33,45,-70,67', -33.45, -70.67],
    ['33.45S 70.67W', -33.45, -70.67],
    ['-33.45 S, -70.67 W', -33.45, -70.67],
    ['南緯33.45 西經70.67', -33.45, -70.67],
    ['24,121', 24, 121],
    ['24 121', 24, 121],
    ['24,121.5', 24, 121.5],
    ['.5, -.25', 0.5, -0.25],
    ['90, 180', 90, 180],
    ['-90, -180', -90, -180],
  ])('reads %j as %d, %d', expectCoordinates);

  it('never returns negative zero', () => {
    expect(parseCoordinates('-0, 0W')).toEqual({ ok: true, lat: 0, lon: 0 });
  });
});

describe('degrees, minutes and seconds', () => {
  it.each([
    `24°09'18"N 121°16'30"E`,
    `24°09'18.0"N, 121°16'30.0"E`,
    `24°09'18,0"N 121°16'30,0"E`,
    '24° 9′ 18″ N, 121° 16′ 30″ E',
    '24°09’18”N 121°16’30”E',
    "24°09'18''N 121°16'30''E",
    '24˚09´18´´N 121˚16´30´´E',
    `N24°09'18" E121°16'30"`,
    `121°16'30"E 24°09'18"N`,
    `24°09'18" 121°16'30"`,
    '24 09 18 N 121 16 30 E',
    '24 09 18, 121 16 30',
    '24:09:18N 121:16:30E',
    '24d09m18sN 121d16m30sE',
    `24 deg 9' 18.00" N, 121 deg 16' 30.00" E`,
    '北緯24度9分18秒 東經121度16分30秒',
    '北緯２４°０９＇１８＂，東經１２１°１６＇３０＂',
    "24°09.3'N 121°16.5'E",
    'N 24° 09.300 E 121° 16.500',
    '24 9.3, 121 16.5',
  ])('reads %j', (text) => expectCoordinates(text, 24.155, 121.275));

  it.each([
    [`33°27'00"S 70°40'12"W`, -33.45, -70.67],
    [`-33°27' -70°40'12"`, -33.45, -70.67],
    ["-0°30', -0°15'", -0.5, -0.25],
  ])('applies the sign of %j to its minutes', expectCoordinates);

  it('carries seconds that were rounded up to 60', () => {
    expectCoordinates('N35 10 0.00 E33 20 60.00', 35 + 10 / 60, 33.35);
  });
});

describe('links', () => {
  it.each([
    'https://www.google.com/maps/place/Camp/@24.2,121.3,15z/data=!3m1!4b1!4m6!3m5!1s0x3:0x9!8m2!3d24.15!4d121.27!16s%2Fg%2F11',
    'https://www.google.com/maps/place/B/@24.2,121.3,15z/data=!4m14!1m7!3m6!8m2!3d23.5!4d120.5!3m5!8m2!3d24.15!4d121.27',
    "https://www.google.com/maps/place/24%C2%B009'00.0%22N+121%C2%B016'12.0%22E/@24.2,121.3,17z",
    'https://www.google.com/maps/search/24.15,+121.27/@24.2,121.3,12z',
    'https://www.google.com/maps/dir/25.03,121.56/24.15,121.27/@24.6,121.4,9z',
    'https://www.google.com/maps/dir/25.03,121.56/Camp/@24.6,121.4,9z/data=!4m9!1m5!1m1!1s0x3:0x9!2m2!1d121.27!2d24.15',
    'https://maps.google.com/?ll=24.2,121.3&q=24.15,121.27',
    'https://maps.apple.com/?ll=24.15,121.27&q=Camp%2012&sll=24.2,121.3',
    'https://maps.apple.com/place?center=24.2,121.3&coordinate=24.15%2C121.27&name=Camp',
    'https://www.openstreetmap.org/?mlat=24.15&mlon=121.27#map=15/24.2/121.3',
    'https://www.openstreetmap.org/?mlon=121.27&mlat=24.15#map=15/24.2/121.3',
    'https://www.bing.com/maps?cp=24.2~121.3&sp=point.24.15_121.27_Camp',
    'geo:24.2,121.3?q=24.15,121.27',
  ])('prefers the pin to the camera in %s', (text) => expectCoordinates(text, 24.15, 121.27));

  it.each([
    'https://www.google.com/maps/@24.15,121.27,17z',
    'https://www.google.com.tw/maps/place/%E9%9C%B2%E7%87%9F+3/@24.15,121.27,850m',
    'https://www.google.com/maps/search/?api=1&query=24.15%2C121.27',
    'https://www.google.com/maps/dir/?api=1&origin=25,121.5&destination=24.15,121.27',
    'https://maps.google.com/maps?q=loc:24.15+121.27',
    'https://maps.google.com/?q=24.15, 121.27',
    'https://www.google.com/maps/embed?pb=!1m18!1m12!1m3!1d3640.5!2d121.27!3d24.15!2m3',
    'https://consent.google.com/m?continue=https%3A%2F%2Fwww.google.com%2Fmaps%3Fq%3D24.15%252C121.27',
    'google.com/maps/@24.15,121.27,17z',
    'https://maps.apple.com/?daddr=24.15,121.27',
    'https://maps.apple.com/?address=No.%205,%2012%20Lane&ll=24.15,121.27',
    'https://www.openstreetmap.org/#map=17/24.15/121.27',
    'https://www.openstreetmap.org/search?query=camp#map=17/24.15/121.27&layers=C',
    'https://waze.com/ul?ll=24.15%2C121.27&navigate=yes',
    'geo:24.15,121.27',
    'GEO:24.15,121.27,850;u=35',
    'geo:24.15,121.27?z=17',
    'geo:0,0?q=24.15,121.27(Camp 3)',
    'Lakeside B3\nNo. 5, Lane 12\nhttps://maps.google.com/?q=24.15,121.27\nSee you at 14:00!',
    '營地在這https://www.google.com/maps/@24.15,121.27,17z，週六見',
    'Here (https://maps.google.com/?q=24.15,121.27).',
    '24.15, 121.27 https://maps.app.goo.gl/Ab3dE9',
    'https://www.google.com/maps/place/%E9%9C/@24.15,121.27,17z',
  ])('reads %j', (text) => expectCoordinates(text, 24.15, 121.27));

  it('keeps the signs of a pin in the south-west', () => {
    expectCoordinates('https://google.com/maps/place/X/data=!3d-33.45!4d-70.67', -33.45, -70.67);
  });
});

describe('other map apps', () => {
  it.each([
    ['https://osmand.net/map?pin=47.1,9.5', 47.1, 9.5],
    ['https://mapy.com/?x=15.2&y=50.7', 50.7, 15.2],
    ['https://mapy.com/en/turisticka?source=coor&id=15.3%2C50.8&x=15.2&y=50.7', 50.8, 15.3],
    ['https://www.waze.com/live-map/directions?to=ll.44.1,-121.3', 44.1, -121.3],
  ])('reads %s', expectCoordinates);

  it.each([
    'https://www.waze.com/live-map/directions?from=ll.25%2C121.5&to=ll.24.15%2C121.27',
    'https://www.openstreetmap.org/directions?route=25,121.5%3B24.15,121.27#map=9/24.6/121.4',
    'https://www.bing.com/maps?cp=24.6~121.4&rtp=pos.25_121.5_Home~pos.24.15_121.27_Camp',
    'https://osmand.net/map/?start=25,121.5&end=24.15,121.27&profile=car#9/24.6/121.4',
    'https://maps.apple.com/directions?source=25,121.5&destination=24.15,121.27&center=24.6,121.4',
  ])('uses the destination of the route %s', (text) => expectCoordinates(text, 24.15, 121.27));
});

describe('full Plus Codes', () => {
  it.each([
    '7QP3Q2C2+2X',
    '7qp3q2c2+2x',
    '７ＱＰ３Ｑ２Ｃ２＋２Ｘ',
    '營地在7QP3Q2C2+2X，週六見',
    'https://plus.codes/7QP3Q2C2+2X',
    'https://www.google.com/maps/place/7QP3Q2C2%2B2X/@24.2,121.3,12z',
    'https://www.google.com/maps/dir/?api=1&origin=7QQ32GJR%2B2X&destination=7QP3Q2C2%2B2X',
  ])('reads %j', (text) => expectCoordinates(text, 24.770062, 121.002437));
});

describe('refusals', () => {
  it.each([
    ['', 'empty'],
    [' \n\u3000', 'empty'],
    ['https://maps.app.goo.gl/Ab3dE9?g_st=il', 'shortLink'],
    ['goo.gl/maps/Ab3dE9', 'shortLink'],
    ['星空露營區 4.5 ★ https://maps.app.goo.gl/N24E121', 'shortLink'],
    ['https://maps.apple/p/Ab3.dE9', 'shortLink'],
    ['https://osm.org/go/5FxJ3--', 'shortLink'],
    ['https://www.google.com/maps/place/Lakeside+Camp', 'linkWithoutCoordinates'],
    ['https://maps.google.com/?cid=1234567890', 'linkWithoutCoordinates'],
    ['https://maps.google.com/?q=Route+66+101', 'linkWithoutCoordinates'],
    ['https://www.google.com/maps/dir/25.03,121.56/Camp', 'linkWithoutCoordinates'],
    ['https://yandex.com/maps/?ll=37.62,55.75', 'linkWithoutCoordinates'],
    ['geo:0,0?q=Lakeside+Camp', 'linkWithoutCoordinates'],
    ['Lakeside camp', 'unrecognized'],
    ['南投縣仁愛鄉大同村 12, 5 號', 'unrecognized'],
    ['Q2C2+2X 寶山鄉', 'shortPlusCode'],
    ['https://maps.google.com/?q=Q2C2%2B2X+Baoshan', 'shortPlusCode'],
    ['XQP3Q2C2+2X', 'unrecognized'],
    ['https://www.google.com/maps/dir/25.03,121.56/Camp/@24.6,121.4,9z', 'linkWithoutCoordinates'],
    ['https://maps.apple.com/?saddr=25,121.5&daddr=Camp&ll=24.6,121.4', 'linkWithoutCoordinates'],
    ['https://waze.com/live-map/directions?to=place.X&from=ll.25,121', 'linkWithoutCoordinates'],
    ['NaN, Infinity', 'unrecognized'],
    ['24.15', 'incomplete'],
    ['24.15,', 'incomplete'],
    ['24 09 N', 'incomplete'],
    [`24°09'18"N`, 'incomplete'],
    ['24,15,121', 'ambiguous'],
    ['24 15 121', 'ambiguous'],
    ['24 S 21', 'ambiguous'],
    ['- 45.03, 168.66', 'ambiguous'],
    ['Zone S 24.15, 121.27', 'ambiguous'],
    ['24.15, 121.27, 25.03, 121.56', 'ambiguous'],
    ['from 25.03, 121.56 to 24.15, 121.27', 'ambiguous'],
    ['121.27, 24.15', 'swapped'],
    ['https://maps.google.com/?q=121.27,24.15', 'swapped'],
    ['24.15N 21.27S', 'sameAxis'],
    ['-24.15N 121.27E', 'conflictingSign'],
    [`24°60'00"N 121°16'30"E`, 'minutesOutOfRange'],
    [`24°09'18"N 121°16'75"E`, 'minutesOutOfRange'],
    ['91N 21E', 'latitudeOutOfRange'],
    ['95, 121', 'latitudeOutOfRange'],
    ['24.15, 180.01', 'longitudeOutOfRange'],
    ['geo:24,200', 'longitudeOutOfRange'],
  ])('refuses %j as %s', (text, reason) => {
    expect(parseCoordinates(text)).toEqual({ ok: false, reason });
  });

  it('refuses a text of ellipses at the length limit', () => {
    const text = '…'.repeat(maxLocationTextLength);

    expect(parseCoordinates(text)).toEqual({ ok: false, reason: 'unrecognized' });
  });

  it('refuses text beyond the length limit', () => {
    const text = '24.15, 121.27'.padEnd(maxLocationTextLength + 1);

    expect(parseCoordinates(text)).toEqual({ ok: false, reason: 'tooLong' });
  });
});

describe('properties', () => {
  it('reads any pair in range, with a decimal point or a decimal comma', () => {
    const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 });
    fc.assert(
      fc.property(degrees(90), degrees(180), fc.constantFrom('.', ','), (lat, lon, mark) => {
        const text = [lat, lon].map((value) => (value / 1e5).toFixed(5).replace('.', mark));
        expectCoordinates(text.join(', '), lat / 1e5, lon / 1e5);
      }),
    );
  });

  it('returns coordinates in range or a reason for any text', () => {
    const fragment = fc.constantFrom(...`0179.,-°'" NSEW%@/?=`, 'geo:', 'https://', 'q=', '北緯');
    fc.assert(
      fc.property(fc.string({ unit: fragment }), (text) => {
        const result = parseCoordinates(text);
        return result.ok
          ? Math.abs(result.lat) <= 90 && Math.abs(result.lon) <= 180
          : typeof result.reason === 'string';
      }),
      { numRuns: 2000 },
    );
  });
});
