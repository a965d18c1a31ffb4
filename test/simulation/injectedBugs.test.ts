import type {Invariant} from './checks/invariants';
import type {Device} from './device';
import {runSimulation} from './runSimulation';

// A run is CPU-bound, so the timeout allows for a loaded machine.
jest.setTimeout(300_000);

/** Applies `transform` to each value that the app stores under a key starting with `keyPrefix`. */
const interceptWrites = (
  {hardware: {ports}}: Device,
  keyPrefix: string,
  transform: (value) => unknown,
) => {
  const {setMany} = ports.storage;
  ports.storage.setMany = entries => {
    const changedEntries = {...entries};
    for (const key of Object.keys(entries)) {
      if (key.startsWith(keyPrefix)) {
        changedEntries[key] = JSON.stringify(
          transform(JSON.parse(entries[key])),
        );
      }
    }
    return setMany(changedEntries);
  };
};

const skipJournalWrites = ({hardware: {ports}}: Device) => {
  const {set} = ports.secrets;
  ports.secrets.set = async (name, value) => {
    if (!name.startsWith('journal.')) {
      await set(name, value);
    }
  };
};

const skipSerialAtRelaunch = (device: Device) =>
  interceptWrites(device, 'ledger', head => ({
    ...head,
    nextSerial: head.nextSerial + 1,
  }));

const clearSlipSentMarkers = (device: Device) =>
  interceptWrites(device, 'sent:', () => false);

const printWrongCentavos = ({hardware: {ports}}: Device) => {
  const {write} = ports.printer;
  ports.printer.write = bytes => {
    const text = Buffer.from(bytes).toString('latin1');
    return write(Buffer.from(text.replace('.00', '.01'), 'latin1'));
  };
};

const ignoreTicketUpdatesOnServer = ({backend}: Device) =>
  backend.queryRows(`
    create function keep_old_row() returns trigger language plpgsql as 'begin return old; end';
    create trigger keep_old_row before update on tickets
      for each row execute function keep_old_row()`);

const BUGS: [string, (device: Device) => unknown, Invariant][] = [
  [
    'a missing power-cut journal',
    skipJournalWrites,
    'acknowledged writes are stored',
  ],
  ['a serial skipped at relaunch', skipSerialAtRelaunch, 'serials are gapless'],
  [
    'a reprint without DUPLICATE',
    clearSlipSentMarkers,
    'a ticket has at most one original',
  ],
  [
    'a printed amount that is off by one centavo',
    printWrongCentavos,
    'paper matches tally',
  ],
  [
    'a server that ignores ticket revisions',
    ignoreTicketUpdatesOnServer,
    'server matches tally',
  ],
];

test.each(BUGS)('detects %s', async (_description, injectBug, invariant) => {
  const run = runSimulation({
    seed: 1,
    dayCount: 20,
    phoneCount: 1,
    salesPerShift: 200,
    onDeviceCreated: injectBug,
  });

  await expect(run).rejects.toThrow(`Invariant "${invariant}" violated`);
});
