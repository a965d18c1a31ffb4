import fc from 'fast-check';
import {QRPay} from 'vietnam-qr-pay';
import {LIMITS} from '../model';
import {currencyOf} from '../money';
import {
  checkMerchantQr,
  makePaymentQr,
  readEmvco,
  readFields,
  readMerchantQr,
} from '.';

const REF = '7K3M9QXP2B4D6F8H';

/** Written bit by bit, so that it shares nothing with the code under test. */
const crcOf = text => {
  let crc = 0xffff;
  for (const byte of Buffer.from(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
};

const tlv = fields =>
  Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([tag, value]) => {
      const text = typeof value === 'string' ? value : tlv(value);
      return (
        tag.padStart(2, '0') + String([...text].length).padStart(2, '0') + text
      );
    })
    .join('');

const staticQr = fields => {
  const covered = `${tlv({0: '01', 1: '11', ...fields})}6304`;
  return covered + crcOf(covered);
};

const NAMED = {52: '4131', 59: 'BAY LINE', 60: 'PORT CITY'};
const QR_PH = {...NAMED, 28: {0: 'ph.ppmi.p2m', 3: '42'}, 53: '608', 58: 'PH'};
const PROMPT_PAY_BILL = {
  30: {0: 'A000000677010112', 1: '42', 2: 'BUS'},
  53: '764',
  58: 'TH',
};
const VIET_QR = {
  38: {0: 'A000000727', 1: {0: '970400', 1: '42'}, 2: 'QRIBFTTA'},
  53: '704',
  58: 'VN',
};
const BHARAT_QR = {
  ...NAMED,
  26: {0: 'A000000524', 1: 'bus@bank'},
  53: '356',
  58: 'IN',
};
const PIX = {
  ...NAMED,
  1: undefined,
  26: {0: 'BR.GOV.BCB.PIX', 1: 'bus@example.com'},
  53: '986',
  58: 'BR',
  62: {5: '***'},
};

const charge = (text, code, amount = 1700) =>
  makePaymentQr(text, {ref: REF, amount, currency: currencyOf(code)});

const refusedAs = code => expect.objectContaining({code});

describe('a charge made from a static code', () => {
  test.each([
    ['qrPh', QR_PH, 'PHP', '17.00', '12'],
    [
      'qris',
      {
        ...NAMED,
        26: {0: 'ID.CO.BANK.WWW', 1: '42'},
        51: {0: 'ID.CO.QRIS.WWW', 2: 'ID42'},
        53: '360',
        58: 'ID',
      },
      'IDR',
      '17',
      '12',
    ],
    [
      'promptPay',
      {29: {0: 'A000000677010111', 2: '42'}, 53: '764', 58: 'TH'},
      'THB',
      '17.00',
      '12',
    ],
    [
      'duitNow',
      {
        ...NAMED,
        0: '02',
        26: {0: 'A0000006150001', 2: '42'},
        53: '458',
        58: 'MY',
      },
      'MYR',
      '17.00',
      '12',
    ],
    ['vietQr', VIET_QR, 'VND', '1700', '12'],
    ['bharatQr', BHARAT_QR, 'INR', '17.00', '12'],
    ['pix', PIX, 'BRL', '17.00', undefined],
    [
      'emvco',
      {...NAMED, 26: {0: 'SG.EXAMPLE', 1: '42'}, 53: '702', 58: 'SG'},
      'SGD',
      '17.00',
      '12',
    ],
  ])(
    '%s has the amount, the reference and a good CRC',
    (scheme, fields, code, amount, initMethod) => {
      const {qrText, merchant} = charge(staticQr(fields), code);
      const read = new QRPay(qrText);
      expect(merchant).toMatchObject({scheme, currencyCode: code});
      expect(read).toMatchObject({
        isValid: true,
        amount,
        version: fields[0] ?? '01',
        additionalData: {reference: REF},
      });
      expect(read.initMethod).toBe(initMethod);
    },
  );

  test('keeps the account, replaces a fixed amount and asks for no tip', () => {
    const given = staticQr({
      ...QR_PH,
      54: '5.00',
      55: '02',
      56: '1.00',
      62: {7: 'T1'},
    });
    expect(charge(given, 'PHP').qrText).toBe(
      staticQr({...QR_PH, 1: '12', 54: '17.00', 62: {5: REF, 7: 'T1'}}),
    );
  });

  test.each([
    ['VND', VIET_QR, '62', '08'],
    ['INR', BHARAT_QR, '27', '01'],
    ['THB', PROMPT_PAY_BILL, '30', '03'],
  ])(
    'in %s repeats the reference where banks read it',
    (code, fields, tag, inner) => {
      const {qrText} = charge(staticQr(fields), code);
      expect(readFields(readEmvco(qrText).get(tag)).get(inner)).toBe(REF);
    },
  );

  test('counts characters for lengths and bytes for the CRC', () => {
    const fields = {
      ...QR_PH,
      59: 'Parañaque Bus',
      64: {0: 'ZH', 1: '公共汽车𠮷'},
    };
    expect(charge(staticQr(fields), 'PHP').qrText).toBe(
      staticQr({...fields, 1: '12', 54: '17.00', 62: {5: REF}}),
    );
  });

  test('is valid for any amount, a CRC with leading zeros included', () => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: LIMITS.amount}), amount => {
        const read = new QRPay(charge(staticQr(QR_PH), 'PHP', amount).qrText);
        expect(read.isValid).toBe(true);
        expect(Math.round(Number(read.amount) * 100)).toBe(amount);
        expect(read.amount.length).toBeLessThanOrEqual(13);
      }),
      {seed: 5, numRuns: 300},
    );
  });

  test('UPI keeps the payee and drops what held only for the static link', () => {
    const link =
      'UPI://pay?pa=bus%40bank&pn=Bay+%26+Line&mc=4131&AM=5&mode=01&sign=abc';
    const {qrText, merchant} = charge(link, 'INR');
    expect(merchant).toEqual({
      scheme: 'upi',
      name: 'Bay & Line',
      currencyCode: 'INR',
    });
    expect(Object.fromEntries(new URL(qrText).searchParams)).toEqual({
      pa: 'bus@bank',
      pn: 'Bay & Line',
      mc: '4131',
      tr: REF,
      tn: REF,
      am: '17.00',
      cu: 'INR',
    });
  });
});

