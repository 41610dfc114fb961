import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceKm } from '../../domain/distance.js';
import { readPlaceFile } from './readPlaceFile.js';

const HEADINGS = 'city,name,kind,lat,lng';
const read = (text, datum) => readPlaceFile(Buffer.from(text), datum);
const placesIn = (text) =>
  read(text).rows.map(({ city, name, lat, lng }) => [city, name, lat, lng]);

test('a table reads the same however a spreadsheet saves it', () => {
  const name = fc
    .string({ unit: fc.constantFrom(...'东站A,;"\'\t 1'), maxLength: 8 })
    .map((middle) => `园${middle}区`);
  const saving = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    ending: fc.constantFrom('\n', '\r\n', '\r'),
    top: fc.constantFrom('', '\ufeff', '地标一览\n', '\ufeffsep=;\n\n'),
    decimalComma: fc.boolean(),
    emptyRows: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(name, { minLength: 1 }), saving, (names, how) => {
      const lat = how.decimalComma ? '31,25' : '31.25';
      const rows = [
        ['Name', '备注', ' City ', 'kind', 'Latitude', '经度'],
        ...names.map((own) => [own, '', '上海市', 'mall', lat, '121']),
      ];
      const quote = (cell) => (/[,;"\t]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
      const gap = how.ending + (how.emptyRows ? how.delimiter.repeat(5) + how.ending : '');
      const text = how.top + rows.map((cells) => cells.map(quote).join(how.delimiter)).join(gap);
      assert.deepEqual(
        placesIn(text),
        names.map((own) => ['上海', own.replace(/\s+/g, ' '), 31.25, 121]),
      );
    }),
    { seed: 1 },
  );
});

test('GBK is read', () => {
  const [shanghai, theBund] = ['c9cfbaa3', 'cde2ccb2'].map((hex) =>
    Buffer.from(hex, 'hex').toString('latin1'),
  );
  const bytes = Buffer.from(
    `${HEADINGS}\r\n${shanghai},${theBund},sight,31.24,121.49\r\n`,
    'latin1',
  );
  assert.equal(readPlaceFile(bytes).rows[0].name, '外滩');
});

test('a fault names its row, as a spreadsheet numbers it, and its cause', () => {
  const faults = {
    '上海,外滩,sight,121.49,31.24': /^Row 4, lat "121.49": .*swapped/,
    '上海,外滩,sight,,121.49': /^Row 4, lat "": Fill/,
    '上海,外滩,sight,north,121.49': /^Row 4, lat "north": Enter a number/,
    '上海, ,sight,31.24,121.49': /^Row 4, name/,
    'Shanghia,外滩,sight,31.24,121.49': /^Row 4, city "Shanghia": .*Chinese name/,
    '上海,外滩,sight,31,24,121,49': /^Row 4: there are more cells/,
    '上海,"外滩,sight,31.24,121.49': /^Row 4: .*quot/i,
  };
  for (const [row, message] of Object.entries(faults)) {
    assert.throws(() => read(`Landmarks\n${HEADINGS}\n\n${row}`), { message }, row);
  }
  assert.throws(() => read('city,line,name,lat,lng\n'), /Row 1: the column seq is missing/);
  assert.throws(() => read(''), /no row of column names/);
  assert.throws(() => read(HEADINGS), /holds no landmarks/);
  assert.throws(() => read(HEADINGS, 'mars'), /wgs84, gcj02, bd09/);
});

test('positions from Chinese maps are converted to WGS-84', () => {
  const wgs84 = { lat: 39.9075, lng: 116.3913 };
  for (const [datum, position] of Object.entries({
    gcj02: '39.9089,116.39754',
    bd09: '39.91524,116.40391',
  })) {
    const [place] = read(`${HEADINGS}\n北京,天安门,sight,${position}`, datum).rows;
    assert.ok(distanceKm(place, wgs84) < 0.01, datum);
  }
});

const node = (id, name, lat) => ({ type: 'node', id, lat, lon: 121.4, tags: { name } });
const route = (id, name, refs) => ({
  type: 'relation',
  id,
  tags: { route: 'subway', name },
  members: [
    ...refs.map((ref) => ({ type: 'node', ref, role: 'stop' })),
    { type: 'way', ref: 9, role: '' },
  ],
});
const NODES = [node(1, '甲', 31.1), node(2, '乙', 31.2), node(3, '丙', 31.3), node(4, '丁', 31.25)];

test('an Overpass export gives one line for both directions, with its branch', () => {
  const routes = [
    route(11, '上海地铁5号线：甲 → 丙', [1, 2, 3]),
    route(12, '上海地铁5号线：丙 → 甲', [3, 2, 1]),
    route(13, '5号线（支线）', [2, 4]),
  ];
  const { kind, rows } = read(JSON.stringify({ elements: [...routes, ...NODES] }));
  assert.equal(kind, 'stations');
  assert.deepEqual(
    rows.map(({ city, line, seq, name, branch }) => [city, line, seq, name, branch].join(' ')),
    ['上海 5号线 1 甲 11', '上海 5号线 2 乙 11', '上海 5号线 3 丙 11', '上海 5号线 4 丁 13'],
  );
});

test('an Overpass export that is cut short or lacks its stops is refused', () => {
  assert.throws(() => read('{"elements": [{"type"'), /not valid JSON/);
  assert.throws(() => read(JSON.stringify({ elements: NODES, remark: 'timed out' })), /incomplete/);
  assert.throws(() => read(JSON.stringify({ elements: [route(11, '5号线', [1])] })), /Relation 11/);
});
