import * as api from '@farestub/core/api/account';
import {listRoutes} from '@farestub/core/api/network';
import {
  outcomeOf,
  serverForSuite,
  tokenIn,
} from '../../../test/support/serverSuite';
import {reasonOf} from '../command';
import {enrol, parseEnrolment} from './enrol';

const PASSWORD = 'a new long password';

const server = serverForSuite();
let operator;
let serial = 0;

beforeEach(async () => {
  operator = await server.createOperator();
});

const post = (endpoint, body, token?) => server.call(endpoint, {body}, token);
const whoIs = token => server.call(api.getAccount, {}, token);
const mailedToken = () => tokenIn(server.mails.at(-1).text);
const invite = async (
  email = `new${serial++}@example.com`,
  by = operator.adminToken,
) => ({
  ...(await post(api.inviteAdmin, {email}, by)),
  token: mailedToken(),
});
const accept = ({token}) =>
  post(api.acceptInvitation, {token, name: 'Noel', password: PASSWORD});

it('signs an administrator in, however the address is typed', async () => {
  await server.linkDevice(operator);
  await server.linkDevice(await server.createOperator());
  const {email, password} = operator.admin;
  const {token} = await post(api.adminLogin, {
    email: ` ${email.toUpperCase()} `,
    password,
  });
  expect(await whoIs(token)).toMatchObject({
    admin: {email},
    operator: {
      code: operator.code,
      currency: {code: 'PHP'},
      timeZone: 'Asia/Manila',
    },
    counts: {routes: 0, staff: 1, devices: 1},
  });
  expect(await outcomeOf(post(api.adminLogin, {email, password: 'no'}))).toBe(
    '401 badCredentials',
  );
  server.clock.advance(7 * 86_400_000);
  expect(await outcomeOf(whoIs(token))).toBe('401 unauthenticated');
});

describe('an invitation', () => {
  it('works once', async () => {
    const invitation = await invite();
    expect(server.mails.at(-1).text).toContain(
      `${server.url}/portal/accept#token=`,
    );
    expect((await accept(invitation)).operator.id).toBe(operator.id);
    expect(await outcomeOf(accept(invitation))).toBe('400 linkExpired');
    expect(
      await server.call(api.listAdmins, {}, operator.adminToken),
    ).toMatchObject({
      admins: [{name: 'Noel'}, {name: 'Olive Admin'}],
      invitations: [],
    });
  });

  it('ends when replaced, withdrawn or a week old, or when its sender is removed', async () => {
    const colleague = await accept(await invite());
    const orphaned = await invite(undefined, colleague.token);
    await server.call(
      api.removeAdmin,
      {params: colleague.admin},
      operator.adminToken,
    );
    const withdrawn = await invite();
    await server.call(
      api.cancelInvitation,
      {params: withdrawn},
      operator.adminToken,
    );
    const replaced = await invite();
    const latest = await invite(replaced.email);
    for (const ended of [orphaned, withdrawn, replaced]) {
      expect(await outcomeOf(accept(ended))).toBe('400 linkExpired');
    }
    expect(await outcomeOf(whoIs(colleague.token))).toBe('401 unauthenticated');
    server.clock.advance(7 * 86_400_000);
    expect(await outcomeOf(accept(latest))).toBe('400 linkExpired');
  });

  it('stays valid when the mail for its replacement fails', async () => {
    const invitation = await invite();
    const logError = jest.spyOn(server.deps.logger, 'error').mockReturnValue();
    jest
      .spyOn(server.deps.mailer, 'send')
      .mockRejectedValueOnce(new Error('Connection refused'));
    const outcome = await outcomeOf(invite(invitation.email));
    logError.mockRestore();

    expect(outcome).toBe('503 mailUnavailable');
    expect(await outcomeOf(accept(invitation))).toBe('ok');
  });

  it("takes over nobody's account", async () => {
    expect(await outcomeOf(invite(operator.admin.email))).toBe(
      '409 emailTaken',
    );
    const rival = await server.createOperator();
    expect(await outcomeOf(accept(await invite(rival.admin.email)))).toBe(
      '409 emailTaken',
    );
    expect((await post(api.adminLogin, rival.admin)).operator.id).toBe(
      rival.id,
    );
  });
});

it('always keeps one administrator', async () => {
  const remove = (admin, token) =>
    outcomeOf(server.call(api.removeAdmin, {params: admin}, token));
  expect(await remove(operator.admin, operator.adminToken)).toBe(
    '409 removingSelf',
  );
  const colleague = await accept(await invite());
  const outcomes = await Promise.all([
    remove(colleague.admin, operator.adminToken),
    remove(operator.admin, colleague.token),
  ]);
  expect(outcomes.filter(each => each === 'ok')).toHaveLength(1);
});

