import {
  COMMAND_SETS,
  encodeDocument,
  reportDocument,
} from '@farestub/core/printing';
import {paperTexts} from '../../../dev/standins/printerPaper';
import {TEST_PRINTER, readyPhone} from '../../../test/support/phone';
import {draftOf, lineOfStops, testRoute} from '../../../test/support/routes';
import {settle} from '../../../test/support/virtualClock';
import {PRINTER_BUFFER_BYTES} from './pacer';

const afterHundredStages = async commandSet => {
  const printer = {...TEST_PRINTER, commandSet};
  const {phone, app} = await readyPhone({
    printer,
    routes: [testRoute({stages: lineOfStops(100)})],
  });
  for (let order = 1; order < 100; order++) {
    await app.selling.sellForCash(draftOf(order, order + 1));
  }
  await app.printing.idle();
  phone.printer.clear();
  phone.printer.setBuffer({
    bytes: PRINTER_BUFFER_BYTES,
    linesPerSecond: COMMAND_SETS[commandSet].linesPerSecond,
    nowMs: phone.clock.port.monotonicMs,
  });
  const report = app.reports.liveTrip();
  const whole = encodeDocument(
    reportDocument(report.sheet, app.catalog.edition().settings.template),
    printer,
  );
  return {phone, app, report, whole};
};

test.each(Object.keys(COMMAND_SETS))(
  'a 100-stage report comes out whole on a small %s buffer, which loses it unpaced',
  async commandSet => {
    const {phone, app, report, whole} = await afterHundredStages(commandSet);
    const printed = app.reports.print(report);
    await phone.clock.advance(300_000);
    await printed;
    expect(phone.printer.received()).toEqual(whole);
    expect(paperTexts(whole, commandSet)[0]).toContain('Stop 100');

    phone.printer.clear();
    await phone.printer.port.write(whole);
    expect(phone.printer.received().length).toBeLessThan(whole.length / 3);
  },
);

test('sales made during a report follow it, each whole', async () => {
  const {phone, app, report, whole} = await afterHundredStages('escpos');
  const printed = app.reports.print(report);
  for (let sale = 0; sale < 8; sale++) {
    await app.selling.sellForCash(draftOf(1, 2));
  }
  await phone.clock.advance(300_000);
  await printed;
  const [first, ...slips] = paperTexts(phone.printer.received());
  expect(first).toBe(paperTexts(whole)[0]);
  expect(slips).toEqual(
    Array(8).fill(expect.stringMatching(/^Ticket[^]*Payment +Cash$/)),
  );
});

test('each sale goes out in one write, with no wait', async () => {
  const {phone, app} = await readyPhone();
  const write = jest.spyOn(phone.printer.port, 'write');
  for (let sale = 1; sale <= 20; sale++) {
    await app.selling.sellForCash(
      draftOf(1, 4, {adult: 2, child: 1, luggage: 1}),
    );
    await settle();
    expect(write).toHaveBeenCalledTimes(sale);
  }
});
