import {callOf} from '@farestub/core/api/endpoint';
import {importRoutes} from '@farestub/core/api/network';
import {request as httpRequest} from 'node:http';
import {once} from 'node:events';
import {gzipSync} from 'node:zlib';
import {DEFAULT_MAX_BODY_BYTES} from '../../../server/src/http/body';
import {NOW} from '../../support/payments';
import {serverForSuite} from '../../support/serverSuite';
import {guardedCases, nameOf, publicCases} from './requests';
import {buildWorld} from './world';

const BAD_TEXT = ['a\0b', 'a\uD800'];
const BAD_NUMBERS = [2 ** 31, -1e30];
const BAD_IN_URL = ['a\0b', '9'.repeat(25), "'%_\\"];

const server = serverForSuite({now: () => Date.parse(NOW)});
let world, cases;

beforeAll(async () => {
  world = await buildWorld(server);
  cases = [...guardedCases(world), ...publicCases(world)];
});

const tokenFor = endpoint => world.tokens[endpoint.access[0]];
const withBodies = () => cases.filter(([endpoint]) => endpoint.body);

/** Copies of `value` with one leaf spoiled. */
const spoiled = value => {
  if (typeof value !== 'object' || value === null) {
    return typeof value === 'number' ? BAD_NUMBERS : BAD_TEXT;
  }
  return Array.isArray(value)
    ? spoiled(value[0]).map(first => [first, ...value.slice(1)])
    : Object.keys(value).flatMap(key =>
        spoiled(value[key]).map(bad => ({...value, [key]: bad})),
      );
};

const sendRaw = async (endpoint, request, body, headers = {}) => {
  const response = await fetch(server.url + callOf(endpoint, request).url, {
    method: endpoint.method,
    headers: {authorization: `Bearer ${tokenFor(endpoint)}`, ...headers},
    body,
  });
  return {
    route: nameOf(endpoint),
    status: response.status,
    ...(await response.json()).error,
  };
};

it('fails on no NUL, broken text or huge number, in any field of any request', async () => {
  const failures = [];
  for (const [endpoint, request] of cases) {
    const inUrl = ['params', 'query'].flatMap(part =>
      Object.keys(endpoint[part]?.shape ?? {}).flatMap(key =>
        BAD_IN_URL.map(bad => ({[part]: {...request[part], [key]: bad}})),
      ),
    );
    const inBody = request.body
      ? spoiled(request.body).map(body => ({body}))
      : [];
    for (const change of [...inUrl, ...inBody]) {
      const response = await server.send(
        endpoint,
        {...request, ...change},
        tokenFor(endpoint),
      );
      await response.arrayBuffer();
      if (
        response.status >= 500 ||
        (response.status === 401 && tokenFor(endpoint))
      ) {
        failures.push([nameOf(endpoint), response.status, change]);
      }
    }
  }
  expect(failures).toEqual([]);
});

it.each([
  ['broken JSON', '{"a":', {}, 'malformed'],
  ['no body', undefined, {}, 'malformed'],
  ['broken gzip', '{}', {'content-encoding': 'gzip'}, 'malformed'],
  ['an unknown encoding', '{}', {'content-encoding': 'rot13'}, 'malformed'],
  ['null', 'null', {}, 'invalid'],
  ['deep nesting', '['.repeat(30_000) + ']'.repeat(30_000), {}, 'invalid'],
])('refuses %s', async (_, body, headers, code) => {
  for (const [endpoint, request] of withBodies()) {
    expect(await sendRaw(endpoint, request, body, headers)).toMatchObject({
      route: nameOf(endpoint),
      status: 400,
      code,
    });
  }
});

it('refuses a gzip bomb', async () => {
  const bomb = Buffer.concat(
    Array(50).fill(gzipSync(Buffer.alloc(2 ** 20, ' '))),
  );
  expect(bomb.length).toBeLessThan(DEFAULT_MAX_BODY_BYTES);
  for (const [endpoint, request] of withBodies()) {
    expect(
      await sendRaw(endpoint, request, bomb, {'content-encoding': 'gzip'}),
    ).toMatchObject({
      status: 413,
      code: 'tooLarge',
    });
  }
});

it('refuses an oversized body, or a stranger, before the body is sent', async () => {
  const announce = async (endpoint, request, token) => {
    const call = httpRequest(server.url + callOf(endpoint, request).url, {
      method: endpoint.method,
      headers: {
        authorization: `Bearer ${token}`,
        'content-length': (endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES) + 1,
      },
    });
    call.flushHeaders();
    const [response] = await once(call, 'response');
    response.destroy();
    return response.statusCode;
  };
  for (const [endpoint, request] of withBodies()) {
    expect(await announce(endpoint, request, tokenFor(endpoint))).toBe(413);
  }
  expect(await announce(importRoutes, {}, 'made-up')).toBe(401);
});

it('names the first of a million faults, and refuses a million objects', async () => {
  const routesOf = item =>
    `{"dryRun":false,"groups":[],"routes":[${Array(1e6).fill(item)}]}`;
  expect(await sendRaw(importRoutes, {}, routesOf('0'))).toMatchObject({
    status: 400,
    fields: [{path: 'routes.0'}],
  });
  expect(await sendRaw(importRoutes, {}, routesOf('{}'))).toMatchObject({
    status: 413,
  });
});

it.each([
  ['/nowhere', 404],
  ['/%00', 404],
  ['/bookings/%E0%A4', 400],
  ['/portal/%E0%A4', 400],
  ['/portal/assets/%00', 400],
  ['/portal/assets/..%2F..%2Fpackage.json', 403],
])('answers %s with a JSON error', async (path, status) => {
  const response = await fetch(server.url + path);
  expect(response.status).toBe(status);
  expect(await response.json()).toHaveProperty('error.code');
});
