/** Approximate character capacity of two lines of a destination tile. */
export const SHORT_LABEL_LENGTH = 24;

const SEGMENT_SEPARATOR = /\s+(?:[/–-]|near|cor\.?|corner)\s+/;
const INTERSECTION_SUFFIX = /\s+intersection$/i;

interface StopAddress {
  /** The streets and landmarks before the first comma. */
  segments: string[];
  /** The text between the first and second commas, usually a town. */
  locality: string;
}

const parseAddress = (name: string): StopAddress => {
  const [location = '', locality = ''] = name.split(/\s*,(?:\s+|$)/);
  const segments = location.split(SEGMENT_SEPARATOR);
  return {
    segments:
      segments.length > 1
        ? segments.map(segment => segment.replace(INTERSECTION_SUFFIX, ''))
        : segments,
    locality,
  };
};

const countOccurrences = (values: string[]): Map<string, number> => {
  const counts = new Map<string, number>();
  for (const value of values) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
};

/** Puts the least frequent segment first, and drops the others if it is unique and they do not fit. */
const formatLocation = (
  segments: string[],
  segmentCounts: Map<string, number>,
): string => {
  const getCount = (segment: string): number => segmentCounts.get(segment) ?? 0;
  const sorted = [...segments].sort((a, b) => getCount(a) - getCount(b));
  const [leastFrequent = ''] = sorted;
  const joined = sorted.join(' / ');
  return joined.length > SHORT_LABEL_LENGTH && getCount(leastFrequent) === 1
    ? leastFrequent
    : joined;
};

/**
 * Returns a short label for each of a route's stop `names`. A long name is
 * usually an address that shares its street and town with adjacent stops, so
 * its label starts with the segment that distinguishes it.
 */
export const createStopLabels = (names: readonly string[]): string[] => {
  const addresses = [...new Set(names)].map(parseAddress);
  const segmentCounts = countOccurrences(
    addresses.flatMap(({segments}) => segments),
  );
  const locationCounts = countOccurrences(
    addresses.map(({segments}) => formatLocation(segments, segmentCounts)),
  );

  return names.map(name => {
    if (name.length <= SHORT_LABEL_LENGTH) {
      return name;
    }
    const {segments, locality} = parseAddress(name);
    const location = formatLocation(segments, segmentCounts);
    const isAmbiguous = locationCounts.get(location) !== 1;
    return isAmbiguous && locality ? `${location}, ${locality}` : location;
  });
};
