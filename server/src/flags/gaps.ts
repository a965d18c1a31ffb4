import {and, eq, sql} from 'drizzle-orm';
import type {Queryable} from '../db/connect';
import {together} from '../db/pipeline';
import {tickets} from '../sync/schema';
import type {Sender} from '../sync/types';
import {flags} from './schema';
import {clearFlags, raiseFlags} from './store';
import type {NewFlag} from './store';

const MAX_GAPS = 100;

type Gap = {first: number; last: number};

const latestGaps = async (tx: Queryable, deviceKey: number): Promise<Gap[]> => {
  const {rows} = await tx.execute<Gap>(sql`
    select below + 1 as first, serial - 1 as last
    from (
      select serial, lead(serial) over (order by serial desc) as below
      from ${tickets} where device_key = ${deviceKey}
    ) as pair
    where below < serial - 1
    order by serial desc
    limit ${MAX_GAPS}`);
  return rows;
};

const flagOf = ({operatorId, deviceId}: Sender, gap: Gap): NewFlag => {
  const {first, last} = gap;
  const serials =
    first === last ? `serial ${first}` : `serials ${first} to ${last}`;
  return {
    operatorId,
    kind: 'serialGap',
    cause: `${deviceId} ${first} ${last}`,
    message: `Phone ${deviceId} has nothing more to send, but ${serials} never arrived. Look on the phone for refused records, or for sales made while it was not linked.`,
    details: gap,
    deviceId,
  };
};

/** Makes a device's gap flags match its tickets. What is left of a settled gap stays settled. */
export const checkGaps = async (
  tx: Queryable,
  sender: Sender,
): Promise<void> => {
  const [gaps, flagged] = await together([
    latestGaps(tx, sender.deviceKey),
    tx
      .select()
      .from(flags)
      .where(
        and(
          eq(flags.operatorId, sender.operatorId),
          eq(flags.kind, 'serialGap'),
          eq(flags.deviceId, sender.deviceId),
        ),
      ),
  ]);
  const isSettled = ({first, last}: Gap): boolean =>
    flagged.some(
      ({settled, details}) =>
        settled &&
        Number(details.first) <= first &&
        last <= Number(details.last),
    );
  const due = gaps
    .filter(gap => !isSettled(gap))
    .map(gap => flagOf(sender, gap));
  const lookedDownTo = gaps[MAX_GAPS - 1]?.first ?? 0;
  await clearFlags(
    tx,
    flagged.filter(
      ({cause, details}) =>
        Number(details.last) >= lookedDownTo &&
        !due.some(flag => flag.cause === cause),
    ),
  );
  await raiseFlags(tx, due);
};
