import isEqual from 'fast-deep-equal';

export const changedFields = <Values extends object>(
  before: Values,
  after: Values,
): (keyof Values)[] =>
  (Object.keys(before) as (keyof Values)[]).filter(
    field => !isEqual(before[field], after[field]),
  );

export interface Rebased<Values> {
  values: Values;
  /** The fields that the other person changed. */
  theirs: (keyof Values)[];
  /** Those of `theirs` that `values` holds something else for. */
  overruled: (keyof Values)[];
}

/** Two people edited `base`. Lays the fields changed in `mine` over `latest`, the other's. */
export const rebase = <Values extends object>(
  base: Values,
  mine: Values,
  latest: Values,
): Rebased<Values> => {
  const values = {...latest};
  for (const field of changedFields(base, mine)) {
    values[field] = mine[field];
  }
  const theirs = changedFields(base, latest);
  const differing = changedFields(latest, values);
  return {
    values,
    theirs,
    overruled: theirs.filter(field => differing.includes(field)),
  };
};
