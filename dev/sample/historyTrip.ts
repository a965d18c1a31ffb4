import {priceSale} from '@farestub/core/fares';
import type {SaleDraft} from '@farestub/core/fares';
import {ticketId, unpackRoute} from '@farestub/core/model';
import type {
  PackedRoute,
  RecordBatch,
  Settings,
  Ticket,
  Trip,
} from '@farestub/core/model';
import {NO_FIGURES, loadOf, withTicket} from '@farestub/core/reports';
import {inTravelOrder} from '@farestub/core/stages';
import {toInstant} from '@farestub/core/time';
import {randomInt, randomUUID} from 'node:crypto';

export const STAGE_MS = 6 * 60_000;

export interface SampleBus extends Pick<
  Trip,
  'vehicleNo' | 'staffId' | 'staffName' | 'configVersion'
> {
  deviceId: string;
  route: PackedRoute;
  settings: Settings;
  nextSerial: number;
}

export type TripRecords = Required<Omit<RecordBatch, 'cashUps'>>;

const PARTIES: SaleDraft['quantities'][] = [
  ...Array(9).fill({adult: 1}),
  {adult: 2},
  {adult: 2},
  {concession: 1},
  {concession: 2},
  {adult: 1, child: 1},
  {adult: 1, luggage: 1},
];

export const oneIn = (count: number): boolean => randomInt(count) === 0;

const fresh = (): {id: string; rev: number} => ({id: randomUUID(), rev: 1});

/** A trip's records: all the way, or `stagesRun` stages and still open. */
export const driveTrip = (
  bus: SampleBus,
  plan: Pick<Trip, 'direction' | 'day'>,
  startMs: number,
  stagesRun = bus.route.stages.length,
): TripRecords => {
  const {deviceId, route, settings, nextSerial: _, ...crew} = bus;
  const {currency} = settings;
  const tariff = {...settings, route: unpackRoute(route)};
  const stages = inTravelOrder(plan.direction, tariff.route.stages);
  const tripId = randomUUID();
  const records: TripRecords = {
    trips: [],
    itineraries: [{id: tripId, rev: 1, stages: route.stages}],
    tickets: [],
    expenses: [],
    pings: [],
    inspections: [],
    audits: [],
    walletAttempts: [],
  };

  const sell = (
    draft: SaleDraft,
    where: Pick<Ticket, 'issuedAt' | 'lat' | 'lng'>,
  ): void => {
    const saleId = bus.nextSerial;
    for (const line of priceSale(tariff, plan.direction, draft).lines) {
      const serial = bus.nextSerial++;
      const reason = oneIn(300) ? 'Wrong destination' : null;
      records.tickets.push({
        ...line,
        ...where,
        id: ticketId(deviceId, serial),
        rev: 2,
        tripId,
        serial,
        saleId,
        fromOrder: draft.fromOrder,
        toOrder: draft.toOrder,
        needsReconciliation: false,
        printed: true,
        duplicates: oneIn(200) ? 1 : 0,
        mistake: reason,
        voided: reason !== null,
        voidReason: reason,
      });
      if (reason) {
        records.audits.push({
          ...fresh(),
          kind: 'void',
          tripId,
          staffName: crew.staffName,
          details: {
            serial,
            amount: line.amount,
            currency: currency.code,
            decimals: currency.decimals,
            reason,
          },
          at: where.issuedAt,
        });
      }
    }
  };

  stages.slice(0, stagesRun).forEach(({order: fromOrder, lat, lng}, index) => {
    const reachedMs = startMs + index * STAGE_MS;
    if (lat !== null && lng !== null) {
      records.pings.push({
        ...fresh(),
        tripId,
        lat,
        lng,
        at: toInstant(reachedMs),
      });
    }
    const ahead = stages.slice(index + 1).map(({order}) => order);
    const sales =
      ahead.length && (index === 0 ? randomInt(10, 24) : randomInt(7));
    for (let sale = 0; sale < sales; sale++) {
      const onPass = index + sale === 0 && oneIn(3);
      sell(
        {
          fromOrder,
          toOrder: ahead[randomInt(ahead.length)] ?? fromOrder,
          quantities: onPass ? {} : (PARTIES[randomInt(PARTIES.length)] ?? {}),
          passNumbers: onPass ? ['M-1001'] : [],
        },
        {issuedAt: toInstant(reachedMs + sale * 12_000), lat, lng},
      );
    }
  });

  const isOpen = stagesRun < stages.length;
  const currentStageOrder = stages[stagesRun - 1]?.order ?? 1;
  records.trips.push({
    ...crew,
    ...plan,
    id: tripId,
    rev: stagesRun,
    routeId: route.id,
    routeCode: route.code,
    routeName: route.name,
    notes: '',
    currency,
    startedAt: toInstant(startMs),
    endedAt: isOpen ? null : toInstant(startMs + stagesRun * STAGE_MS),
    currentStageOrder,
    lockedBelowOrder: currentStageOrder,
    status: isOpen ? 'open' : 'closed',
  });

  const spentOn = settings.expenseTypes[randomInt(8)];
  if (spentOn) {
    records.expenses.push({
      ...fresh(),
      tripId,
      typeId: spentOn.id,
      typeName: spentOn.name,
      amount: randomInt(5, 30) * 1000,
      note: '',
      createdAt: toInstant(startMs),
      deleted: false,
    });
  }
  if (stages[1] && oneIn(15)) {
    const figures = records.tickets.reduce(
      (sum, ticket) => withTicket(sum, ticket),
      NO_FIGURES,
    );
    const {onBoard} = loadOf(
      {...plan, currentStageOrder: stages[1].order},
      figures,
    );
    records.inspections.push({
      ...fresh(),
      tripId,
      inspector: 'Noel Garcia',
      stageOrder: stages[1].order,
      onBoard,
      headCount: onBoard + (oneIn(4) ? 2 : 0),
      at: toInstant(startMs + 1.5 * STAGE_MS),
    });
  }
  return records;
};
