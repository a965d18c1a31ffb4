// The digit zero in Arabic, Persian, Devanagari, Bengali, Thai and Burmese.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

/** Replaces the digits that a localized keypad types with 0-9. */
export const toAsciiDigits = (text: string): string =>
  text.replace(/[\u0660-\u1049]/g, character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(
      start => codePoint >= start && codePoint <= start + 9,
    );
    return zero === undefined ? character : String(codePoint - zero);
  });

/** A pass number or code as compared: letter case, spaces and dashes don't count. */
export const codeKey = (typed: string): string =>
  toAsciiDigits(typed)
    .normalize('NFKC')
    .replace(/[\s\u200B-\u2015\u2212-]/g, '')
    .toUpperCase();

/** Text as searched: letter case and accents don't count. */
export const searchKey = (value: string): string =>
  toAsciiDigits(value)
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();

/** Indexes `items` once. The search keeps those that hold every word typed. */
export const createSearch = <Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): ((query: string) => Item[]) => {
  const indexed = items.map(item => ({item, key: searchKey(textOf(item))}));
  return query => {
    const words = searchKey(query).split(/\s+/);
    return indexed
      .filter(({key}) => words.every(word => key.includes(word)))
      .map(({item}) => item);
  };
};

/** Sorts as people count, R2 before R10, without `localeCompare`, which is slow under Hermes. */
export const sortNaturally = <Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): Item[] =>
  items
    .map(item => ({
      item,
      key: searchKey(textOf(item)).replace(/\d+/g, digits =>
        digits.padStart(12, '0'),
      ),
    }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({item}) => item);
