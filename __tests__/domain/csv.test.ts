import { parse } from 'csv-parse/sync';
import fastCheck from 'fast-check';

import { formatCsv } from '@/domain/csv';

test('a file starts with a byte order mark and ends each line with CRLF', () => {
  expect(formatCsv([['日付'], ['2026-04-01']])).toBe('\uFEFF日付\r\n2026-04-01\r\n');
});

test('negative values stay numbers and missing values are empty', () => {
  expect(formatCsv([[-3.5, null, 0, -0]])).toBe('\uFEFF-3.5,,0,0\r\n');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', ' =1+1', '\tA'])('"%s" stays text', (text) => {
  expect(formatCsv([[text]])).toBe(`\uFEFF'${text}\r\n`);
});

test('commas, quotes and line breaks survive a round trip', () => {
  const anyCell = fastCheck
    .string({ unit: fastCheck.constantFrom(...'a圃,"\r\n ') })
    .map((text) => `A${text}`);
  fastCheck.assert(
    fastCheck.property(fastCheck.array(fastCheck.tuple(anyCell, anyCell)), (rows) => {
      expect(parse(formatCsv(rows).slice(1), { record_delimiter: '\r\n' })).toEqual(rows);
    }),
    { seed: 1 },
  );
});
