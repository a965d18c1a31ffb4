import {parseDegrees, splitCoordinatePair} from '.';

test.each([
  ['-14.5995', 'lat', -14.5995],
  [' 14.5995° N ', 'lat', 14.5995],
  ['+14.5995 N', 'lat', 14.5995],
  ['१४.५ N', 'lat', 14.5],
  ['s 14,5995', 'lat', -14.5995],
  ['120.9842E', 'lng', 120.9842],
  ['99.1332° W', 'lng', -99.1332],
])('parses "%s" as %s %d', (text, axis, expected) => {
  expect(parseDegrees(text, axis)).toBe(expected);
});

test.each(['120.9842° E', '-14.5995 S', 'N 14.5995 S', 'north'])(
  'refuses "%s" as a latitude',
  text => {
    expect(() => parseDegrees(text, 'lat')).toThrow(text);
  },
);

test.each([
  ['14.5995, 120.9842', '14.5995', '120.9842'],
  ['(19.4326,-99.1332)', '19.4326', '-99.1332'],
  ['19,4326, -99,1332', '19,4326', '-99,1332'],
  ['19.4326° N, 99.1332° W\n', '19.4326° N', '99.1332° W'],
])('splits the pair %j', (text, lat, lng) => {
  expect(splitCoordinatePair(text)).toEqual({lat, lng});
});

test('a number with a decimal comma is not a pair', () => {
  expect(splitCoordinatePair('14,5995')).toBeNull();
});
