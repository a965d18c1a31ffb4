import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {serverForSuite} from '../../../test/support/serverSuite';

const portalDir = mkdtempSync(join(tmpdir(), '.farestub-portal-'));
mkdirSync(join(portalDir, 'assets'));
writeFileSync(join(portalDir, 'index.html'), '<title>Portal</title>');
writeFileSync(join(portalDir, 'assets/app-1.js'), 'start()');

const server = serverForSuite({settings: {portalDir}});
afterAll(() => rmSync(portalDir, {recursive: true}));

it.each(['/', '/portal', '/portal/accept', '/portal/routes/r.1'])(
  'serves the page at %s, fit for plain HTTP',
  async path => {
    const response = await fetch(server.url + path);
    expect(await response.text()).toBe('<title>Portal</title>');
    expect(response.headers.get('cache-control')).toContain('max-age=0');
    const policy = response.headers.get('content-security-policy');
    expect(policy).toContain("script-src 'self';");
    expect(policy).not.toContain('upgrade-insecure-requests');
  },
);

it('lets browsers keep assets, and gives no page for a missing one', async () => {
  const asset = await fetch(`${server.url}/portal/assets/app-1.js`);
  expect(asset.headers.get('cache-control')).toContain('immutable');
  expect((await fetch(`${server.url}/portal/assets/app-0.js`)).status).toBe(
    404,
  );
});