describe('a password', () => {
  const forgot = async () => {
    await post(api.forgotPassword, operator.admin);
    return {token: mailedToken(), password: PASSWORD};
  };

  it('is reset once by mail, which ends other sessions and links', async () => {
    const [earlier, link] = [await forgot(), await forgot()];
    await post(api.resetPassword, link);
    expect([
      await outcomeOf(post(api.resetPassword, link)),
      await outcomeOf(post(api.resetPassword, earlier)),
      await outcomeOf(whoIs(operator.adminToken)),
      await outcomeOf(post(api.adminLogin, operator.admin)),
      await outcomeOf(
        post(api.adminLogin, {...operator.admin, password: PASSWORD}),
      ),
    ]).toEqual([
      '400 linkExpired',
      '400 linkExpired',
      '401 unauthenticated',
      '401 badCredentials',
      'ok',
    ]);
  });

  it('is not reset by a link over an hour old', async () => {
    const link = await forgot();
    server.clock.advance(3_600_000);
    expect(await outcomeOf(post(api.resetPassword, link))).toBe(
      '400 linkExpired',
    );
  });

  it('gets the same answers for an unknown address, and five mails an hour', async () => {
    server.mails.length = 0;
    for (const email of ['nobody@example.com', operator.admin.email]) {
      const outcomes = await Promise.all(
        Array.from({length: 6}, () =>
          outcomeOf(post(api.forgotPassword, {email})),
        ),
      );
      expect(outcomes.sort()).toEqual([
        '429 throttled',
        ...Array(5).fill('ok'),
      ]);
    }
    expect(server.mails).toHaveLength(5);
  });

  it('is changed with the current one, which ends other sessions', async () => {
    const {token} = await post(api.adminLogin, operator.admin);
    const change = current =>
      outcomeOf(post(api.changePassword, {current, password: PASSWORD}, token));
    expect([
      await change('wrong'),
      await change(operator.admin.password),
      await outcomeOf(whoIs(token)),
      await outcomeOf(whoIs(operator.adminToken)),
    ]).toEqual(['400 passwordWrong', 'ok', 'ok', '401 unauthenticated']);
  });
});

it('shows an API key once, and honours it until it is revoked', async () => {
  const {secret, ...key} = await post(
    api.createApiKey,
    {name: 'Passenger app'},
    operator.adminToken,
  );
  expect(await server.call(api.listApiKeys, {}, operator.adminToken)).toEqual({
    items: [key],
  });
  expect(await outcomeOf(server.call(listRoutes, {}, secret))).toBe('ok');
  await server.call(api.revokeApiKey, {params: key}, operator.adminToken);
  expect(await outcomeOf(server.call(listRoutes, {}, secret))).toBe(
    '401 unauthenticated',
  );
});

describe('operator:create', () => {
  const run = async line => enrol(server.deps, parseEnrolment(line.split(' ')));
  const create = (code, more = '') =>
    run(
      `--code ${code} --name Donan --email ${code}@example.com --currency jpy --time-zone Asia/Tokyo${more}`,
    );

  it('gives a link for the first administrator, and another on request', async () => {
    const {link} = await create('DONAN');
    expect((await accept({token: tokenIn(link)})).operator).toMatchObject({
      code: 'DONAN',
      currency: {code: 'JPY', decimals: 0},
    });
    const again = await run(
      '--new-link --code donan --email donan@example.com',
    );
    const reset = {token: tokenIn(again.link), password: PASSWORD};
    expect(await outcomeOf(post(api.resetPassword, reset))).toBe('ok');
  });

  it('names what is wrong, and then creates nothing', async () => {
    const reason = (...args) => create(...args).catch(reasonOf);
    expect(await reason(operator.code.toLowerCase())).toMatch('is taken');
    expect(await reason('NEW', ' --currency ZZZ')).toMatch('not an ISO 4217');
    expect(await reason('NEW', ' --time-zone Mars/Base')).toMatch(
      'not a time zone',
    );
    expect(await reason('NEW', ` --email ${operator.admin.email}`)).toMatch(
      'already',
    );
    expect(await run('--code NEW').catch(reasonOf)).toMatch('email: Required');
    expect(await outcomeOf(create('NEW'))).toBe('ok');
  });
});