describe("a merchant's code", () => {
  const clean = staticQr(QR_PH);

  test.each([
    ['a BOM and a line end', `\uFEFF ${clean}\r\n`],
    ['a line break inside', `${clean.slice(0, 30)}\n${clean.slice(30)}`],
    ['no-break spaces', clean.replace(/ /g, '\u00A0')],
    ['a lower-case CRC', clean.slice(0, -4) + clean.slice(-4).toLowerCase()],
  ])('pasted with %s gives the same charge', (_, pasted) => {
    expect(charge(pasted, 'PHP')).toEqual(charge(clean, 'PHP'));
  });

  test.each([
    ['HTML-escaped ampersands', 'pa=bus@bank&amp;pn=Bay%20%231&amp;mc=4131'],
    ['a raw space and number sign', 'pa=bus@bank&pn=Bay #1&mc=4131'],
  ])('as a UPI link with %s gives the same charge', (_, query) => {
    const expected = charge(
      'upi://pay?pa=bus@bank&pn=Bay%20%231&mc=4131',
      'INR',
    );
    expect(charge(`upi://pay?${query}`, 'INR')).toEqual(expected);
  });

  test.each([
    ['merchantQrUnreadable', 'https://example.com/pay'],
    ['merchantQrUnreadable', 'upi://pay?pa=bus@bank&pn=%E0%A4'],
    ['merchantQrDamaged', clean.slice(0, -10)],
    ['merchantQrDamaged', clean.slice(0, -8)],
    ['merchantQrDamaged', clean.replace('BAY', 'BOY')],
    ['merchantQrDynamic', staticQr({...QR_PH, 1: '12'})],
    [
      'merchantQrLink',
      staticQr({...PIX, 26: {0: 'br.gov.bcb.pix', 25: 'example.com/1'}}),
    ],
    ['merchantQrNoAccount', staticQr({...QR_PH, 28: undefined})],
    ['merchantQrNoAccount', 'upi://pay?pn=Bus'],
    ['merchantQrNoCurrency', staticQr({...QR_PH, 53: undefined})],
    ['merchantQrCurrency', staticQr(VIET_QR)],
    ['merchantQrCurrency', 'upi://pay?pa=bus@bank'],
    ['merchantQrFull', staticQr({...QR_PH, 62: {50: 'x'.repeat(80)}})],
  ])('is refused as %s', (code, text) => {
    expect(() => checkMerchantQr(text, currencyOf('PHP'))).toThrow(
      refusedAs(code),
    );
  });

  test('with any one character changed is refused', () => {
    for (let index = 4; index < clean.length; index++) {
      const other = clean[index] === '7' ? '3' : '7';
      const changed = clean.slice(0, index) + other + clean.slice(index + 1);
      expect(() => readMerchantQr(changed)).toThrow(
        refusedAs('merchantQrDamaged'),
      );
    }
  });
});
