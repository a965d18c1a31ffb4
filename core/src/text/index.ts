/** A pass number or code as compared: letter case, spaces and dashes don't count. */
export const codeKey = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\s\u200B-\u2015\u2212-]/g, '')
    .toUpperCase();

/** Text as searched: letter case and accents don't count. */
export const searchKey = (value: string): string =>
  value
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
