import {TONES, darkColors, lightColors} from './colors';

const luminance = (hex: string) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0.05);

const contrast = (a: string, b: string) =>
  Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

const PAIRS = [
  ...Object.values(TONES).flatMap(({ink, tint}) =>
    [tint, 'page', 'groupedPage', 'card'].flatMap(ground => [
      [ink, ground],
      ['text', ground],
    ]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('all %s text has a contrast of 4.5 or more', (_, colors) => {
  expect(
    PAIRS.filter(
      ([ink, ground]) => !(contrast(colors[ink], colors[ground]) >= 4.5),
    ),
  ).toEqual([]);
});
