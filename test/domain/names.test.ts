import {
  getNameLength,
  normalizeName,
  truncateName,
} from '../../src/domain/names';

describe.each(['🔥', '🏃🏽‍♀️', '🇩🇪', 'e\u0301'])(
  'the grapheme cluster %s',
  cluster => {
    test('counts as one character', () => {
      expect(getNameLength(cluster)).toBe(1);
    });

    test('is kept whole as the 30th character', () => {
      const name = 'a'.repeat(29) + cluster;
      expect(truncateName(`${name}b`)).toBe(name);
    });

    test('is removed whole as the 31st character', () => {
      expect(truncateName('a'.repeat(30) + cluster)).toBe('a'.repeat(30));
    });
  },
);

describe('normalizeName', () => {
  test('trims and collapses whitespace', () => {
    expect(normalizeName('  Hill\n\tloop ')).toBe('Hill loop');
  });

  test.each(['', ' \n\u00a0'])('returns null for %j', text => {
    expect(normalizeName(text)).toBeNull();
  });

  test('leaves no trailing space after truncation', () => {
    expect(normalizeName(`${'a'.repeat(29)} b`)).toBe('a'.repeat(29));
  });
});

test('a name of only zero-width characters is empty', () => {
  expect(normalizeName('\u200b \u2060')).toBeNull();
});
