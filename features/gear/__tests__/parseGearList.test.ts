import { buildGearItem } from '~/test/builders';

import { createImportRows } from '../util/gearImport';
import { parseGearList } from '../util/parseGearList';

const pegs = { name: 'Pegs', quantity: 8 };
const stove = { name: 'Stove', quantity: 1 };

describe('a table', () => {
  it('reads a LighterPack export', () => {
    const text = [
      'Item Name,Category,desc,qty,weight,unit,url,price,worn,consumable',
      '"Quilt, 20°",Sleep System,"Down,\n850 fill",1,600,gram,,0,,',
      'Socks,Clothing,,0,50,gram,,0,Worn,',
    ].join('\n');

    expect(parseGearList(text).rows).toEqual([
      { name: 'Quilt, 20°', quantity: 1, category: 'sleeping', notes: 'Down, 850 fill' },
      { name: 'Socks', quantity: 1 },
    ]);
  });

  it.each([
    ['upper-case headers', 'NAME,QTY\nPegs,8\nStove,1'],
    ['Chinese headers', '數量,品名\n８,Pegs\n,Stove'],
    ['semicolons', 'sep=;\nItem;Quantity\nPegs;8,0\nStove;1'],
    ['tabs', 'Item\tQty\nPegs\t8 pcs\nStove\t1'],
    ['a byte order mark and CRLF', '\uFEFF"Item","Qty"\r\n"Pegs","8"\r\n"Stove","1"\r\n'],
    ['a title and blank rows', 'Gear,\n,\nItem,Qty\n\nPegs,8\n,\nStove,1'],
    ['a repeated header and a total', 'Item,Qty\nPegs,8\nItem,Qty\nStove,1\nTotal,9'],
    ['an unknown name header', 'No.,Thing,Qty\n1,Pegs,8\n2,Stove,1'],
    ['Markdown', '| Item | Qty |\n|:--|--|\n| **Pegs** | 8 |\n| Stove | 1 |\n```'],
    ['no header', 'Pegs,8\nStove,1'],
  ])('reads %s', (_description, text) => {
    expect(parseGearList(text)).toEqual({ ok: true, rows: [pegs, stove] });
  });

  it.each([
    ['200', 99],
    ['a few', 1],
    ['1.5', 1],
  ])('flags the quantity "%s" and keeps it in the notes', (text, quantity) => {
    expect(parseGearList(`Item,Qty\nPegs,${text}`).rows).toEqual([
      { name: 'Pegs', quantity, notes: `× ${text}`, isAdjusted: true },
    ]);
  });

  it('names the line of an unclosed quotation mark', () => {
    expect(parseGearList('Item,Qty\nPegs,8\n"Stove,1\nTent,1')).toEqual({
      ok: false,
      reason: 'unbalancedQuote',
      lineNumber: 3,
    });
  });
});

describe('pasted lines', () => {
  it.each([
    ['營釘 x8', '營釘', 8],
    ['營釘X８', '營釘', 8],
    ['營釘＊8', '營釘', 8],
    ['1、營釘8支', '營釘', 8],
    ['2張椅子', '椅子', 2],
    ['• Pegs × 8', 'Pegs', 8],
    ['- [x] Pegs (8)', 'Pegs', 8],
    ['12) Pegs: 8', 'Pegs', 8],
    ['8x Pegs', 'Pegs', 8],
    ['8 Pegs', 'Pegs', 8],
    ['Tarp 3x3 x2', 'Tarp 3x3', 2],
  ])('reads "%s"', (line, name, quantity) => {
    expect(parseGearList(line).rows).toEqual([{ name, quantity }]);
  });

  it.each([
    'Tarp 3 x 3',
    'Tarp 3×4',
    '2 person tent',
    '4人帳',
    'Box 2',
    '1.5 L bottle',
    'Tent, green',
    '"Big" 12" pan',
    'Tent',
  ])('takes "%s" as a name', (name) => {
    expect(parseGearList(name).rows).toEqual([{ name, quantity: 1 }]);
  });

  it('takes numbers that count up as numbering', () => {
    const { rows } = parseGearList('1 Tent\n2 Stove\n3 Pegs x8');

    expect(rows.map(({ quantity }) => quantity)).toEqual([1, 1, 8]);
  });

  it('skips a title and takes a heading as the category', () => {
    expect(parseGearList('露營裝備清單\n\n【炊具】\n夾子').rows).toEqual([
      { name: '夾子', quantity: 1, category: 'kitchen' },
    ]);
  });

  it('shortens a long name and keeps it in the notes', () => {
    const name = 'a'.repeat(41);

    expect(parseGearList(name).rows).toEqual([
      { name: 'a'.repeat(40), quantity: 1, notes: name, isAdjusted: true },
    ]);
  });
});

describe('limits', () => {
  const decodeHex = (hex) => Buffer.from(hex, 'hex').toString();

  it('reads 2,000 rows', () => {
    expect(parseGearList(`Item,Qty\n${'Pegs,8\n'.repeat(2000)}`).rows).toHaveLength(2000);
  });

  it.each([
    ['2,001 rows', `Item,Qty\n${'Pegs,8\n'.repeat(2001)}`, 'tooManyRows'],
    ['2,001 lines', 'Pegs\n'.repeat(2001), 'tooManyRows'],
    ['more than 2 MB', '釘'.repeat(700_000), 'tooLarge'],
    ['a header alone', 'Item,Qty\n', 'empty'],
    ['Big5', decodeHex('c0e7b076207838'), 'notUtf8'],
    ['UTF-16', Buffer.from('Pegs,8', 'utf16le').toString(), 'notUtf8'],
    ['an Excel workbook', decodeHex('504b03041400'), 'notList'],
    ['a plan file', '{"format":"campplan"}', 'notList'],
  ])('rejects %s', (_description, text, reason) => {
    expect(parseGearList(text)).toEqual({ ok: false, reason });
  });
});

describe('createImportRows', () => {
  it('marks a name that the library has, whatever its case', () => {
    const rows = createImportRows([pegs, stove], [buildGearItem({ name: 'stove' })]);

    expect(rows.map(({ isOwned }) => isOwned)).toEqual([false, true]);
  });

  it('adds up the repeats of a name', () => {
    expect(createImportRows([pegs, pegs], [])).toMatchObject([{ quantity: 16 }]);
  });

  it.each([
    ['營釘', 'shelter'],
    ['Sleeping bag', 'sleeping'],
    ['Tent light', 'lighting'],
    ['Toothbrush', 'other'],
  ])('files "%s" under %s', (name, category) => {
    expect(createImportRows([{ name, quantity: 1 }], [])).toMatchObject([{ category }]);
  });
});

it.each([
  ['椅子兩張', { name: '椅子', quantity: 2 }],
  ['營燈 三盞', { name: '營燈', quantity: 3 }],
  ['餐具四件組', { name: '餐具四件組', quantity: 1 }],
  ['營釘十二支', { name: '營釘十二支', quantity: 1 }],
])('reads the Chinese numeral of "%s" only as a count from 1 to 10', (line, expectedRow) => {
  expect(parseGearList(line).rows).toEqual([expectedRow]);
});
