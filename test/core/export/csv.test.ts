import fc from 'fast-check';
import Papa from 'papaparse';

import {formatCsvHeader, formatCsvRows} from '../../../core/export/csv';
import {writeLevelsCsv} from '../../../core/export/levelsCsv';

const parseCsv = text => Papa.parse(text, {delimiter: ',', newline: '\r\n', skipEmptyLines: true}).data;

test.each(['=1+1', '+44 20', '-2', '@SUM(A1)', '\t=1', '  =1', '=HYPERLINK("x")\nsecond line', '＝1+1'])(
  '%j stays text in a spreadsheet',
  note => {
    expect(parseCsv(formatCsvRows([[note, -3.5]]))).toEqual([[`'${note}`, '-3.5']]);
  },
);

test('any other text survives a round trip across concatenated batches', () => {
  const characterArbitrary = fc.constantFrom(',', '"', '\n', '\r\n', ' ', '=', '쿵', '😡');
  const textArbitrary = fc.string({unit: characterArbitrary}).map(text => `a${text}`);
  const property = fc.property(fc.array(fc.tuple(textArbitrary, textArbitrary)), rows => {
    const csv = formatCsvHeader(['note', 'room']) + formatCsvRows(rows.slice(0, 2)) + formatCsvRows(rows.slice(2));
    expect(csv[0]).toBe('\uFEFF');
    expect(parseCsv(csv)).toEqual([['note', 'room'], ...rows]);
  });
  fc.assert(property, {seed: 1});
});

test('level rows carry the local time of each second, across midnight', async () => {
  const startedAt = Date.parse('2026-03-01T23:58:57.600-03:30');
  const [laeq, lafmax, lceq] = [400, 1005, 599].map(tenths => new Int16Array(130).fill(tenths));
  let csv = '';
  await writeLevelsCsv({startedAt, utcOffsetMinutes: -210}, {laeq, lafmax, lceq}, async text => void (csv += text));

  const [header, ...rows] = parseCsv(csv);
  expect(header).toEqual(['time', 'elapsedSec', 'laeqDb', 'lafmaxDb', 'lceqDb']);
  expect(rows[63]).toEqual(['2026-03-02T00:00:00-03:30', '63', '40.0', '100.5', '59.9']);
  expect(rows.map(([time]) => Date.parse(time))).toEqual(
    Array.from(laeq, (_, index) => startedAt - 600 + index * 1000),
  );
});
