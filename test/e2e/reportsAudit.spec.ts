import {draftOf} from '../support/routes';
import {expect, test} from './support';
import type {Phone} from './support';
import {sellDrafts} from './support/reports';
import {openFromMenu} from './support/selling';
import {openSettings} from './support/settings';

const openAuditTrail = async (phone: Phone) => {
  await openFromMenu(phone, 'Home');
  await openSettings(phone, 'Audit trail');
};

test.beforeEach(async ({phone}) => {
  await phone.setUp({pin: true, printer: null});
  const [ticket] = await sellDrafts(phone, [draftOf(1, 4)]);
  await phone.run(
    ({services}, ticketId) =>
      services.selling.voidTicket(ticketId, 'Wrong stop'),
    ticket.id,
  );
});

test('the audit trail lists a void with its amount and reason', async ({
  phone,
}) => {
  await openAuditTrail(phone);
  await expect(phone.text('Ticket #1 voided')).toBeVisible();
  await expect(phone.text('₱17.00 · Wrong stop')).toBeVisible();
});

test('scrolling the audit trail loads older entries', async ({phone}) => {
  await phone.run(async ({services}) => {
    for (let moveCount = 0; moveCount < 40; moveCount++) {
      await services.trips.advanceTo(3);
      await services.trips.moveBackTo(2);
    }
  });
  await openAuditTrail(phone);

  const oldestEntry = phone.text('Ticket #1 voided');
  await phone.text('From School to Market').first().hover();
  await expect(oldestEntry).toBeHidden();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    await expect(oldestEntry).toBeVisible({timeout: 200});
  }).toPass();
});
