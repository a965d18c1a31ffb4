import type {Queryable} from '../db/connect';
import {clearFlags, raiseFlags} from '../flags/store';
import type {NewFlag} from '../flags/store';

/** A flag, and whether its cause is there now. */
export type Check = Omit<NewFlag, 'operatorId'> & {fails: boolean};

export const applyChecks = async (
  tx: Queryable,
  operatorId: string,
  checks: readonly Check[],
): Promise<void> => {
  const flagsThat = (fail: boolean): NewFlag[] =>
    checks.flatMap(({fails, ...flag}) =>
      fails === fail ? [{...flag, operatorId}] : [],
    );
  await clearFlags(tx, flagsThat(false));
  await raiseFlags(tx, flagsThat(true));
};
