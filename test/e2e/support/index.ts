import {test as base, expect} from '@playwright/test';
import type {BrowserContext} from '@playwright/test';
import {startServer} from '../../support/server';
import type {TestServer} from '../../support/server';
import {Phone} from './phone';
import {serveDirectory} from './sites';

export {Phone, expect};
export {TEST_PIN} from './setUp';

interface Fixtures {
  /** A fresh install, at first run. An uncaught error in it fails the test. */
  phone: Phone;
  /** The real API on a database of its own. The phone's default address leads to it. */
  backend: TestServer;
  /** `test.use({withPortal: true})` has the backend serve the portal, at `/portal/`. */
  withPortal: boolean;
}

/** Does for a browser context what Vite's proxy does in development. */
export const routeApi = (context: BrowserContext, apiUrl: string) =>
  context.route(/^http:\/\/[^/]+\/api\//, route =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(/^.*?\/api/, apiUrl),
    }),
  );

export const test = base.extend<Fixtures, {previewUrl: string}>({
  withPortal: [false, {option: true}],

  previewUrl: [
    async ({browserName: _}, use) => {
      const site = await serveDirectory(process.env.E2E_PREVIEW_DIRECTORY!);
      await use(site.url);
      site.stop();
    },
    {scope: 'worker'},
  ],

  phone: async ({page, previewUrl}, use) => {
    const errors: unknown[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error));
    const phone = new Phone(page);
    try {
      await phone.open(previewUrl);
      await use(phone);
    } finally {
      expect(errors, 'uncaught errors in the app').toEqual([]);
    }
  },

  backend: async ({context, withPortal}, use) => {
    const server = await startServer({
      settings: withPortal ? {portalDir: process.env.E2E_PORTAL_DIRECTORY} : {},
    });
    await routeApi(context, server.url);
    await use(server);
    await server.stop();
  },
});
