import {listFlags} from '@farestub/core/api/flags';
import {
  getSettings,
  importRoutes,
  saveSettings,
} from '@farestub/core/api/network';
import {getTrip, listTickets} from '@farestub/core/api/reports';
import {sync} from '@farestub/core/api/sync';
import type {SyncRequest} from '@farestub/core/api/sync';
import type {Endpoint} from '@farestub/core/api/endpoint';
import type {PackedRoute, Ticket, Trip} from '@farestub/core/model';
import {eq} from 'drizzle-orm';
import {operators} from '../../server/src/operators/schema';
import {aBatch, aTicket, aTrip} from './records';
import {testRoute, testSettings} from './routes';
import type {TestServer} from './server';

/** An operator that runs `testRoute()`, with short ways to sync and to read back. */
export const createFleet = async (server: TestServer) => {
  const operator = await server.createOperator();
  const staff = await server.createStaff(operator);
  const asAdmin = <Definition extends Endpoint>(
    endpoint: Definition,
    request: Parameters<typeof server.call<Definition>>[1],
  ) => server.call(endpoint, request, operator.adminToken);

  /** Returns the new `configVersion`. */
  const publish = async (...routes: PackedRoute[]) => {
    await asAdmin(importRoutes, {body: {dryRun: false, groups: [], routes}});
    const [row] = await server.db
      .select()
      .from(operators)
      .where(eq(operators.id, operator.id));
    return row!.configVersion;
  };
  const held = await asAdmin(getSettings, {});
  await asAdmin(saveSettings, {body: {...held, settings: testSettings()}});
  const configVersion = await publish(testRoute());

  return {
    operator,
    staff,
    configVersion,
    asAdmin,
    publish,
    newTrip: (changes: Partial<Trip> = {}) =>
      aTrip({configVersion, ...changes}),
    trip: ({id}: Trip) => asAdmin(getTrip, {params: {id}}),
    tickets: ({id}: Trip) =>
      asAdmin(listTickets, {params: {id}, query: {pageSize: 200}}),
    flags: async (query = {}) => (await asAdmin(listFlags, {query})).items,

    async addPhone(id?: string) {
      const device = await server.linkDevice(operator, {staff, id});
      return {
        ...device,
        ticket: (trip: Trip, serial: number, changes?: Partial<Ticket>) =>
          aTicket(device.id, trip, serial, changes),
        tickets: (trip: Trip, first: number, last: number) =>
          Array.from({length: last - first + 1}, (_, index) =>
            aTicket(device.id, trip, first + index),
          ),
        send: (
          records: Parameters<typeof aBatch>[0],
          changes: Partial<SyncRequest> = {},
          via = server,
        ) => {
          const sentAt = new Date(via.clock.now()).toISOString();
          const body = aBatch(records, {configVersion, sentAt, ...changes});
          return via.call(sync, {body}, device.deviceToken);
        },
      };
    },
  };
};

export type TestFleet = Awaited<ReturnType<typeof createFleet>>;
