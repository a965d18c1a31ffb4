export interface Place {
  lat: number;
  lng: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Projection {
  pointOf: (place: Place) => Point;
  /** A round distance, and its length on the drawing. */
  scaleBar: {metres: number; pixels: number};
}

const METRES_PER_DEGREE = 111_320;
const SMALLEST_SPAN_M = 400;
const LONGEST_BAR_PX = 100;

const extent = (values: number[]): {middle: number; span: number} => {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return {
    middle: (least + most) / 2,
    span: Math.max(most - least, SMALLEST_SPAN_M),
  };
};

const roundDown = (metres: number): number => {
  const power = 10 ** Math.floor(Math.log10(metres));
  return power * ([5, 2].find(step => step * power <= metres) ?? 1);
};

/** Fits places into a box, north up. The earth is flat enough over one bus route. */
export const fitPlaces = (
  places: readonly [Place, ...Place[]],
  {width, height, margin}: {width: number; height: number; margin: number},
): Projection => {
  const [origin] = places;
  const narrowing = Math.cos((origin.lat * Math.PI) / 180);
  const metresOf = ({lat, lng}: Place): Point => ({
    // Measured the short way round, for a route that crosses the 180th meridian.
    x: (((lng - origin.lng + 540) % 360) - 180) * narrowing * METRES_PER_DEGREE,
    y: (origin.lat - lat) * METRES_PER_DEGREE,
  });
  const points = places.map(metresOf);
  const across = extent(points.map(point => point.x));
  const down = extent(points.map(point => point.y));
  const pixelsPerMetre = Math.min(
    (width - 2 * margin) / across.span,
    (height - 2 * margin) / down.span,
  );
  const metres = roundDown(LONGEST_BAR_PX / pixelsPerMetre);

  return {
    pointOf: place => {
      const {x, y} = metresOf(place);
      return {
        x: width / 2 + (x - across.middle) * pixelsPerMetre,
        y: height / 2 + (y - down.middle) * pixelsPerMetre,
      };
    },
    scaleBar: {metres, pixels: metres * pixelsPerMetre},
  };
};

/** Those of `points` that lie at least `gap` from every one kept before them. */
export const spacedOut = <Item extends Point>(
  points: Item[],
  gap: number,
): Item[] => {
  const kept: Item[] = [];
  for (const point of points) {
    if (kept.every(({x, y}) => Math.hypot(x - point.x, y - point.y) >= gap)) {
      kept.push(point);
    }
  }
  return kept;
};
