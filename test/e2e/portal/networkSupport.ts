import {getRoute} from '@farestub/core/api/network';
import {getConfig} from '@farestub/core/api/phone';
import {unpackRoute} from '@farestub/core/model';
import type {PackedRoute} from '@farestub/core/model';
import type {Page} from '@playwright/test';
import type {TestFleet} from '../../support/fleet';
import type {TestOperator, TestServer} from '../../support/server';
import {expect} from './support';

/** Fetches the full configuration that the operator's phones receive. */
export const fetchConfig = (backend: TestServer, {adminToken}: TestOperator) =>
  backend.call(getConfig, {query: {since: 0}}, adminToken);

export const fetchRoute = (fleet: TestFleet, id: string) =>
  fleet.asAdmin(getRoute, {params: {id}});

/** Returns the explicitly set fare cells, as `{'Plaza > Pier': 1700}`. */
export const getFaresByRide = (route: PackedRoute) =>
  Object.fromEntries(
    unpackRoute(route)
      .fares.cells()
      .map(({fromOrder, toOrder, amount}) => [
        `${route.stages[fromOrder - 1]!.name} > ${route.stages[toOrder - 1]!.name}`,
        amount,
      ]),
  );

export const fetchFares = async (fleet: TestFleet, routeId: string) =>
  getFaresByRide((await fetchRoute(fleet, routeId)).route);

/** ARIA indexes start at 1, and the first row and column are headers. */
export const getFareCell = (page: Page, fromOrder: number, toOrder: number) =>
  page.locator(
    `[aria-rowindex="${fromOrder + 1}"] [aria-colindex="${toOrder + 1}"]`,
  );

/** Pastes `text` into the focused element through the browser's clipboard. */
export const pasteText = async (page: Page, text: string) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(copied => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+v');
};

export const saveChanges = async (page: Page) => {
  await expect(page.getByText('Unsaved changes')).toBeVisible();
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await expect(page.getByText('No changes to save')).toBeVisible();
};

export const getSaveError = (page: Page) =>
  page.getByRole('alert', {name: /^Not saved/});

export const clickLink = (page: Page, name: string) =>
  page.getByRole('link', {name, exact: true}).first().click();

export const chooseFile = async (
  page: Page,
  name: string,
  content: string | Uint8Array,
) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', {name: 'Choose a file'}).click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
};
