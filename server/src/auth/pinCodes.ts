import {requestPinCode, verifyPinCode} from '@farestub/core/api/phone';
import {codeKey} from '@farestub/core/text';
import {toInstant} from '@farestub/core/time';
import {and, eq, gt, sql} from 'drizzle-orm';
import {randomInt} from 'node:crypto';
import type {Deps} from '../deps';
import {HttpError, found} from '../http/errors';
import {DONE, handle} from '../http/handle';
import type {Handler} from '../http/handle';
import {requireMailer, sendMail} from '../mail/mailer';
import {pinCodeMail} from '../mail/messages';
import {admins} from '../operators/schema';
import {devices, staff} from '../people/schema';
import type {PhoneCaller} from './caller';
import {pinCodes} from './schema';
import {hashPassword, passwordMatches} from './secrets';
import {createThrottle} from './throttle';

const DIGITS = 6;
const TRIES = 5;
const LIFE_MINUTES = 15;

const mailCode = async (
  deps: Deps,
  {operatorId, deviceKey, deviceId}: PhoneCaller,
): Promise<void> => {
  const {db, clock} = deps;
  const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
  const fresh = {
    codeHash: await hashPassword(code),
    triesLeft: TRIES,
    expiresAt: toInstant(clock.now() + LIFE_MINUTES * 60_000),
  };
  await db
    .insert(pinCodes)
    .values({deviceKey, ...fresh})
    .onConflictDoUpdate({target: pinCodes.deviceKey, set: fresh});
  const phone = found(
    await db
      .select({model: devices.model, staffName: staff.name})
      .from(devices)
      .innerJoin(staff, eq(staff.id, devices.lastStaffId))
      .where(eq(devices.key, deviceKey)),
    'device',
  );
  const readers = await db
    .select({email: admins.email})
    .from(admins)
    .where(eq(admins.operatorId, operatorId));
  await sendMail(
    deps,
    pinCodeMail(
      readers.map(admin => admin.email),
      {...phone, code, deviceId, lifeMinutes: LIFE_MINUTES},
    ),
  );
};

const codeExpired = (): HttpError =>
  new HttpError(400, 'codeExpired', 'This code has expired. Ask for a new one');

const spendCode = async (
  {db, clock}: Deps,
  deviceKey: number,
  typed: string,
): Promise<void> => {
  const ofDevice = eq(pinCodes.deviceKey, deviceKey);
  const [live] = await db
    .update(pinCodes)
    .set({triesLeft: sql`${pinCodes.triesLeft} - 1`})
    .where(
      and(
        ofDevice,
        gt(pinCodes.triesLeft, 0),
        gt(pinCodes.expiresAt, toInstant(clock.now())),
      ),
    )
    .returning();
  if (!live) {
    throw codeExpired();
  }
  if (!(await passwordMatches(codeKey(typed), live.codeHash))) {
    throw new HttpError(400, 'codeWrong', 'That is not the code');
  }
  const {rowCount} = await db
    .delete(pinCodes)
    .where(and(ofDevice, eq(pinCodes.codeHash, live.codeHash)));
  if (rowCount === 0) {
    throw codeExpired();
  }
};

export const pinCodeRoutes = (deps: Deps): Handler[] => {
  const hourly = (name: string, limit: number) =>
    createThrottle(deps.db, {name, limit, windowS: 3600});
  const byDevice = hourly('pinCode', 5);
  const byOperator = hourly('pinCodeFleet', 500);
  return [
    handle(requestPinCode, async ({caller}) => {
      requireMailer(deps);
      await byDevice.take(String(caller.deviceKey));
      await byOperator.take(caller.operatorId);
      await mailCode(deps, caller);
      return {expiresInS: LIFE_MINUTES * 60};
    }),
    handle(verifyPinCode, async ({caller, body}) => {
      await spendCode(deps, caller.deviceKey, body.code);
      return DONE;
    }),
  ];
};
