import {openApi} from '../../../server/src/meta/routes';
import {allRows} from '../../support/database';
import {NOW} from '../../support/payments';
import {serverForSuite} from '../../support/serverSuite';
import {guardedCases, nameOf, publicCases} from './requests';
import {MARKED, buildWorld, signedInOperator} from './world';

const server = serverForSuite({now: () => Date.parse(NOW)});
let world, cases, before;

const stored = async () =>
  (await allRows(server.db)).filter(row => !row.startsWith('throttles'));

const attempt = async (endpoint, request, token?) => {
  const response = await server.send(endpoint, request, token);
  const text = await response.text();
  const ids = [world.operator.id, world.ids.invitation, world.publicKey];
  const leaks = MARKED.test(text) || ids.some(id => text.includes(id));
  return {route: nameOf(endpoint), status: response.status, leaks};
};

const expectShut = async (endpoint, request, token, status) =>
  expect(await attempt(endpoint, request, token)).toEqual({
    route: nameOf(endpoint),
    status,
    leaks: false,
  });

beforeEach(async () => {
  world = await buildWorld(server);
  cases = guardedCases(world);
  before = await stored();
});

it('walks, and documents, every route that is mounted', async () => {
  const namesOf = (path, methods) =>
    Object.keys(methods).map(method =>
      nameOf({method: method.toUpperCase(), path}),
    );
  const mountedIn = router =>
    router.stack.flatMap(({route, handle}) =>
      route
        ? namesOf(route.path, route.methods)
        : handle.stack
          ? mountedIn(handle)
          : [],
    );
  const walked = [...cases, ...publicCases(world)].map(([endpoint]) =>
    nameOf(endpoint),
  );
  const portalPages = ['GET /', 'GET /{*page}'];
  expect(new Set(mountedIn(server.app.router))).toEqual(
    new Set([...walked, ...portalPages]),
  );

  const {paths, components} = await server.call(openApi, {});
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    namesOf(path.replace(/\{(\w+)\}/g, ':$1'), methods),
  );
  expect(new Set(documented)).toEqual(new Set(walked));
  expect(JSON.stringify(paths['/sync'])).toContain(
    '#/components/schemas/tickets',
  );
  expect(components.schemas.tickets.required).toContain('serial');
});

it('gives a stranger nothing', async () => {
  for (const [endpoint, request] of cases) {
    await expectShut(endpoint, request, undefined, 401);
    await expectShut(endpoint, request, 'made-up', 401);
  }
  for (const [endpoint, request, status] of publicCases(world)) {
    await expectShut(endpoint, request, undefined, status);
  }
  expect(await stored()).toEqual(before);
});

it("keeps a conductor out of the operator's endpoints, and each token to its own", async () => {
  for (const [endpoint, request] of cases) {
    for (const [kind, token] of Object.entries(world.tokens)) {
      const isPhone = kind === 'staff' || kind === 'device';
      if (
        !endpoint.access.includes(kind) ||
        (isPhone && endpoint.path.startsWith('/operator'))
      ) {
        await expectShut(endpoint, request, token, 403);
      }
    }
  }
  expect(await stored()).toEqual(before);
});

it("lets another operator neither read nor change the first one's data", async () => {
  const {tokens} = await signedInOperator(server, 'Rival');
  server.mails.length = 0;
  for (const [endpoint, request] of cases) {
    for (const kind of endpoint.access) {
      const {route, status, leaks} = await attempt(
        endpoint,
        request,
        tokens[kind],
      );
      const wasHeard = status < 500 && status !== 401 && status !== 403;
      expect({route, wasHeard, leaks}).toEqual({
        route,
        wasHeard: true,
        leaks: false,
      });
    }
  }
  const after = await stored();
  expect(before.filter(row => !after.includes(row))).toEqual([]);
  expect(
    after.filter(
      row => !before.includes(row) && row.includes(world.operator.id),
    ),
  ).toEqual([]);
  expect(JSON.stringify(server.mails.map(mail => mail.text))).not.toMatch(
    MARKED,
  );
});

it('answers those same requests for the operator itself', async () => {
  const answers = [];
  for (const [endpoint, request] of cases) {
    answers.push(
      await attempt(endpoint, request, world.tokens[endpoint.access[0]]),
    );
  }
  expect(answers.filter(({status}) => status !== 200)).toEqual([]);
  expect(
    answers.filter(({route, leaks}) => route.startsWith('GET') && !leaks),
  ).toEqual([]);
});
