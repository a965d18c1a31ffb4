import {paymentCallback} from '@farestub/core/api/payments';
import type {MerchantSetup} from '@farestub/core/api/payments';
import {checkMerchantQr, readMerchantQr} from '@farestub/core/paymentQr';
import {isRefusal} from '@farestub/core/refusal';
import type {Refusal} from '@farestub/core/refusal';
import {eq} from 'drizzle-orm';
import {randomBytes} from 'node:crypto';
import type {Queryable} from '../db/connect';
import type {Deps} from '../deps';
import {HttpError} from '../http/errors';
import {currentSettings} from '../network/history';
import {profileChanged} from '../operators/configVersion';
import {merchants} from './schema';

const newCallbackSecret = (): string =>
  `whsec_${randomBytes(32).toString('base64')}`;

export const walletNotSetUp = (): HttpError =>
  new HttpError(409, 'walletNotSetUp', 'No merchant QR has been entered');

export const merchantOf = async (
  db: Queryable,
  operatorId: string,
): Promise<typeof merchants.$inferSelect | undefined> =>
  (
    await db
      .select()
      .from(merchants)
      .where(eq(merchants.operatorId, operatorId))
  )[0];

export const walletAvailable = async (
  db: Queryable,
  operatorId: string,
): Promise<boolean> => Boolean((await merchantOf(db, operatorId))?.qrText);

const problemWith = async (
  db: Queryable,
  operatorId: string,
  qrText: string,
): Promise<Refusal | null> => {
  const {settings} = await currentSettings(db, operatorId);
  try {
    checkMerchantQr(qrText, settings.currency);
    return null;
  } catch (error) {
    if (isRefusal(error)) {
      return error;
    }
    throw error;
  }
};

export const getCallbackUrl = (baseUrl: string, operatorId: string): string =>
  baseUrl + paymentCallback.path.replace(':operatorId', operatorId);

export const showSetup = async (
  {db, settings}: Deps,
  operatorId: string,
  callbackSecret: string | null = null,
): Promise<MerchantSetup> => {
  const {qrText} = (await merchantOf(db, operatorId)) ?? {};
  return {
    merchant: qrText
      ? {
          ...readMerchantQr(qrText),
          qrText,
          problem: (await problemWith(db, operatorId, qrText))?.message ?? null,
        }
      : null,
    callbackUrl: getCallbackUrl(settings.publicUrl, operatorId),
    callbackSecret,
  };
};

/** Returns the callback's secret if this made it. */
export const saveMerchantQr = async (
  db: Queryable,
  operatorId: string,
  qrText: string,
): Promise<string | null> => {
  const problem = await problemWith(db, operatorId, qrText);
  if (problem) {
    const {code, message} = problem;
    throw new HttpError(422, code, message, {
      fields: [{path: 'qrText', message}],
    });
  }
  const callbackSecret = newCallbackSecret();
  return db.transaction(async tx => {
    await profileChanged(tx, operatorId);
    const [saved] = await tx
      .insert(merchants)
      .values({operatorId, qrText, callbackSecret})
      .onConflictDoUpdate({target: merchants.operatorId, set: {qrText}})
      .returning();
    return saved?.callbackSecret === callbackSecret ? callbackSecret : null;
  });
};

export const removeMerchantQr = (
  db: Queryable,
  operatorId: string,
): Promise<void> =>
  db.transaction(async tx => {
    await profileChanged(tx, operatorId);
    await tx
      .update(merchants)
      .set({qrText: null})
      .where(eq(merchants.operatorId, operatorId));
  });

export const replaceCallbackSecret = async (
  db: Queryable,
  operatorId: string,
): Promise<string> => {
  const [saved] = await db
    .update(merchants)
    .set({callbackSecret: newCallbackSecret()})
    .where(eq(merchants.operatorId, operatorId))
    .returning();
  if (!saved) {
    throw walletNotSetUp();
  }
  return saved.callbackSecret;
};
