import {fitPlaces, spacedOut} from './projection';

const BOX = {width: 400, height: 300, margin: 50};

it('fills the box with north up, and gives a round scale', () => {
  const south = {lat: 14.5, lng: 121};
  const north = {lat: 14.6, lng: 121};
  const {pointOf, scaleBar} = fitPlaces([south, north], BOX);
  expect(pointOf(north).y).toBeCloseTo(50);
  expect(pointOf(south).y).toBeCloseTo(250);
  expect(scaleBar.metres).toBe(5000);
  expect(scaleBar.pixels).toBeCloseTo(89.8, 1);
});

it('centres a bus that never moved', () => {
  const depot = {lat: 60, lng: 25};
  expect(fitPlaces([depot, depot], BOX).pointOf(depot)).toEqual({
    x: 200,
    y: 150,
  });
});

it('keeps east on the right across the 180th meridian', () => {
  const west = {lat: -16.8, lng: 179.99};
  const east = {lat: -16.8, lng: -179.99};
  expect(fitPlaces([west, east], BOX).pointOf(east).x).toBeCloseTo(350);
});

it('drops the points that would overlap an earlier one', () => {
  const points = [0, 10, 25, 5].map(x => ({x, y: 0}));
  expect(spacedOut(points, 20).map(({x}) => x)).toEqual([0, 25]);
});
