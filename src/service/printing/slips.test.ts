import {decodePaper, paperTexts} from '../../../dev/standins/printerPaper';
import {TEST_PRINTER, readyPhone} from '../../../test/support/phone';
import {draftOf, lineOfStops, testRoute} from '../../../test/support/routes';
import {settle} from '../../../test/support/virtualClock';
import {DOUBLE_TAP_MS} from './doubleTap';

const PASS = {
  id: 'pass-1',
  number: 'M-100',
  kind: 'monthly',
  allRoutes: true,
  routeIds: [],
  validFrom: '2027-01-01',
  validTo: '2027-12-31',
  holderNote: '',
};
const template = {
  header: 'Bay Liner\nTIN 123',
  footer: 'Thank you',
  cutterHex: '1D5600',
};

const paperOf = async phone => {
  await settle();
  return paperTexts(phone.printer.received());
};

test('a slip shows serials, time, route, vehicle, stops, quantities, fares, total and payment', async () => {
  const {phone, app} = await readyPhone({passes: [PASS], settings: {template}});
  await app.selling.sellForCash(draftOf(1, 4, {adult: 2, child: 1}, ['m100']));
  const [slip] = await paperOf(phone);
  expect(slip.split('\n')).toEqual([
    'Bay Liner',
    'TIN 123',
    '--------------------------------',
    'Ticket                      #1-3',
    expect.stringMatching(/^Mar 10, 2027,? 6:00 AM$/),
    'R1 Terminal - Harbor',
    'Vehicle                    BUS-1',
    '--------------------------------',
    'From: Terminal',
    'To: Harbor',
    '--------------------------------',
    '#1 Adult (2 x P17.00)     P34.00',
    '#2 Child (1 x P14.00)     P14.00',
    '#3 Pass (1 x M-100)        P0.00',
    'TOTAL     P48.00',
    'Payment               Cash, Pass',
    '--------------------------------',
    'Thank you',
  ]);
  expect(app.ledger.view()).toMatchObject({
    awaitingPrint: 0,
    open: {book: {figures: {totals: {unprinted: 0, duplicates: 0}}}},
  });
});

test('a wallet slip has its reference, and a booking a boarding ticket at zero fare', async () => {
  const {phone, app} = await readyPhone();
  await app.selling.issue(
    await app.selling.quote(draftOf(1, 2), {
      payment: 'ewallet',
      paymentRef: 'ABCDEF1234567890',
    }),
  );
  const booking = {
    type: 'prebooked',
    qty: 1,
    amount: 0,
    payment: 'prebooked',
    paymentRef: 'BK42',
  };
  await app.selling.issue({
    fromOrder: 1,
    toOrder: 3,
    total: 0,
    lines: [booking],
  });
  const [wallet, boarding] = await paperOf(phone);
  expect(wallet).toMatch(/Payment +E-wallet\nRef\. +ABCDEF1234567890$/);
  expect(boarding).toMatch(
    /^BOARDING TICKET\n[^]*BK42[^]*TOTAL +P0\.00\nPayment +Pre-booked$/,
  );
});

test.each(['escpos', 'epsonImpact', 'escp', 'starImpact'])(
  '"Parañaque ₱17" keeps its ñ and gets a P on %s',
  async commandSet => {
    const stages = lineOfStops(4);
    stages[3].name = 'Parañaque';
    const {phone, app} = await readyPhone({
      routes: [testRoute({stages})],
      printer: {...TEST_PRINTER, commandSet, widthMm: 80},
    });
    await app.selling.sellForCash(draftOf(1, 4));
    await settle();
    const [slip] = paperTexts(phone.printer.received(), commandSet);
    expect(slip).toMatch(/To: Parañaque[^]*TOTAL +P17\.00/);
    expect(slip).not.toContain('?');
  },
);

test("a stop's name stays text, whatever it holds", async () => {
  const stages = lineOfStops(2);
  stages[1].name = 'A\x1dV\x01 <b> & {{stop}} $t(sheet.net)';
  const {phone, app} = await readyPhone({
    routes: [testRoute({stages})],
    printer: {...TEST_PRINTER, widthMm: 80},
  });
  await app.selling.sellForCash(draftOf(1, 2));
  expect((await paperOf(phone))[0]).toContain(
    'To: AV <b> & {{stop}} $t(sheet.net)',
  );
  expect(decodePaper(phone.printer.received())).toMatchObject([{cut: false}]);
});

test("paper follows the phone's locale", async () => {
  const {phone, app} = await readyPhone({
    localeTag: 'de-DE',
    settings: {currency: {code: 'EUR', decimals: 2}},
  });
  await app.selling.sellForCash(draftOf(1, 4));
  expect((await paperOf(phone))[0]).toMatch(/10\.[^]*6:00\n[^]*TOTAL +17,00 €/);
});

test('a test page ends with the cutter bytes, and can try an unsaved template', async () => {
  const {phone, app} = await readyPhone({settings: {template}});
  await app.printing.printTestPage();
  expect([...phone.printer.received().slice(-3)]).toEqual([0x1d, 0x56, 0x00]);
  await app.printing.printTestPage({
    header: '',
    footer: 'Salamat',
    cutterHex: '1b 69',
  });
  expect([...phone.printer.received().slice(-2)]).toEqual([0x1b, 0x69]);
  expect(await paperOf(phone)).toEqual([
    expect.stringMatching(/Thank you$/),
    expect.stringMatching(/Salamat$/),
  ]);
});

test('a double tap prints one test page', async () => {
  const {phone, app} = await readyPhone();
  await app.printing.printTestPage();
  await phone.clock.advance(300);
  await app.printing.printTestPage();
  expect(await paperOf(phone)).toHaveLength(1);
});

describe('a reprint', () => {
  test('is the whole sale marked DUPLICATE, without its voided lines', async () => {
    const {phone, app} = await readyPhone();
    const [adult, child] = await app.selling.sellForCash(
      draftOf(1, 4, {adult: 1, child: 1, luggage: 1}),
    );
    await settle();
    await app.selling.voidTicket(adult.id, 'Got off');
    await app.printing.reprint(child.id);
    const [original, copy] = await paperOf(phone);
    expect(original).not.toContain('DUPLICATE');
    expect(copy).toMatch(/^DUPLICATE\nTicket +#2-3\n[^]*TOTAL +P24\.00/);
  });

  test('of a voided sale is refused, and is no fault of the printer', async () => {
    const {phone, app} = await readyPhone();
    const [ticket] = await app.selling.sellForCash(draftOf(1, 4));
    await settle();
    await app.selling.voidTicket(ticket.id, 'Wrong stop');
    await expect(app.printing.reprint(ticket.id)).rejects.toMatchObject({
      code: 'ticketVoided',
    });
    expect(await paperOf(phone)).toHaveLength(1);
    expect(app.store.getState().printer.fault).toBeNull();
  });

  test('tapped twice gives one slip, and asked for later gives another', async () => {
    const {phone, app} = await readyPhone();
    const [{id}] = await app.selling.sellForCash(draftOf(1, 4));
    await settle();
    await Promise.all([app.printing.reprint(id), app.printing.reprint(id)]);
    await phone.clock.advance(300);
    await app.printing.reprint(id);
    expect(await paperOf(phone)).toHaveLength(2);

    await phone.clock.advance(DOUBLE_TAP_MS);
    await app.printing.reprint(id);
    expect(await paperOf(phone)).toHaveLength(3);
    expect(await app.ledger.records('tickets', [id])).toMatchObject([
      {duplicates: 2},
    ]);
  });
});
