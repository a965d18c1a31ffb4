/** About what two lines of a destination tile hold. */
const FITS = 24;

const partsOf = (name: string): string[] =>
  name.split(/\s*,\s+|\s+[/–-]\s+/).filter(part => part !== '');

/** "A B C" opens with "A " and "A B ". */
const openingsOf = (label: string): string[] =>
  [...label.matchAll(/ +(?=\S)/g)].map(space =>
    label.slice(0, space.index + space[0].length),
  );

/** How many of the distinct `texts` have each piece. */
const countPieces = (
  texts: readonly string[],
  piecesOf: (text: string) => string[],
): ((piece: string) => number) => {
  const counts = new Map<string, number>();
  for (const piece of [...new Set(texts)].flatMap(piecesOf)) {
    counts.set(piece, (counts.get(piece) ?? 0) + 1);
  }
  return piece => counts.get(piece) ?? 0;
};

/**
 * A route's stop names for small places. A long name is often an address that
 * begins as its neighbours do, so it keeps only what sets it apart.
 */
export const stopLabels = (names: readonly string[]): string[] => {
  const namesWith = countPieces(names, partsOf);
  const keyParts = names.map(name => {
    const parts = partsOf(name);
    const rarest = Math.min(...parts.map(namesWith));
    return parts.find(part => namesWith(part) === rarest) ?? name;
  });
  const keyPartsWith = countPieces(keyParts, openingsOf);

  return names.map((name, index) => {
    const part = keyParts[index] ?? name;
    const [place = name] = name.split(', ');
    if (name.length <= FITS) {
      return name;
    }
    // A town alone does not say where in it.
    if (!place.includes(part)) {
      return `${part}, ${place}`;
    }
    const shared = openingsOf(part).filter(start => keyPartsWith(start) > 1);
    const longest = shared[shared.length - 1] ?? '';
    if (part.length <= FITS || longest.length < FITS / 2) {
      return part;
    }
    const cut = shared.find(start => part.length - start.length <= FITS / 2);
    return `${part.split(/[ -]/)[0]} …${part.slice((cut ?? longest).length)}`;
  });
};
