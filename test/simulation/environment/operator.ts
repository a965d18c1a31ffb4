import {adminLogin} from '@farestub/core/api/account';
import {createBooking} from '@farestub/core/api/bookings';
import {
  getSettings,
  importRoutes,
  savePass,
  saveSettings,
} from '@farestub/core/api/network';
import {setMerchant} from '@farestub/core/api/payments';
import {
  SAMPLE_MERCHANT_QR,
  notifyPayment,
} from '../../../dev/server/walletBank';
import {lineOfStops, testRoute, testSettings} from '../../support/routes';
import type {TestServer} from '../../support/server';
import {testPass} from '../../support/serverNetwork';
import {assertMatch} from '../checks/invariants';
import type {Fares} from '../checks/tally';
import type {Random} from '../random';
import type {Backend} from './backend';

export const STOPS = lineOfStops(14);
export const ROUTE_IDS = ['R1', 'R2', 'R3'];
const INITIAL_PASS_COUNT = 30;
const TEMPLATE = {header: 'Bayline', footer: 'Thank you', cutterHex: '1D5600'};

/** Acts as the operator and its bank, and records the content of each configuration version. */
export const createOperator = async (backend: Backend, random: Random) => {
  const account = await backend.server.createOperator();
  let adminToken = account.adminToken;
  const callApi: TestServer['call'] = (endpoint, request) =>
    backend.server.call(endpoint, request, adminToken);
  const configsByVersion = new Map();
  let latestConfig = {version: 0, faresByRoute: {}, rules: {}, passCount: 0};

  const recordVersion = async changes => {
    const [{version}] = await backend.queryRows(
      'select config_version as version from operators',
    );
    latestConfig = {...latestConfig, ...changes, version};
    configsByVersion.set(version, latestConfig);
  };

  const changeFares = async (
    routeIds = ROUTE_IDS.slice(random.nextInt(0, 2)),
  ) => {
    const faresByRoute = {...latestConfig.faresByRoute};
    for (const id of routeIds) {
      faresByRoute[id] = {
        baseFare: random.nextInt(9, 40) * 100,
        perStageFare: random.nextInt(1, 7) * 100,
      };
    }
    const routes = routeIds.map(id =>
      testRoute({id, code: id, stages: STOPS, ...faresByRoute[id]}),
    );
    await callApi(importRoutes, {body: {dryRun: false, groups: [], routes}});
    await recordVersion({faresByRoute});
  };

  const changeRules = async () => {
    const values = {
      child: random.nextInt(5, 60),
      concession: random.nextInt(5, 60),
      luggage: random.nextInt(101, 2500),
    };
    const rules = testSettings().rules.map(rule => ({
      ...rule,
      value: values[rule.type],
    }));
    const settings = testSettings({rules, template: TEMPLATE});
    await callApi(saveSettings, {
      body: {...(await callApi(getSettings, {})), settings},
    });
    await recordVersion({
      rules: {
        childPercent: values.child,
        concessionPercent: values.concession,
        luggageFare: values.luggage,
      },
    });
  };

  const addPass = async () => {
    const passCount = latestConfig.passCount + 1;
    const number = `MP-${passCount}`;
    const pass = testPass({id: number, number, validTo: '2099-12-31'});
    await callApi(savePass, {body: {pass, version: null}});
    await recordVersion({passCount});
  };

  const merchant = await callApi(setMerchant, {
    body: {qrText: SAMPLE_MERCHANT_QR},
  });
  await changeRules();
  await changeFares(ROUTE_IDS);
  while (latestConfig.passCount < INITIAL_PASS_COUNT) {
    await addPass();
  }

  return {
    callApi,
    getLatestConfig: () => latestConfig,
    getPassCount: (version: number): number =>
      configsByVersion.get(version).passCount,
    getFares(version: number, routeId: string): Fares {
      const {faresByRoute, rules} = configsByVersion.get(version);
      return {...faresByRoute[routeId], ...rules};
    },
    changeConfig: () => random.pickItem([changeFares, changeRules, addPass])(),
    createStaff: (name: string) => backend.server.createStaff(account, {name}),
    createBooking: body => callApi(createBooking, {body}),
    async renewSession() {
      adminToken = (await callApi(adminLogin, {body: account.admin})).token;
    },
    async confirmPayment(reference: string, amount: number) {
      // The server's port changes at each restart.
      const callbackUrl =
        backend.server.url + new URL(merchant.callbackUrl).pathname;
      const response = await notifyPayment(
        {...merchant, callbackUrl},
        {
          transactionId: `T${reference}`,
          reference,
          amount: (amount / 100).toFixed(2),
          currency: 'PHP',
        },
      );
      const label = `payment callback status (${await response.text()})`;
      assertMatch('operations complete', label, response.status, 200);
    },
  };
};

export type Operator = Awaited<ReturnType<typeof createOperator>>;
