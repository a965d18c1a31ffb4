import {login} from '@farestub/core/api/phone';
import {request} from 'undici';
import {gunzipSync} from 'node:zlib';
import {openOffice} from '../../../test/support/serverNetwork';
import {serverForSuite} from '../../../test/support/serverSuite';

const server = serverForSuite();

it('closes a shared head into one gzip stream that a strict reader takes', async () => {
  const {device} = await openOffice(server, 'Peñaflor ₱');
  const read = async (path, options) => {
    const headers = {
      'accept-encoding': 'gzip',
      authorization: `Bearer ${device.token}`,
    };
    const {body} = await request(server.url + path, {headers, ...options});
    return JSON.parse(
      gunzipSync(Buffer.from(await body.arrayBuffer())).toString(),
    );
  };
  const signIn = id =>
    read(login.path, {
      method: 'POST',
      body: JSON.stringify({
        ...device.staff.credentials,
        device: {id, model: '', appVersion: ''},
      }),
    });
  const [first, second] = [
    await signIn('PHONE0001'),
    await signIn('PHONE0002'),
  ];
  expect(second).toMatchObject({
    staff: {name: 'Peñaflor ₱'},
    config: await read('/config', {}),
  });
  expect(second.deviceToken).not.toBe(first.deviceToken);
});
