import {generateKeyPairSync, randomBytes, sign} from 'node:crypto';
import {nodeCrypto} from '../../../test/support/nodeCrypto';
import {
  acceptBooking,
  bookingQrText,
  formatBookingCode,
  isBookingRefusal,
  newBookingCode,
  readBooking,
  signBooking,
  verifyBooking,
} from '.';

const {publicKey, privateKey} = generateKeyPairSync('ed25519');
const operator = {
  id: 'operator-1',
  bookingKeys: [
    {
      id: '1',
      publicKey: publicKey
        .export({type: 'spki', format: 'der'})
        .toString('base64'),
    },
  ],
};
const ride = {
  code: '4K1M290XR5',
  routeId: 'route-1',
  fromOrder: 2,
  toOrder: 4,
  travelDate: '2027-03-10',
};
const fields = {...ride, keyId: '1', operatorId: operator.id};
const signed = {
  ...fields,
  signature: signBooking(fields, message => sign(null, message, privateKey)),
};
const qrText = bookingQrText(signed);

const refusedAs = code => expect.objectContaining({code});
const verify = text =>
  verifyBooking(readBooking(text).signed, operator, nodeCrypto.verifyEd25519);

describe('booking codes', () => {
  test('use each of sixteen symbols equally', () => {
    const symbols = Array.from(
      {length: 256},
      (_, byte) => newBookingCode(count => new Uint8Array(count).fill(byte))[0],
    );
    expect(symbols.join('')).toBe('0123456789FKMRWX'.repeat(16));
  });

  test('are read back as they are shown', () => {
    const code = newBookingCode(randomBytes);
    expect(readBooking(formatBookingCode(code))).toEqual({code, signed: null});
  });

  test.each([
    '4k1m2 90xr5',
    ' 4K1M2–90XR5\n',
    '4KlM2-9OXRS',
    '４Ｋ１Ｍ２９０ＸＲ５',
  ])('match when typed as %j', typed =>
    expect(readBooking(typed).code).toBe(ride.code),
  );

  test.each(['', '4K1M2', '4K1M290XR55', 'https://example.com'])(
    '%j is not one',
    typed =>
      expect(() => readBooking(typed)).toThrow(refusedAs('bookingUnreadable')),
  );
});

describe("a booking's QR", () => {
  test('carries every signed field, also when mail has wrapped it', () => {
    expect(readBooking(qrText.replace(/.{40}/g, '$&\r\n ')).signed).toEqual(
      signed,
    );
    expect(verify(qrText)).toBe(true);
  });

  test('with any one character changed is never verified', () => {
    const verified = [...qrText].filter((character, index) => {
      const other = character === '3' ? '2' : '3';
      try {
        return verify(qrText.slice(0, index) + other + qrText.slice(index + 1));
      } catch (error) {
        return !isBookingRefusal(error);
      }
    });
    expect(verified).toEqual([]);
  });

  test.each([
    ['bookingSignature', qrText.slice(0, -1)],
    ['bookingSignature', `${qrText}/more`],
    ['bookingSignature', qrText.replace('/2/4/', '/02/4/')],
    ['bookingOtherOperator', qrText.replace('operator-1', 'operator-2')],
    ['bookingNewerFormat', qrText.replace('FSB1', 'FSB2')],
  ])('is refused as %s', (code, text) =>
    expect(() => verify(text)).toThrow(refusedAs(code)),
  );
});

describe('boarding', () => {
  const bus = {
    routeId: 'route-1',
    direction: 'forward',
    stageCount: 5,
    lockedBelowOrder: 1,
    tripDay: '2027-03-10',
    today: '2027-03-10',
  };

  test.each([
    ['on its day', {}],
    ['after midnight on a trip that started on its day', {today: '2027-03-11'}],
    [
      'on its day on a trip that started the night before',
      {tripDay: '2027-03-09'},
    ],
  ])('is accepted %s', (_, changes) =>
    expect(acceptBooking(ride, {...bus, ...changes})).toEqual({
      fromOrder: 2,
      toOrder: 4,
    }),
  );

  test('after the boarding stop starts at the stage lock, in either direction', () => {
    const late = {...bus, lockedBelowOrder: 3};
    expect(acceptBooking(ride, late)).toEqual({fromOrder: 3, toOrder: 4});
    expect(
      acceptBooking(
        {...ride, fromOrder: 5, toOrder: 1},
        {...late, direction: 'reverse'},
      ),
    ).toEqual({fromOrder: 3, toOrder: 1});
  });

  test.each([
    ['bookingWrongRoute', {routeId: 'route-2'}],
    ['bookingWrongRoute', {stageCount: 3}],
    ['bookingWrongDirection', {direction: 'reverse', lockedBelowOrder: 5}],
    ['bookingWrongDate', {tripDay: '2027-03-09', today: '2027-03-09'}],
    ['bookingWrongDate', {tripDay: '2027-03-11', today: '2027-03-11'}],
    ['bookingWrongDate', {today: '2027-03-17'}],
    ['bookingStopPassed', {lockedBelowOrder: 4}],
  ])('is refused as %s on a bus with %j', (code, changes) =>
    expect(() => acceptBooking(ride, {...bus, ...changes})).toThrow(
      refusedAs(code),
    ),
  );
});
