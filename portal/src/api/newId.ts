/** An id for a new record. `crypto.randomUUID` is missing over plain HTTP. */
export const newId = (): string =>
  Array.from(crypto.getRandomValues(new BigUint64Array(2)), half =>
    half.toString(36),
  ).join('');
