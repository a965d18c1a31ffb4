import * as api from '@farestub/core/api/network';
import {getConfig} from '@farestub/core/api/phone';
import type {PackedRoute, Pass, Settings} from '@farestub/core/model';
import {testRoute} from './routes';
import type {TestServer} from './server';

export const testPass = (changes: Partial<Pass> = {}): Pass => ({
  id: 'pass-1',
  number: 'MP-001',
  kind: 'monthly',
  allRoutes: true,
  routeIds: [],
  validFrom: '2027-01-01',
  validTo: '2027-01-31',
  holderNote: '',
  ...changes,
});

/** A new operator with one phone, and short ways to edit its network. */
export const openOffice = async (server: TestServer, name?: string) => {
  const operator = await server.createOperator({name});
  const staff = await server.createStaff(operator, {name});
  const device = await server.linkDevice(operator, {staff});
  const ask: TestServer['call'] = (endpoint, request) =>
    server.call(endpoint, request, operator.adminToken);
  return {
    operator,
    device,
    ask,
    pull: (since = 0) =>
      server.call(getConfig, {query: {since}}, device.deviceToken),
    saveRoute: (changes?: Partial<PackedRoute>, version = null) =>
      ask(api.saveRoute, {body: {route: testRoute(changes), version}}),
    savePass: (changes?: Partial<Pass>, version = null) =>
      ask(api.savePass, {body: {pass: testPass(changes), version}}),
    importRoutes: (routes: PackedRoute[], {dryRun = false, groups = []} = {}) =>
      ask(api.importRoutes, {body: {routes, dryRun, groups}}),
    async changeSettings(changes: Partial<Settings>, more = {}) {
      const saved = await ask(api.getSettings, {});
      const settings = {...saved.settings, ...changes};
      return ask(api.saveSettings, {body: {...saved, settings, ...more}});
    },
  };
};
