import {inspect} from 'node:util';

export type Invariant =
  | 'serials are gapless'
  | 'acknowledged writes are stored'
  | 'rejected writes are not stored'
  | 'printed tickets are stored'
  | 'a ticket has at most one original'
  | 'phone matches tally'
  | 'paper matches tally'
  | 'server matches tally'
  | 'server flags match tally'
  | 'operations complete';

export class InvariantViolation extends Error {
  invariant: Invariant;

  constructor(invariant: Invariant, details: string) {
    super(`Invariant "${invariant}" violated: ${details}`);
    this.invariant = invariant;
  }
}

const isObject = (value: unknown) =>
  typeof value === 'object' && value !== null;

const findMismatch = (actual, expected): string | null => {
  if (actual === expected) {
    return null;
  }
  if (
    !isObject(actual) ||
    !isObject(expected) ||
    actual.length !== expected.length
  ) {
    return `: expected ${inspect(expected)}, got ${inspect(actual)}`;
  }
  for (const key of Object.keys(expected)) {
    const mismatch = findMismatch(actual[key], expected[key]);
    if (mismatch) {
      return `.${key}${mismatch}`;
    }
  }
  return null;
};

/** Compares recursively. Properties that only `actual` has are ignored. */
export const assertMatch = (
  invariant: Invariant,
  label: string,
  actual,
  expected,
) => {
  const mismatch = findMismatch(actual, expected);
  if (mismatch) {
    throw new InvariantViolation(invariant, label + mismatch);
  }
};

/** `interrupted`: the process ended first, so the operation may or may not have committed. */
export type Outcome<Value = unknown> =
  | {status: 'succeeded'; value: Value}
  | {status: 'rejected'; code: string}
  | {status: 'interrupted'};

/** Checks that the outcome that the app reported is consistent with `isStored`. */
export const assertOutcomeMatchesStorage = (
  label: string,
  {status}: Outcome,
  isStored: boolean,
) => {
  if (status === 'succeeded' && !isStored) {
    throw new InvariantViolation(
      'acknowledged writes are stored',
      `${label} is missing`,
    );
  }
  if (status === 'rejected' && isStored) {
    throw new InvariantViolation(
      'rejected writes are not stored',
      `${label} is stored`,
    );
  }
};
