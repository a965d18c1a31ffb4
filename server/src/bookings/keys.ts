import type {BookingKey} from '@farestub/core/api/bookings';
import {signBooking} from '@farestub/core/bookings';
import type {BookedRide, SignedBooking} from '@farestub/core/bookings';
import type {OperatorProfile} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {toInstant} from '@farestub/core/time';
import {and, count, desc, eq, gte, sql} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {generateKeyPairSync, sign} from 'node:crypto';
import type {Queryable} from '../db/connect';
import {found} from '../http/errors';
import {profileChanged} from '../operators/configVersion';
import {bookingKeys, bookings} from './schema';
import {operatorToday} from './today';

const MAX_KEYS = 20;

const keyId = sql<string>`${bookingKeys.number}::text`;

const keysWith = (
  operatorId: string,
  status: BookingKey['status'],
): SQL | undefined =>
  and(eq(bookingKeys.operatorId, operatorId), eq(bookingKeys.status, status));

const newKeyPair = (): {publicKey: string; privateKey: string} => {
  const {publicKey, privateKey} = generateKeyPairSync('ed25519', {
    publicKeyEncoding: {type: 'spki', format: 'der'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });
  return {publicKey: publicKey.toString('base64'), privateKey};
};

export const bookingKeysOf = (
  db: Queryable,
  operatorId: string,
): Promise<OperatorProfile['bookingKeys']> =>
  db
    .select({id: keyId, publicKey: bookingKeys.publicKey})
    .from(bookingKeys)
    .where(eq(bookingKeys.operatorId, operatorId))
    .orderBy(desc(bookingKeys.number));

/** Makes the key that signs, and the one that will follow it. */
export const createFirstBookingKey = async (
  tx: Queryable,
  operatorId: string,
  nowMs: number,
): Promise<void> => {
  const made = {operatorId, createdAt: toInstant(nowMs)};
  await tx.insert(bookingKeys).values([
    {...made, ...newKeyPair(), number: 1, status: 'signing'},
    {...made, ...newKeyPair(), number: 2, status: 'next'},
  ]);
};

export const rotateKeys = (
  db: Queryable,
  operatorId: string,
  nowMs: number,
): Promise<void> =>
  db.transaction(async tx => {
    // First, since its lock makes rotations take turns.
    await profileChanged(tx, operatorId);
    const held = await bookingKeysOf(tx, operatorId);
    if (held.length >= MAX_KEYS) {
      throw new Refusal(
        'tooManyKeys',
        `At most ${MAX_KEYS} keys. Remove a retired one first`,
      );
    }
    await tx
      .update(bookingKeys)
      .set({status: 'retired', privateKey: null})
      .where(keysWith(operatorId, 'signing'));
    await tx
      .update(bookingKeys)
      .set({status: 'signing'})
      .where(keysWith(operatorId, 'next'));
    await tx.insert(bookingKeys).values({
      ...newKeyPair(),
      operatorId,
      number: Number(held[0]?.id) + 1,
      status: 'next',
      createdAt: toInstant(nowMs),
    });
  });

export const removeRetiredKey = (
  db: Queryable,
  operatorId: string,
  id: string,
): Promise<void> =>
  db.transaction(async tx => {
    await profileChanged(tx, operatorId);
    found(
      await tx
        .delete(bookingKeys)
        .where(and(keysWith(operatorId, 'retired'), eq(keyId, id)))
        .returning({number: bookingKeys.number}),
      'retired key',
    );
  });

export const listKeys = async (
  db: Queryable,
  operatorId: string,
  nowMs: number,
): Promise<{keys: BookingKey[]}> => ({
  keys: await db
    .select({
      id: keyId,
      status: bookingKeys.status,
      publicKey: bookingKeys.publicKey,
      createdAt: bookingKeys.createdAt,
      openBookings: count(bookings.code),
    })
    .from(bookingKeys)
    .leftJoin(
      bookings,
      and(
        eq(bookings.operatorId, operatorId),
        eq(bookings.keyId, keyId),
        eq(bookings.status, 'valid'),
        gte(bookings.travelDate, await operatorToday(db, operatorId, nowMs)),
      ),
    )
    .where(eq(bookingKeys.operatorId, operatorId))
    .groupBy(bookingKeys.operatorId, bookingKeys.number)
    .orderBy(desc(bookingKeys.number)),
});

export const signRide = async (
  db: Queryable,
  operatorId: string,
  ride: BookedRide,
): Promise<SignedBooking> => {
  const key = found(
    await db
      .select({id: keyId, pem: sql<string>`${bookingKeys.privateKey}`})
      .from(bookingKeys)
      .where(keysWith(operatorId, 'signing')),
    'signing key',
  );
  const fields = {...ride, operatorId, keyId: key.id};
  return {
    ...fields,
    signature: signBooking(fields, message => sign(null, message, key.pem)),
  };
};
