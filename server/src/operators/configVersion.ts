import {eq, sql} from 'drizzle-orm';
import type {Queryable} from '../db/connect';
import {found} from '../http/errors';
import {operators} from './schema';

export interface ConfigEdit {
  tx: Queryable;
  operatorId: string;
  /** Raises the `configVersion`, once however often it is called. */
  newVersion(): Promise<number>;
}

/**
 * Runs one edit of an operator's configuration in a transaction. Edits take
 * turns, so versions become visible in order and no phone skips a change.
 */
export const editConfig = <Result>(
  db: Queryable,
  operatorId: string,
  edit: (editing: ConfigEdit) => Promise<Result>,
): Promise<Result> =>
  db.transaction(async tx => {
    const isOperator = eq(operators.id, operatorId);
    const {current} = found(
      await tx
        .select({current: operators.configVersion})
        .from(operators)
        .where(isOperator)
        .for('no key update'),
      'operator',
    );
    const configVersion = current + 1;
    return edit({
      tx,
      operatorId,
      async newVersion() {
        await tx.update(operators).set({configVersion}).where(isOperator);
        return configVersion;
      },
    });
  });

/** Makes phones pull the profile. Call it in the transaction that changes it. */
export const profileChanged = async (
  tx: Queryable,
  operatorId: string,
): Promise<void> => {
  const next = sql`${operators.configVersion} + 1`;
  await tx
    .update(operators)
    .set({configVersion: next, profileVersion: next})
    .where(eq(operators.id, operatorId));
};
