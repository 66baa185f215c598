import { encode } from 'pluscodes';

import { createFakeGazetteer } from '~/dev/fakes/fakeGazetteer';
import { buildPlan } from '~/test/builders';

import { getEarlierSites, searchEarlierSites } from '../earlierSites';
import { parseLocationQuery, searchTowns } from '../locationSearch';
import { parseCoordinates } from '../parseCoordinates';

let indexText;

beforeAll(async () => {
  indexText = await createFakeGazetteer().readIndex();
});

function searchLocations(text) {
  return searchTowns(indexText, parseLocationQuery(text), 'en').map(({ location }) => location);
}

function getExactLocation(fullCode) {
  const { lat, lon } = parseCoordinates(fullCode);
  return { lat, lon };
}

describe('a short Plus Code', () => {
  it.each([
    ['Q2C2+2X 寶山鄉 新竹縣', '7QP3Q2C2+2X'],
    ['新竹縣寶山鄉q2c2+2x', '7QP3Q2C2+2X'],
    ['Q2C2+2XR Baoshan Township, Hsinchu County', '7QP3Q2C2+2XR'],
    ['https://maps.google.com/?q=Q2C2%2B2X+%E5%AF%B6%E5%B1%B1%E9%84%89', '7QP3Q2C2+2X'],
    ['https://plus.codes/Q2C2+2X,寶山鄉', '7QP3Q2C2+2X'],
    ['9FGH+V8 Estes Park, Colorado, USA', '85GP9FGH+V8'],
  ])('in %j is the exact position %s', (text, fullCode) => {
    expect(searchLocations(text)).toEqual([getExactLocation(fullCode)]);
  });

  it('may lie across a whole degree from its town', () => {
    const fullCode = encode({ latitude: 24.74, longitude: 120.97 });

    expect(searchLocations(`${fullCode.slice(4)} 寶山鄉`)).toEqual([getExactLocation(fullCode)]);
  });

  it('has no result without a town', () => {
    expect(searchLocations('Q2C2+2X')).toEqual([]);
  });
});

describe('a message with a link', () => {
  it.each([
    '星空露營區\n266宜蘭縣三星鄉某某路 1 號\nhttps://maps.app.goo.gl/Ab3dE9',
    'https://maps.apple.com/?address=宜蘭縣三星鄉',
    '三星鄉某某路 1 號 https://maps.app.goo.gl/Ab3dE9',
    'https://www.google.com/maps/dir/台北市大安區/宜蘭縣三星鄉/@24.9,121.4,10z',
  ])('uses the address in %j', (text) => {
    expect(searchLocations(text)).toMatchObject([
      { placeName: '宜蘭縣三星鄉', isLocationApproximate: true },
    ]);
  });

  it('uses an address with a state’s code', () => {
    expect(searchLocations('Site 14, Bend, OR 97701 https://maps.app.goo.gl/Ab3dE9')).toMatchObject(
      [{ placeName: 'Bend, Oregon' }],
    );
  });

  it.each([
    'Nice spot for the weekend',
    'Nice spot for us',
    'See you at the campsite',
    'Hope you can',
    'Bring wood or coal',
    '成功訂到了！',
  ])('does not take a word of %j for a town', (text) => {
    expect(searchLocations(`${text} https://maps.app.goo.gl/Ab3dE9`)).toEqual([]);
  });

  it.each([
    ['Here (https://maps.app.goo.gl/Ab3dE9).', 'https://maps.app.goo.gl/Ab3dE9'],
    ['在這https://maps.app.goo.gl/Ab3dE9，週六見', 'https://maps.app.goo.gl/Ab3dE9'],
    ['goo.gl/maps/Ab3dE9', 'https://goo.gl/maps/Ab3dE9'],
    ['file://photos/site', null],
  ])('offers to open the web page of %j', (text, expectedUrl) => {
    expect(parseLocationQuery(text).url).toBe(expectedUrl);
  });
});

it('searches an address whose street has a compass letter', () => {
  expect(searchLocations('100 E 5th St, Austin, TX')).toMatchObject([
    { placeName: 'Austin, Texas' },
  ]);
});

it('searches a message that gives a temperature in degrees', () => {
  expect(searchLocations('晚上 18度 新竹縣五峰鄉桃山村')).toMatchObject([
    { placeName: '新竹縣五峰鄉' },
  ]);
});

it.each(['', '24.15, 121.27', '24.15', '24 09 N', 'Zone S 24.15, 121.27', '北緯24度'])(
  'does not search for %j',
  (text) => {
    expect(parseLocationQuery(text)).toBeNull();
  },
);

describe('earlier sites', () => {
  function searchNames(plans, text) {
    return searchEarlierSites(getEarlierSites(plans.map(buildPlan)), text).map(({ name }) => name);
  }

  it('lists a site once, however many plans it has', () => {
    expect(searchNames([{ siteName: 'Pines' }, { siteName: 'Pines' }], '')).toEqual(['Pines']);
  });

  it('leaves out a plan without a location', () => {
    expect(searchNames([{ siteName: 'Pines', lat: null, lon: null }], 'pines')).toEqual([]);
  });

  it('finds a site by its town', () => {
    const plans = [{ siteName: 'Pines' }, { siteName: 'Lido', placeName: 'Zürich, Zurich' }];

    expect(searchNames(plans, 'zur')).toEqual(['Lido']);
  });
});
