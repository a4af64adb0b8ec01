import {BUTTON_COLORS} from '../../src/components/Button';
import {
  characterColors,
  darkColors,
  lightColors,
  type ColorName,
} from '../../src/theme/colors';

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_RATIO = 4.5;
const MIN_GRAPHIC_RATIO = 3;

type Usage = {foregrounds: ColorName[]; surfaces: ColorName[]};

const BACKGROUNDS: ColorName[] = ['backgroundStart', 'backgroundEnd', 'sheet'];
const BANNER_FILLS: ColorName[] = ['card', 'warningSurface'];

const TEXT_USAGES: Usage[] = [
  {
    foregrounds: ['text', 'secondaryText', 'loss', 'runner'],
    surfaces: BACKGROUNDS,
  },
  {
    foregrounds: ['text', 'secondaryText', 'win', 'loss', 'warning'],
    surfaces: ['card'],
  },
  {foregrounds: ['text', 'secondaryText', 'win', 'loss'], surfaces: ['tint']},
  {foregrounds: ['text', 'secondaryText', 'primary'], surfaces: BANNER_FILLS},
  {foregrounds: ['text'], surfaces: ['track', 'tabBar']},
  {foregrounds: ['onFill'], surfaces: ['winFill', 'dangerFill', 'activeDay']},
  {foregrounds: ['onHeroSecondary', 'band20', 'band10'], surfaces: ['hero']},
  {
    foregrounds: ['onHero', 'band30'],
    surfaces: ['hero', 'heroHighlight', 'lossHero', 'lossHeroHighlight'],
  },
  // A button without a fill can stand on any surface.
  ...Object.values(BUTTON_COLORS).map(button => ({
    foregrounds: [button.text],
    surfaces:
      'fill' in button ? [button.fill] : [...BACKGROUNDS, ...BANNER_FILLS],
  })),
];

const GRAPHIC_USAGES: Usage[] = [
  {foregrounds: ['runner', 'shadow', 'primary'], surfaces: ['card', 'tint']},
  {foregrounds: ['heroRunner', 'heroShadow'], surfaces: ['hero']},
  {foregrounds: ['hero'], surfaces: ['tabHighlight', 'heroShadow', 'medal']},
  {foregrounds: ['warning'], surfaces: ['warningSurface']},
];

function getRelativeLuminance(color: string) {
  if (!/^#[0-9A-F]{6}$/i.test(color)) {
    throw new Error(`color must be an opaque #RRGGBB value: ${color}`);
  }
  const [red, green, blue] = [1, 3, 5].map(index => {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
  ['#FF0000', '#FFFFFF', 4],
])('the contrast ratio of %s and %s is %d', (first, second, expectedRatio) => {
  expect(getContrastRatio(first, second)).toBeCloseTo(expectedRatio);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s appearance', (_, colors) => {
  function findPairsBelow(minRatio: number, usages: Usage[]) {
    return usages
      .flatMap(({foregrounds, surfaces}) =>
        foregrounds.flatMap(foreground =>
          surfaces.map(surface => ({
            foreground,
            surface,
            ratio: getContrastRatio(colors[foreground], colors[surface]),
          })),
        ),
      )
      .filter(({ratio}) => ratio < minRatio);
  }

  test('text has a contrast of at least 4.5:1 on each of its surfaces', () => {
    expect(findPairsBelow(MIN_TEXT_RATIO, TEXT_USAGES)).toEqual([]);
  });

  test('icons, routes and markers have a contrast of at least 3:1', () => {
    expect(findPairsBelow(MIN_GRAPHIC_RATIO, GRAPHIC_USAGES)).toEqual([]);
  });

  test.each(Object.entries(characterColors))(
    'the %s icon has a contrast of at least 3:1 on its avatar',
    (_character, fill) => {
      expect(getContrastRatio(colors.onFill, fill)).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_RATIO,
      );
    },
  );
});
