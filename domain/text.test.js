import { describe, expect, test } from 'vitest';

import {
  countCharacters,
  isSameName,
  matchesSearchQuery,
  nameSchema,
  normalizeLine,
  normalizeText,
  sanitizeText,
} from './text.js';

describe('sanitizeText', () => {
  test.each([
    ['U+0000', '\u0000'],
    ['U+0003', '\u0003'],
    ['U+007F', '\u007F'],
    ['U+009F', '\u009F'],
    ['a lone high surrogate', '\uD83D'],
    ['a lone low surrogate', '\uDD25'],
  ])('removes %s', (_, character) => {
    expect(sanitizeText(`oil${character} leak`)).toBe('oil leak');
  });

  test.each([
    ['CR LF', '\r\n'],
    ['CR', '\r'],
    ['a vertical tab', '\v'],
    ['U+2028', '\u2028'],
  ])('converts %s to one line feed', (_, lineBreak) => {
    expect(sanitizeText(`one${lineBreak}two`)).toBe('one\ntwo');
  });

  test('keeps tabs, outer spaces and emoji', () => {
    expect(sanitizeText(' hot\t🔥 ')).toBe(' hot\t🔥 ');
  });
});

describe('normalizeText', () => {
  test('trims the ends and keeps inner line breaks', () => {
    expect(normalizeText('\n one\n\ntwo ')).toBe('one\n\ntwo');
  });

  test('composes accents', () => {
    expect(normalizeText('Almace\u0301n')).toBe('Almac\u00E9n');
  });

  test.each(['', '\u0001'])(
    'does not sort a long run of combining marks joined by %j',
    (joiner) => {
      const marks = Array(50).fill('\u0301\u0316');

      expect(normalizeText(`a${marks.join(joiner)}`)).toBe(`a${marks.join('')}`);
    },
  );

  test.each([
    ['an emoji sequence', '👩\u200D🔧'],
    ['a Persian word', 'می\u200Cشود'],
    ['right-to-left text', 'B-12\u200F شير'],
  ])('keeps the invisible characters of %s', (_, text) => {
    expect(normalizeText(text)).toBe(text);
  });

  test('empties text that has no visible character', () => {
    expect(normalizeText('\u200B \u200D\n\u00AD')).toBe('');
  });
});

describe('normalizeLine', () => {
  test('replaces each run of whitespace with one space', () => {
    expect(normalizeLine(' Plant \n\t North\u00A0')).toBe('Plant North');
  });

  test('removes zero-width spaces and direction marks', () => {
    expect(normalizeLine('\u202APlant\u200B North\u202C')).toBe('Plant North');
  });
});

test('countCharacters counts an emoji once', () => {
  expect(countCharacters('a🔥')).toBe(2);
});

describe('nameSchema', () => {
  test('keeps accents and punctuation', () => {
    expect(nameSchema.parse('Almacén Nº 2 / Łódź')).toBe('Almacén Nº 2 / Łódź');
  });

  test.each([1, 80])('accepts %i code points', (length) => {
    expect(nameSchema.safeParse('🔥'.repeat(length)).success).toBe(true);
  });

  test('rejects 81 characters', () => {
    expect(() => nameSchema.parse('a'.repeat(81))).toThrow('validation.tooLong');
  });

  test.each([
    ['nothing', ''],
    ['spaces', '   '],
    ['control characters', '\u0000\u0003'],
    ['a zero-width space', '\u200B'],
    ['a zero-width joiner', '\u200D'],
  ])('rejects a name of %s', (_, name) => {
    expect(() => nameSchema.parse(name)).toThrow('validation.required');
  });
});

describe('isSameName', () => {
  test('ignores case and outer spaces', () => {
    expect(isSameName(' plant NORTH ', 'Plant North')).toBe(true);
  });

  test('ignores the style of an apostrophe', () => {
    expect(isSameName('Operator’s cab', "Operator's cab")).toBe(true);
  });

  test('distinguishes accents', () => {
    expect(isSameName('Peña', 'Pena')).toBe(false);
  });
});

describe('matchesSearchQuery', () => {
  test.each(['ALMACEN', 'lodz', 'łódź alm', '  '])('matches the query %j', (query) => {
    expect(matchesSearchQuery('Almacén Nº 2 / Łódź', query)).toBe(true);
  });

  test.each(['nunez', 'NÚÑEZ', 'Nu\u0301n\u0303ez', 'aguero', 'ánA'])(
    'matches a Spanish name with the query %j',
    (query) => {
      expect(matchesSearchQuery('Ana Núñez Agüero', query)).toBe(true);
    },
  );

  test.each([
    ['Operator’s cab', "operator's"],
    ["Operator's cab", 'operator’s'],
    ['2" pipe', '2” pipe'],
  ])('matches %s with the quote style of %s', (text, query) => {
    expect(matchesSearchQuery(text, query)).toBe(true);
  });

  test('needs every word of the query', () => {
    expect(matchesSearchQuery('Plant North', 'plant south')).toBe(false);
  });
});
