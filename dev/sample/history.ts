import {login} from '@farestub/core/api/phone';
import type {Credentials} from '@farestub/core/api/phone';
import {SYNC_FORMAT, sync} from '@farestub/core/api/sync';
import {sumAmounts} from '@farestub/core/fares';
import type {CashUp, RecordBatch} from '@farestub/core/model';
import {localDay, shiftDay, toInstant} from '@farestub/core/time';
import {randomBytes, randomInt, randomUUID} from 'node:crypto';
import {setInterval} from 'node:timers';
import {createApiClient} from '../server/apiClient';
import type {ApiClient} from '../server/apiClient';
import {STAGE_MS, driveTrip, oneIn} from './historyTrip';
import type {SampleBus, TripRecords} from './historyTrip';

const DAYS = 21;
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
  const cashSales = sumAmounts(tickets.filter(({voided}) => !voided));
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

const runBus = async (
  api: ApiClient,
  credentials: Credentials,
  index: number,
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

  const today = localDay(Date.now(), MANILA_OFFSET_MINUTES);
  for (let daysAgo = DAYS; daysAgo > 0; daysAgo--) {
    const day = shiftDay(today, -daysAgo);
    const firstMs = Date.parse(`${day}T05:30+08:00`) + randomInt(40) * 60_000;
    const isSunday = new Date(day).getUTCDay() === 0;
    const trips = Array.from({length: isSunday ? 4 : 6}, (_, run) =>
      driveTrip(
        bus,
        {day, direction: run % 2 ? 'reverse' : 'forward'},
        firstMs + run * HEADWAY_MS,
      ),
    );
    // Something for the operator to attend to: two lost tickets, and a wrong fare.
    const tickets = daysAgo === 2 ? (trips[0]?.tickets ?? []) : [];
    if (index === 1) {
      tickets.splice(4, 2);
    } else if (index === 2 && tickets[3]) {
      tickets[3].amount -= 500;
    }
    for (const records of trips) {
      await send(records);
    }
    await send({cashUps: [cashUpOf(bus, day, trips)]});
  }

  const stagesRun = randomInt(2, route.stages.length);
  const direction = index % 2 ? 'reverse' : 'forward';
  await send(
    driveTrip(
      bus,
      {day: today, direction},
      Date.now() - stagesRun * STAGE_MS,
      stagesRun,
    ),
  );
  setInterval(() => send({}).catch(() => undefined), SYNC_EVERY_MS).unref();
};

/** Gives each login a phone that syncs three weeks of trips, and is then heard on an open one. */
export const sendSampleHistory = async (
  apiUrl: string,
  logins: Credentials[],
): Promise<void> => {
  const api = createApiClient(apiUrl);
  await Promise.all(
    logins.map((credentials, index) => runBus(api, credentials, index)),
  );
};
