import { createTranslate } from '@/locales';
import { en } from '@/locales/en';
import { getErrorKey } from '@/locales/errorKey';
import { ja } from '@/locales/ja';

function listPlaceholders(text) {
  return [...new Set(text.match(/%\{\w+\}/g))].sort().join();
}

function listMismatchedKeys(japanese, english, path = []) {
  if (typeof japanese !== 'string') {
    return Object.keys(japanese).flatMap((key) =>
      listMismatchedKeys(japanese[key], english[key], [...path, key]),
    );
  }
  return listPlaceholders(japanese) === listPlaceholders(english.other ?? english)
    ? []
    : [path.join('.')];
}

test('each English text has the placeholders of its Japanese source', () => {
  expect(listMismatchedKeys(ja, en)).toEqual([]);
});

test.each([
  ['en', 1, '1 station'],
  ['en', 2, '2 stations'],
  ['ja', 1, '1地点'],
])('in %s, a count of %d reads "%s"', (language, count, expected) => {
  expect(createTranslate(language)('stations.stationCount', { count })).toBe(expected);
});

test('a parameter with a replacement pattern stays literal', () => {
  expect(createTranslate('en')('common.labelledValue', { label: 'Name', value: "$& $' <b>" })).toBe(
    "Name, $& $' <b>",
  );
});

test.each(['unheard_of', 'constructor'])(
  'the unknown error code %s reads as a server error',
  (code) => {
    expect(getErrorKey(code)).toBe('errors.codes.server_error');
  },
);
