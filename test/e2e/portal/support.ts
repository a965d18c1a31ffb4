import AxeBuilder from '@axe-core/playwright';
import type {Locator, Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import Papa from 'papaparse';
import {createFleet} from '../../support/fleet';
import type {TestFleet} from '../../support/fleet';
import type {TestOperator, TestServer} from '../../support/server';
import {test as base, expect} from '../support';

export {expect};

/** 07:00 in Manila on 8 January, the day of `aTrip()`. */
export const NOW = '2027-01-07T23:00:00.000Z';

export const TABLET = {width: 768, height: 1024};

const drive = (page: Page, backend: TestServer) => {
  const open = (path: string) => page.goto(`${backend.url}/portal${path}`);
  const dialog = page.getByRole('dialog').last();
  const press = (name: string, within: Page | Locator = page) =>
    within.getByRole('button', {name, exact: true}).click();
  const field = (label: string) =>
    page
      .getByLabel(label, {exact: true})
      .and(page.locator('input:not([type=radio]), textarea, select'))
      .last();
  const fill = async (values: Record<string, string>) => {
    for (const [label, value] of Object.entries(values)) {
      await field(label).fill(value);
    }
  };
  const loaded = async () => {
    await expect(page.getByRole('heading', {level: 1}).last()).toBeVisible();
    await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  };

  return {
    open,
    dialog,
    press,
    field,
    fill,
    loaded,
    async signIn({admin}: Pick<TestOperator, 'admin'>, path = '/') {
      await open(path);
      await fill({'E-mail': admin.email, Password: admin.password});
      await press('Sign in');
      await expect(page.locator('#main')).toBeVisible();
      await loaded();
    },
    row: (text: string) => page.getByRole('row').filter({hasText: text}),
    tile: (name: string) => page.getByRole('group', {name, exact: true}),
    segment: (name: string | RegExp) =>
      page.getByRole('radiogroup').getByText(name, {exact: true}).click(),
    async choose(label: string, option: string) {
      await field(label).click();
      await field(label).fill(option);
      await page.getByRole('option', {name: option}).click();
    },
    /** Presses an export button. Resolves to the file's rows, header first. */
    async download(button: string) {
      const [file] = await Promise.all([
        page.waitForEvent('download'),
        press(button),
      ]);
      const text = await readFile(await file.path(), 'utf8');
      return Papa.parse<string[]>(text, {skipEmptyLines: true}).data;
    },
    lastMailedLink: () => /http\S+/.exec(backend.mails.at(-1)!.text)![0],
    /** What is on show passes axe in both themes, and fits a tablet. */
    async expectAccessible() {
      const desktop = page.viewportSize()!;
      for (const [colorScheme, size] of [
        ['dark', TABLET],
        ['light', desktop],
      ] as const) {
        await page.setViewportSize(size);
        await page.emulateMedia({colorScheme});
        await expect(page.locator('html')).toHaveAttribute(
          'data-mantine-color-scheme',
          colorScheme,
        );
        await loaded();
        const {violations} = await new AxeBuilder({page})
          .setLegacyMode()
          .options({resultTypes: ['violations']})
          .analyze();
        const tooWide = await page
          .locator('html, :has(> table)')
          .evaluateAll(boxes =>
            boxes
              .filter(box => box.scrollWidth > box.clientWidth)
              .map(box => `too wide: ${box.ariaLabel ?? 'page'}`),
          );
        expect
          .soft(
            [
              ...violations.flatMap(({id, nodes}) =>
                nodes.map(({html}) => `${id}: ${html}`),
              ),
              ...tooWide,
            ],
            `${page.url()} (${colorScheme})`,
          )
          .toEqual([]);
      }
    },
  };
};

interface Fixtures {
  /** An uncaught error, or a breach of the content security policy, fails the test. */
  portal: ReturnType<typeof drive>;
  fleet: TestFleet;
}

export const test = base.extend<Fixtures>({
  withPortal: true,
  // Far from the operator's, whose days and times the portal must show.
  timezoneId: 'America/Los_Angeles',

  portal: async ({page, backend}, use) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (/Content Security Policy|^\w*Error/.test(message.text())) {
        errors.push(message.text());
      }
    });
    backend.clock.set(NOW);
    await page.clock.install({time: NOW});
    await page.emulateMedia({reducedMotion: 'reduce'});
    await use(drive(page, backend));
    expect(errors, 'errors in the portal').toEqual([]);
  },

  fleet: async ({backend, portal: _clocksSet}, use) =>
    use(await createFleet(backend)),
});
