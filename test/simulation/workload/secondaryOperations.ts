import {assertOutcomeMatchesStorage} from '../checks/invariants';
import type {Device} from '../device';

/** Picks a new ticket, which a sync may have in flight, or an older one, whose trip may be closed. */
const pickUnvoidedTicket = ({random, tally}: Device) => {
  const offset = random.nextInt(1, random.nextBoolean(0.5) ? 2 : 300);
  const ticket = tally.entriesBySerial.get(tally.nextSerial - offset)?.ticket;
  return ticket?.voided ? undefined : ticket;
};

const createUniqueNote = ({hardware}: Device) =>
  `Note ${hardware.getElapsedMs()}`;

const voidTicket = async (device: Device, delayMs: number) => {
  const ticket = pickUnvoidedTicket(device);
  if (!ticket) {
    return;
  }
  const {serial} = ticket;
  const outcome = await device.runOperation(
    app => app.selling.voidTicket(device.getTicketId(serial), 'Wrong stop'),
    {delayMs},
  );
  const isStored = device.readTicket(serial)?.voided === true;
  assertOutcomeMatchesStorage(`void of ticket ${serial}`, outcome, isStored);
  if (isStored) {
    ticket.voided = true;
    device.counters.operations.voids++;
  }
};

const markMistake = async (device: Device, delayMs: number) => {
  const ticket = pickUnvoidedTicket(device);
  if (!ticket) {
    return;
  }
  const {serial} = ticket;
  const reason = createUniqueNote(device);
  const outcome = await device.runOperation(
    app => app.selling.markMistake(device.getTicketId(serial), reason),
    {delayMs},
  );
  const isStored = device.readTicket(serial)?.mistake === reason;
  assertOutcomeMatchesStorage(`mistake on ticket ${serial}`, outcome, isStored);
  if (isStored) {
    ticket.mistake = reason;
  }
};

const reprintTicket = async (device: Device, delayMs: number) => {
  const ticket = pickUnvoidedTicket(device);
  if (ticket) {
    await device.runOperation(
      app => app.printing.reprint(device.getTicketId(ticket.serial)),
      {
        delayMs,
        allowedErrorCodes: ['printerOffline'],
      },
    );
  }
};

/** Not awaited, so that later sales run concurrently with the reprint queue. */
const startPrintAll = (device: Device, delayMs: number) =>
  device.runOperation(
    app => {
      app.printing.printAll().catch(() => undefined);
    },
    {delayMs},
  );

const createExpenseInput = (device: Device) => ({
  typeId: device.random.pickItem(['fuel', 'toll']),
  amount: device.random.nextInt(1, 90_000),
  note: createUniqueNote(device),
});

const addExpense = async (device: Device, delayMs: number) => {
  const trip = device.tally.trips.at(-1);
  const input = createExpenseInput(device);
  const outcome = await device.runOperation(app => app.expenses.add(input), {
    delayMs,
  });
  const {expenseIds} = device.hardware.readValue(`book:${trip.id}`);
  const isStored = expenseIds.length > trip.expenses.length;
  assertOutcomeMatchesStorage('new expense', outcome, isStored);
  if (isStored) {
    trip.expenses.push({
      id: expenseIds.at(-1),
      amount: input.amount,
      deleted: false,
    });
    device.counters.operations.expenses++;
  }
};

const findActiveExpense = ({tally}: Device) =>
  tally.trips.at(-1).expenses.find(({deleted}) => !deleted);

const editExpense = async (device: Device, delayMs: number) => {
  const expense = findActiveExpense(device);
  if (!expense) {
    return;
  }
  const {id} = expense;
  const input = createExpenseInput(device);
  const outcome = await device.runOperation(
    app => app.expenses.edit(id, input),
    {delayMs},
  );
  const isStored =
    device.hardware.readValue(`expenses:${id}`)?.note === input.note;
  assertOutcomeMatchesStorage(`edit of expense ${id}`, outcome, isStored);
  if (isStored) {
    expense.amount = input.amount;
  }
};

const deleteExpense = async (device: Device, delayMs: number) => {
  const expense = findActiveExpense(device);
  if (!expense) {
    return;
  }
  const {id} = expense;
  const outcome = await device.runOperation(app => app.expenses.remove(id), {
    delayMs,
  });
  const isStored =
    device.hardware.readValue(`expenses:${id}`)?.deleted === true;
  assertOutcomeMatchesStorage(`deletion of expense ${id}`, outcome, isStored);
  expense.deleted = isStored;
};

/** The operations that run between sales. The weight of each is the number of times that it is listed. */
export const SECONDARY_OPERATIONS = [
  voidTicket,
  voidTicket,
  markMistake,
  reprintTicket,
  reprintTicket,
  startPrintAll,
  addExpense,
  addExpense,
  editExpense,
  deleteExpense,
];
