import {createPaymentQr} from '@farestub/core/api/payments';
import {login} from '@farestub/core/api/phone';
import type {Credentials} from '@farestub/core/api/phone';
import {SYNC_FORMAT, sync} from '@farestub/core/api/sync';
import {sumAmounts} from '@farestub/core/fares';
import type {CashUp, RecordBatch} from '@farestub/core/model';
import {localDay, shiftDay, toInstant} from '@farestub/core/time';
import {randomBytes, randomInt, randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {createApiClient} from '../server/apiClient';
import type {ApiClient} from '../server/apiClient';
import type {BankLink} from '../server/walletBank';
import {STAGE_MS, driveTrip, oneIn} from './historyTrip';
import type {SampleBus, TripRecords} from './historyTrip';
import {addWalletSales, sendBankCallback} from './historyWallet';

const DEFAULT_DAY_COUNT = 21;
/** Each e-wallet sale costs two requests at startup, so only recent days have them. */
const WALLET_DAY_COUNT = 7;
const MANILA_OFFSET_MINUTES = 8 * 60;
const HEADWAY_MS = 100 * 60_000;
const SYNC_EVERY_MS = 30_000;
const PLATES = ['NBC 4821', 'DAF 1907', 'NGK 7730', 'CBA 2264'];

const cashUpOf = (
  {staffId, staffName, settings}: SampleBus,
  day: string,
  trips: TripRecords[],
): CashUp => {
  const tickets = trips.flatMap(records => records.tickets);
  const cashSales = sumAmounts(
    tickets.filter(({payment, voided}) => payment === 'cash' && !voided),
  );
  const expenses = sumAmounts(trips.flatMap(records => records.expenses));
  return {
    id: randomUUID(),
    rev: 1,
    day,
    staffId,
    staffName,
    currency: settings.currency,
    cashSales,
    expenses,
    counted: Math.max(
      0,
      cashSales - expenses + (oneIn(5) ? randomInt(-40, 15) * 100 : 0),
    ),
    firstSerial: tickets[0]?.serial ?? null,
    lastSerial: tickets.at(-1)?.serial ?? null,
    voids: tickets.filter(({voided}) => voided).length,
    duplicates: tickets.filter(({duplicates}) => duplicates).length,
    unprinted: 0,
    at: toInstant(Date.parse(`${day}T17:00+08:00`) + randomInt(HEADWAY_MS)),
  };
};

/** Never resolves. Its timer is unreferenced, so it does not keep the process alive. */
const sendHeartbeats = async (
  sendEmptyBatch: () => Promise<void>,
): Promise<void> => {
  for (;;) {
    await setTimeout(SYNC_EVERY_MS, undefined, {ref: false});
    // Fails while the sample device is revoked in the portal.
    await sendEmptyBatch().catch(() => undefined);
  }
};

const runBus = async (
  api: ApiClient,
  bankLink: BankLink,
  credentials: Credentials,
  index: number,
  dayCount: number,
): Promise<void> => {
  const device = {
    id: randomBytes(6).toString('hex').toUpperCase(),
    model: 'Sample phone',
    appVersion: '1.0.0',
  };
  const {deviceToken, staff, config} = await api.call(login, {
    body: {...credentials, device},
  });
  const {configVersion, settings, routes} = config;
  const located = routes.filter(({stages}) => stages[0]?.lat !== null);
  const route = located[index % located.length];
  if (!route || !settings) {
    throw new Error('The sample operator has no route to run on');
  }
  const bus: SampleBus = {
    deviceId: device.id,
    vehicleNo: PLATES[index] ?? `BUS ${index}`,
    staffId: staff.id,
    staffName: staff.name,
    configVersion,
    route,
    settings,
    nextSerial: 1,
  };
  const send = async (records: RecordBatch): Promise<void> => {
    const sentAt = toInstant(Date.now());
    const body = {
      format: SYNC_FORMAT,
      sentAt,
      configVersion,
      backlog: 0,
      ...records,
    } as const;
    const [refused] = (await api.call(sync, {body}, deviceToken)).refused;
    if (refused) {
      throw new Error(`A sample record was refused: ${refused.reason}`);
    }
  };

  /** Settles the trip's e-wallet payments first, so that its tickets raise no flag. */
  const sendTrip = async (records: TripRecords): Promise<void> => {
    for (const {id: ref, tripId, amount} of records.walletAttempts) {
      const body = {ref, tripId, amount, currency: settings.currency};
      const payment = await api.call(createPaymentQr, {body}, deviceToken);
      await sendBankCallback(bankLink, payment);
    }
    await send(records);
  };

  const today = localDay(Date.now(), MANILA_OFFSET_MINUTES);
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo--) {
    const day = shiftDay(today, -daysAgo);
    const firstMs = Date.parse(`${day}T05:30+08:00`) + randomInt(40) * 60_000;
    const isSunday = new Date(day).getUTCDay() === 0;
    const cashTrips = Array.from({length: isSunday ? 4 : 6}, (_, tripIndex) =>
      driveTrip(
        bus,
        {day, direction: tripIndex % 2 ? 'reverse' : 'forward'},
        firstMs + tripIndex * HEADWAY_MS,
      ),
    );
    // Raises one serialGap flag and one fareMismatch flag.
    const tickets = daysAgo === 1 ? (cashTrips[0]?.tickets ?? []) : [];
    if (index === 1) {
      tickets.splice(4, 2);
    } else if (index === 2 && tickets[3]) {
      tickets[3].amount -= 500;
    }
    const trips =
      daysAgo < WALLET_DAY_COUNT ? cashTrips.map(addWalletSales) : cashTrips;
    for (const records of trips) {
      await sendTrip(records);
    }
    await send({cashUps: [cashUpOf(bus, day, trips)]});
  }

  const stagesRun = randomInt(2, route.stages.length);
  const direction = index % 2 ? 'reverse' : 'forward';
  const openTrip = driveTrip(
    bus,
    {day: today, direction},
    Date.now() - stagesRun * STAGE_MS,
    stagesRun,
  );
  await sendTrip(addWalletSales(openTrip));
  void sendHeartbeats(() => send({}));
};

/** For each login, syncs `dayCount` past days of trips and one open trip from a new device. */
export const sendSampleHistory = async (
  apiUrl: string,
  logins: Credentials[],
  bankLink: BankLink,
  dayCount = DEFAULT_DAY_COUNT,
): Promise<void> => {
  const api = createApiClient(apiUrl);
  await Promise.all(
    logins.map((credentials, index) =>
      runBus(api, bankLink, credentials, index, dayCount),
    ),
  );
};
