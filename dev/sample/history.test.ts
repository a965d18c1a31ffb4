import {adminLogin} from '@farestub/core/api/account';
import {listFlags} from '@farestub/core/api/flags';
import {getFleet} from '@farestub/core/api/reports';
import {startServer} from '../../test/support/server';
import {
  SAMPLE_ADMIN,
  SAMPLE_LOGINS,
  SAMPLE_PASSWORD,
  seedSampleOperator,
} from '../server/seed';
import {sendSampleHistory} from './history';

test('the sample history syncs whole, with a live bus for each login and two things to attend to', async () => {
  const server = await startServer();
  try {
    await seedSampleOperator(server.deps);
    await sendSampleHistory(server.url, SAMPLE_LOGINS);

    const {token} = await server.call(adminLogin, {
      body: {email: SAMPLE_ADMIN.email, password: SAMPLE_PASSWORD},
    });
    expect(await server.call(getFleet, {}, token)).toMatchObject({
      total: SAMPLE_LOGINS.length,
      silent: 0,
    });
    expect((await server.call(listFlags, {}, token)).openByKind).toEqual({
      serialGap: 1,
      fareMismatch: 1,
    });
  } finally {
    await server.stop();
  }
});
